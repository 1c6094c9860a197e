import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useMemo, useRef } from 'react';
import { StyleSheet } from 'react-native';

import { useDataset } from '@/hooks/useReference';
import { MAX_RESULT_COUNT, searchReference, type SearchCategory } from '@/reference/search';
import { spacing } from '@/theme/tokens';

import { AppText } from '../common/AppText';
import { ListCell } from '../common/ListCell';
import { PageState } from '../common/PageState';
import { ResultRow } from './ResultRow';
import { SearchScrollView, searchScrollProps } from './SearchScrollView';
import { SEARCH_TABS } from './searchTabs';

interface SearchResultsProps {
  category: SearchCategory;
  query: string;
  onChangeCategory(category: SearchCategory): void;
}

/** Offers the first other tab that has results for `query`. */
function NoResults({ category, query, onChangeCategory }: SearchResultsProps) {
  const dataset = useDataset();
  const otherTab = SEARCH_TABS.find(
    ({ value }) => value !== category && searchReference(dataset, value, query).length > 0,
  );
  return (
    <SearchScrollView>
      <PageState
        icon="magnify-close"
        title={`No ${category} found`}
        text={
          otherTab ? 'There are matches in another tab.' : 'Check the spelling or try fewer words.'
        }
        action={
          otherTab && {
            testID: 'reference-other-tab',
            label: `Show ${otherTab.value}`,
            onPress: () => onChangeCategory(otherTab.value),
          }
        }
      />
    </SearchScrollView>
  );
}

function LimitNotice() {
  return (
    <AppText variant="caption" color="secondaryText" align="center" style={styles.notice}>
      Showing the first {MAX_RESULT_COUNT}. Keep typing to narrow it down.
    </AppText>
  );
}

export function SearchResults(props: SearchResultsProps) {
  const { category, query } = props;
  const dataset = useDataset();
  const listRef = useRef<FlashListRef<number>>(null);
  const results = useMemo(
    () => searchReference(dataset, category, query),
    [dataset, category, query],
  );

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [results]);

  if (results.length === 0) return <NoResults {...props} />;
  return (
    <FlashList
      {...searchScrollProps}
      ref={listRef}
      testID="reference-results"
      data={results}
      maintainVisibleContentPosition={{ disabled: true }}
      ListFooterComponent={results.length === MAX_RESULT_COUNT ? LimitNotice : null}
      renderItem={({ item, index }) => (
        <ListCell index={index} count={results.length}>
          <ResultRow category={category} itemIndex={item} query={query} />
        </ListCell>
      )}
    />
  );
}

const styles = StyleSheet.create({
  notice: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
});
