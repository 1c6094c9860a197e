import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useRef, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/theme/tokens';

/** Keeps the end of the previous item in view above the item that is scrolled to. */
const SCROLL_MARGIN = 2 * spacing.xxl;

interface DetailListProps<Item> {
  header: ReactNode;
  items: Item[];
  renderItem(item: Item): ReactElement;
  /** The item to scroll to once the list is laid out. */
  initialItem?: Item;
  footer?: ReactNode;
}

/** The column of cards on a detail screen. It recycles, because a section has up to 200 rules. */
export function DetailList<Item>(props: DetailListProps<Item>) {
  const { header, items, renderItem, initialItem, footer } = props;
  const listRef = useRef<FlashListRef<Item>>(null);

  function scrollToInitialItem() {
    const index = initialItem ? items.indexOf(initialItem) : -1;
    // The first item is directly below the header, which stays in view with it.
    if (index > 0) void listRef.current?.scrollToIndex({ index, viewOffset: -SCROLL_MARGIN });
  }

  return (
    <FlashList
      ref={listRef}
      data={items}
      onLoad={scrollToInitialItem}
      ListHeaderComponent={<View style={[styles.cell, styles.header]}>{header}</View>}
      ListFooterComponent={<View style={styles.cell}>{footer}</View>}
      renderItem={({ item }) => <View style={styles.cell}>{renderItem(item)}</View>}
    />
  );
}

const styles = StyleSheet.create({
  cell: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
  header: { paddingTop: spacing.xs },
});
