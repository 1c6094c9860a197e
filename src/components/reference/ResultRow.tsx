import type { ReactNode } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import { useDataset } from '@/hooks/useReference';
import { useAppNavigation } from '@/navigation/routes';
import { FACE_SEPARATOR, getCard } from '@/reference/cards';
import { findHighlights, getExcerpt } from '@/reference/highlights';
import { getKeyword } from '@/reference/keywords';
import { findTopic, getRule, hasTitle } from '@/reference/rules';
import type { SearchCategory } from '@/reference/search';
import { splitAtRanges } from '@/reference/segments';
import { sizes, spacing } from '@/theme/tokens';
import { fontFamilies } from '@/theme/typography';

import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { Touchable } from '../common/Touchable';
import { KEYWORD_TAGS } from './labels';
import { ManaCost } from './ManaCost';
import { Tag } from './Tag';

function HighlightedText({ text, query }: { text: string; query: string }) {
  return splitAtRanges(text, findHighlights(text, query)).map((part, index) => (
    <Text key={index} style={part.range && styles.highlight}>
      {part.text}
    </Text>
  ));
}

interface RowLayoutProps {
  title: ReactNode;
  subtitle: ReactNode;
  trailing: ReactNode;
  onPress(): void;
}

function RowLayout({ title, subtitle, trailing, onPress }: RowLayoutProps) {
  return (
    <Touchable testID="reference-result" onPress={onPress} style={styles.row}>
      <View style={styles.titles}>
        <AppText weight="medium" numberOfLines={3}>
          {title}
        </AppText>
        <AppText variant="caption" color="secondaryText" numberOfLines={2}>
          {subtitle}
        </AppText>
      </View>
      {trailing}
    </Touchable>
  );
}

interface ResultProps {
  /** A row of the category's table. */
  itemIndex: number;
  query: string;
}

function CardResult({ itemIndex, query }: ResultProps) {
  const navigation = useAppNavigation();
  const { oracleId, name, faces } = getCard(useDataset(), itemIndex);
  const costs = faces.map((face) => face.manaCost).filter(Boolean);
  return (
    <RowLayout
      title={<HighlightedText text={name} query={query} />}
      subtitle={faces.map((face) => face.typeLine).join(FACE_SEPARATOR)}
      trailing={<ManaCost cost={costs.join(FACE_SEPARATOR)} size="row" />}
      onPress={() => navigation.navigate('CardDetail', { oracleId })}
    />
  );
}

function KeywordResult({ itemIndex, query }: ResultProps) {
  const navigation = useAppNavigation();
  const { term, kind, definition, ruleNumber } = getKeyword(useDataset(), itemIndex);
  return (
    <RowLayout
      title={<HighlightedText text={term} query={query} />}
      subtitle={definition.replace(/\n/g, ' ') || `See rule ${ruleNumber}.`}
      trailing={<Tag {...KEYWORD_TAGS[kind]} />}
      onPress={() => navigation.navigate('RuleDetail', { term })}
    />
  );
}

/** A titled rule is shown with its section, and any other rule with an excerpt of its text. */
function RuleResult({ itemIndex, query }: ResultProps) {
  const navigation = useAppNavigation();
  const dataset = useDataset();
  const rule = getRule(dataset, itemIndex);
  const topic = findTopic(dataset, rule.number);
  const isTitled = hasTitle(rule);
  const text = <HighlightedText text={getExcerpt(rule.text, query)} query={query} />;
  return (
    <RowLayout
      title={
        <>
          <AppText weight="semibold" color="primary">
            {rule.number}
          </AppText>{' '}
          {isTitled ? text : topic}
        </>
      }
      subtitle={isTitled ? (topic ?? 'Comprehensive Rules') : text}
      trailing={<Icon name="chevron-right" color="secondaryText" />}
      onPress={() => navigation.navigate('RuleDetail', { ruleNumber: rule.number })}
    />
  );
}

const RESULT_COMPONENTS = { cards: CardResult, keywords: KeywordResult, rules: RuleResult };

export function ResultRow({ category, ...props }: ResultProps & { category: SearchCategory }) {
  const Result = RESULT_COMPONENTS[category];
  return <Result {...props} />;
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
  titles: { flex: 1 },
  highlight: { fontFamily: fontFamilies.bold },
});
