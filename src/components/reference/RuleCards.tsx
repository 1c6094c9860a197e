import { StyleSheet, View } from 'react-native';

import { useDataset } from '@/hooks/useReference';
import { useAppNavigation } from '@/navigation/routes';
import type { RefKeyword } from '@/reference/keywords';
import { findTopic, hasTitle, isSubrule, type RefRule, type RulePage } from '@/reference/rules';
import { useColors } from '@/theme/colorScheme';
import { sizes, spacing } from '@/theme/tokens';

import { AppText } from '../common/AppText';
import { Card, useCardStyle } from '../common/Card';
import { Icon } from '../common/Icon';
import { Touchable } from '../common/Touchable';
import { KEYWORD_TAGS } from './labels';
import { RuleText } from './RuleText';
import { Tag } from './Tag';

const HIGHLIGHT_WIDTH = 2;

export function DefinitionCard({ keyword }: { keyword: RefKeyword }) {
  return (
    <Card testID="keyword-definition">
      <View style={styles.row}>
        <AppText role="heading" variant="title" scaling="control" style={styles.title}>
          {keyword.term}
        </AppText>
        <Tag {...KEYWORD_TAGS[keyword.kind]} />
      </View>
      <RuleText text={keyword.definition} />
    </Card>
  );
}

function ParentLink({ parent }: { parent: RefRule }) {
  const navigation = useAppNavigation();
  return (
    <Touchable
      testID="rule-parent"
      aria-label={`Up to ${parent.number}, ${parent.text}`}
      onPress={() => navigation.push('RuleDetail', { ruleNumber: parent.number })}
      style={styles.parentLink}
    >
      <AppText variant="caption" weight="medium" color="secondaryText" style={styles.shrinkingText}>
        {parent.number}. {parent.text}
      </AppText>
      <Icon name="chevron-right" size="sm" color="secondaryText" />
    </Touchable>
  );
}

/** The rule that a page is about, with a link to the section that contains it. */
export function PageRuleCard({ page: { rule, parent } }: { page: RulePage }) {
  return (
    <Card style={[styles.pageRule, parent && styles.pageRuleWithParent]}>
      {parent && <ParentLink parent={parent} />}
      <View style={styles.pageTitle}>
        <AppText testID="rule-number" role="heading" variant="title" color="primary">
          {rule.number}
        </AppText>
        {hasTitle(rule) && (
          <AppText role="heading" variant="title" style={styles.shrinkingText}>
            {rule.text}
          </AppText>
        )}
      </View>
      {!hasTitle(rule) && (
        <View style={styles.paragraphs}>
          <RuleText text={rule.text} />
        </View>
      )}
    </Card>
  );
}

/** A titled rule or section inside a page. It opens its own page. */
export function RuleLinkCard({ rule }: { rule: RefRule }) {
  const navigation = useAppNavigation();
  return (
    <Touchable
      testID="rule-child"
      onPress={() => navigation.push('RuleDetail', { ruleNumber: rule.number })}
      style={[useCardStyle(), styles.row]}
    >
      <AppText weight="semibold" color="primary">
        {rule.number}
      </AppText>
      <AppText weight="medium" style={styles.title}>
        {rule.text}
      </AppText>
      <Icon name="chevron-right" color="secondaryText" />
    </Touchable>
  );
}

/** A highlighted subrule names its topic, because the page's heading may be scrolled away. */
export function SubruleCard({ rule, isHighlighted }: { rule: RefRule; isHighlighted: boolean }) {
  const dataset = useDataset();
  const colors = useColors();
  const highlight = { backgroundColor: colors.primaryTint, outlineColor: colors.primary };
  const topic = isHighlighted ? findTopic(dataset, rule.number) : undefined;
  return (
    <Card
      testID={isHighlighted ? 'highlighted-subrule' : 'subrule'}
      style={[styles.subrule, isHighlighted && [styles.highlight, highlight]]}
    >
      <AppText
        variant={isSubrule(rule.number) ? 'caption' : 'heading'}
        weight="semibold"
        color="primary"
      >
        {topic ? `${rule.number} · ${topic}` : rule.number}
      </AppText>
      <View style={styles.paragraphs}>
        <RuleText text={rule.text} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  title: { flex: 1 },
  pageRule: { gap: spacing.xs },
  pageRuleWithParent: { paddingTop: spacing.xs },
  pageTitle: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
  parentLink: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    marginBottom: -spacing.sm,
  },
  shrinkingText: { flexShrink: 1 },
  paragraphs: { gap: spacing.sm },
  subrule: { gap: spacing.xs },
  highlight: {
    outlineStyle: 'solid',
    outlineWidth: HIGHLIGHT_WIDTH,
    outlineOffset: -HIGHLIGHT_WIDTH,
  },
});
