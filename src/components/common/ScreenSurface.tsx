import { useIsFocused } from '@react-navigation/native';
import { NavigationBar } from 'expo-navigation-bar';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { schemeColors, type ColorScheme } from '@/theme/colors';
import { ColorSchemeContext } from '@/theme/colorScheme';

interface SystemBarsProps {
  scheme: ColorScheme;
  /** The scheme behind the status bar, if it differs from `scheme`. */
  statusBarScheme?: ColorScheme;
}

function SystemBars({ scheme, statusBarScheme = scheme }: SystemBarsProps) {
  if (!useIsFocused()) return null;
  return (
    <>
      <StatusBar style={statusBarScheme === 'dark' ? 'light' : 'dark'} />
      <NavigationBar style={scheme === 'dark' ? 'light' : 'dark'} />
    </>
  );
}

/** The edge-to-edge background of a route. It sets the color scheme and the system bar styles. */
export function ScreenSurface({
  children,
  ...barProps
}: SystemBarsProps & { children: ReactNode }) {
  const { scheme } = barProps;
  return (
    <ColorSchemeContext value={scheme}>
      <SystemBars {...barProps} />
      <View style={[styles.surface, { backgroundColor: schemeColors[scheme].background }]}>
        {children}
      </View>
    </ColorSchemeContext>
  );
}

const styles = StyleSheet.create({ surface: { flex: 1 } });
