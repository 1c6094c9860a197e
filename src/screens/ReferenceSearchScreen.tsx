import { useFonts } from 'expo-font';
import { useDeferredValue, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';

import { Screen, ScreenScrollView } from '@/components/common/Screen';
import { SegmentedControl } from '@/components/common/SegmentedControl';
import { DataCredits } from '@/components/reference/DataCredits';
import { LoadingState, UnavailableState } from '@/components/reference/ReferenceStates';
import { SearchField } from '@/components/reference/SearchField';
import { SearchResults } from '@/components/reference/SearchResults';
import { SearchScrollView } from '@/components/reference/SearchScrollView';
import { SEARCH_PLACEHOLDERS, SEARCH_TABS } from '@/components/reference/searchTabs';
import { TableRules } from '@/components/reference/TableRules';
import { Tag } from '@/components/reference/Tag';
import { useDatasetLoading } from '@/hooks/useReference';
import type { SearchCategory } from '@/reference/search';
import { manaFontAssets } from '@/theme/mana';
import { spacing } from '@/theme/tokens';

/** Loads the dataset and the mana font for itself and for the detail screens above it. */
export function ReferenceSearchScreen() {
  const { status, dataset } = useDatasetLoading();
  const [isFontLoaded, fontError] = useFonts(manaFontAssets);
  const [category, setCategory] = useState<SearchCategory>('cards');
  const [query, setQuery] = useState('');
  // The field shows a keystroke before the results render.
  const deferredQuery = useDeferredValue(query);

  if (status === 'unavailable') {
    return (
      <Screen title="Reference">
        <ScreenScrollView>
          <UnavailableState />
        </ScreenScrollView>
      </Screen>
    );
  }

  function renderContent() {
    if (!dataset || !(isFontLoaded || fontError)) return <LoadingState />;
    if (deferredQuery.trim() === '') {
      return (
        <SearchScrollView>
          <TableRules />
          <DataCredits />
        </SearchScrollView>
      );
    }
    return (
      <SearchResults category={category} query={deferredQuery} onChangeCategory={setCategory} />
    );
  }

  return (
    <Screen
      title="Reference"
      headerActions={dataset?.label ? <Tag label={dataset.label} tint="amber" /> : null}
    >
      <View style={styles.controls}>
        <SearchField
          query={query}
          placeholder={SEARCH_PLACEHOLDERS[category]}
          onChange={setQuery}
        />
        <SegmentedControl segments={SEARCH_TABS} value={category} onChange={setCategory} />
      </View>
      <KeyboardAvoidingView behavior="padding" style={styles.content}>
        {renderContent()}
      </KeyboardAvoidingView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  controls: {
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xs,
    paddingBottom: spacing.sm,
  },
  content: { flex: 1 },
});
