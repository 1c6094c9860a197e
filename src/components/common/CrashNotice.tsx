import { StatusBar } from 'expo-status-bar';
import { StyleSheet, View } from 'react-native';

import { schemeColors } from '@/theme/colors';

import { PageState } from './PageState';

export function CrashNotice({ onReload }: { onReload(): void }) {
  return (
    <View style={styles.page}>
      <StatusBar style="dark" />
      <PageState
        icon="heart-broken"
        title="Something went wrong"
        text="Tallyheart saves after every change. Reload to pick up where you left off."
        action={{ label: 'Reload saved game', onPress: onReload, testID: 'reload' }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: schemeColors.light.background },
});
