import { StyleSheet, View } from 'react-native';

import { useColors } from '@/theme/colorScheme';
import { radius, spacing } from '@/theme/tokens';

import { SectionLabel } from '../common/SectionLabel';
import { CitingText } from './LinkedText';

const EXAMPLE_PREFIX = /^Example: */;

/** The paragraphs and examples of a rule, ruling or definition. */
export function RuleText({ text }: { text: string }) {
  const colors = useColors();
  return text.split('\n').map((paragraph, index) =>
    EXAMPLE_PREFIX.test(paragraph) ? (
      <View
        key={index}
        testID="rule-example"
        style={[styles.example, { backgroundColor: colors.row }]}
      >
        <SectionLabel>Example</SectionLabel>
        <CitingText variant="caption" text={paragraph.replace(EXAMPLE_PREFIX, '')} />
      </View>
    ) : (
      <CitingText key={index} text={paragraph} />
    ),
  );
}

const styles = StyleSheet.create({
  example: { gap: spacing.xs, padding: spacing.md, borderRadius: radius.inner },
});
