import { useFonts } from 'expo-font';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { ErrorBoundary } from 'react-error-boundary';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { CrashNotice } from '@/components/common/CrashNotice';
import { useLoadedStores } from '@/hooks/useLoadedStores';
import { ServicesContext } from '@/hooks/useServices';
import { StoresContext } from '@/hooks/useStores';
import { RootNavigator } from '@/navigation/RootNavigator';
import type { Services } from '@/services/services';
import { fontAssets } from '@/theme/fontAssets';

export function App({ services }: { services: Services }) {
  const [areFontsLoaded, fontError] = useFonts(fontAssets);
  const { stores, reloadStores } = useLoadedStores(services);
  if (!stores || !(areFontsLoaded || fontError)) return null;

  return (
    <GestureHandlerRootView style={styles.root} onLayout={hideSplashScreen}>
      <SafeAreaProvider>
        <KeyboardProvider preload={false}>
          <ServicesContext value={services}>
            <StoresContext value={stores}>
              <ErrorBoundary
                fallback={<CrashNotice onReload={reloadStores} />}
                resetKeys={[stores]}
              >
                <RootNavigator />
              </ErrorBoundary>
            </StoresContext>
          </ServicesContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
