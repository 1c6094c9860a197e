import { FlashList } from '@shopify/flash-list';
import { useRef, type ReactElement, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View, type LayoutChangeEvent } from 'react-native';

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

/** Renders every item, because a recycling list only estimates the offsets of unequal rows. */
function AnchoredList<Item>(props: DetailListProps<Item>) {
  const { header, items, renderItem, initialItem, footer } = props;
  const scrollViewRef = useRef<ScrollView>(null);
  const hasScrolledRef = useRef(false);

  function scrollToItem({ nativeEvent }: LayoutChangeEvent) {
    if (hasScrolledRef.current) return;
    hasScrolledRef.current = true;
    scrollViewRef.current?.scrollTo({ y: nativeEvent.layout.y - SCROLL_MARGIN, animated: false });
  }

  return (
    <ScrollView ref={scrollViewRef}>
      <View style={[styles.cell, styles.header]}>{header}</View>
      {items.map((item, index) => (
        <View
          key={index}
          onLayout={item === initialItem ? scrollToItem : undefined}
          style={styles.cell}
        >
          {renderItem(item)}
        </View>
      ))}
      <View style={styles.cell}>{footer}</View>
    </ScrollView>
  );
}

/** The column of cards on a detail screen. It recycles, because a section has up to 200 rules. */
export function DetailList<Item>(props: DetailListProps<Item>) {
  const { header, items, renderItem, initialItem, footer } = props;
  // The first item is directly below the header, which stays in view with it.
  if (initialItem && initialItem !== items[0]) return <AnchoredList {...props} />;
  return (
    <FlashList
      data={items}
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
