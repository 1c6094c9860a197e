import { StyleSheet, View } from 'react-native';

import { spacing } from '@/theme/tokens';

import { SectionLabel } from '../common/SectionLabel';

/** A `SectionLabel` that stands on the page, above cards. */
export function ListHeading({ children }: { children: string }) {
  return (
    <View style={styles.heading}>
      <SectionLabel>{children}</SectionLabel>
    </View>
  );
}

const styles = StyleSheet.create({ heading: { paddingTop: spacing.sm, paddingLeft: spacing.xs } });
