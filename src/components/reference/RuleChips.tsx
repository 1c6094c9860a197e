import { StyleSheet, View } from 'react-native';

import { useDataset } from '@/hooks/useReference';
import { useAppNavigation } from '@/navigation/routes';
import { findRule, hasTitle } from '@/reference/rules';
import { useColors } from '@/theme/colorScheme';
import { radius, shadows, sizes, spacing } from '@/theme/tokens';

import { AppText } from '../common/AppText';
import { Touchable } from '../common/Touchable';
import { ListHeading } from './ListHeading';

function RuleChip({ ruleNumber }: { ruleNumber: string }) {
  const navigation = useAppNavigation();
  const rule = findRule(useDataset(), ruleNumber);
  const title = rule && hasTitle(rule) ? rule.text : '';
  return (
    <Touchable
      testID="rule-chip"
      aria-label={`Rule ${ruleNumber} ${title}`.trim()}
      onPress={() => navigation.push('RuleDetail', { ruleNumber })}
      style={[styles.chip, { backgroundColor: useColors().surface }]}
    >
      <AppText variant="caption" weight="semibold" color="primary" scaling="control">
        {ruleNumber}
      </AppText>
      {title !== '' && (
        <AppText variant="caption" weight="medium" scaling="control" style={styles.title}>
          {title}
        </AppText>
      )}
    </Touchable>
  );
}

/** Repeats the links of a text as buttons, because a link in a line is less than 44 pt high. */
export function RuleChips({ heading, ruleNumbers }: { heading: string; ruleNumbers: string[] }) {
  if (ruleNumbers.length === 0) return null;
  return (
    <View style={styles.section}>
      <ListHeading>{heading}</ListHeading>
      <View style={styles.chips}>
        {[...new Set(ruleNumbers)].map((ruleNumber) => (
          <RuleChip key={ruleNumber} ruleNumber={ruleNumber} />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.md },
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  chip: {
    minHeight: sizes.touchTarget,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: radius.control,
    boxShadow: shadows.card,
  },
  title: { flexShrink: 1 },
});
