import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useColors } from '@/theme/colorScheme';
import { radius, shadows, spacing } from '@/theme/tokens';

import { Divider } from './Divider';

/** Exceeds the blur of the card shadow. */
const SHADOW_OVERLAP = spacing.xxl;

interface ListCellProps {
  index: number;
  count: number;
  children: ReactNode;
}

/**
 * A slice of a card, so that the rows of a recycling list form one card. The background extends
 * past the cell's inner edges and is clipped there, which keeps its shadow continuous.
 */
export function ListCell({ index, count, children }: ListCellProps) {
  const isFirst = index === 0;
  const isLast = index === count - 1;
  const background = {
    top: isFirst ? spacing.xs : -SHADOW_OVERLAP,
    bottom: isLast ? spacing.md : -SHADOW_OVERLAP,
    backgroundColor: useColors().surface,
  };
  return (
    <View style={[styles.cell, isFirst && styles.firstCell, isLast && styles.lastCell]}>
      <View style={[styles.background, background]} />
      {!isFirst && <Divider />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  cell: { overflow: 'hidden', paddingHorizontal: 2 * spacing.lg },
  firstCell: { paddingTop: spacing.sm },
  lastCell: { paddingBottom: spacing.lg },
  background: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    borderRadius: radius.card,
    boxShadow: shadows.card,
  },
});
