import { StyleSheet, Text, View } from 'react-native';

import { useDataset } from '@/hooks/useReference';
import { useAppNavigation } from '@/navigation/routes';
import { findRuleLinks, type Link } from '@/reference/ruleLinks';
import { describeSymbols, splitSegments } from '@/reference/segments';
import { useColors } from '@/theme/colorScheme';
import { fontFamilies } from '@/theme/typography';

import { AppText, useTextStyle, type Typography } from '../common/AppText';
import { ManaSymbol } from './ManaSymbol';

/** Fractions of the font size. A view in text stands on the baseline, so it is moved down. */
const LINE_HEIGHT_RATIO = 1.45;
const SYMBOL_RATIO = 1.05;
const SYMBOL_DROP_RATIO = 0.16;
/** Separates adjacent symbols, because a view in text has no margins on the phone. */
const SYMBOL_PADDING = 1;

interface LinkedTextProps extends Pick<Typography, 'variant' | 'color'> {
  text: string;
  links: Link[];
  linkTestID: string;
}

/** One paragraph with its symbols drawn and its `links` opening Rule Detail. */
export function LinkedText({ text, links, linkTestID, ...typography }: LinkedTextProps) {
  const navigation = useAppNavigation();
  const { primary } = useColors();
  const { fontSize } = useTextStyle(typography);
  const diameter = Math.round(fontSize * SYMBOL_RATIO);
  const symbolStyle = { transform: [{ translateY: fontSize * SYMBOL_DROP_RATIO }] };

  const segments = splitSegments(text, links);
  // A screen reader on the phone skips views inside text.
  const label = segments.some(({ symbol }) => symbol) ? describeSymbols(text) : undefined;

  return (
    <AppText
      {...typography}
      aria-label={label}
      style={{ lineHeight: Math.ceil(fontSize * LINE_HEIGHT_RATIO) }}
    >
      {segments.map(({ text: segmentText, symbol, ruleNumber }, index) => {
        if (symbol) {
          return (
            <View key={index} style={styles.symbol}>
              <ManaSymbol symbol={symbol} diameter={diameter} style={symbolStyle} />
            </View>
          );
        }
        if (!ruleNumber) return segmentText;
        return (
          <Text
            key={index}
            testID={linkTestID}
            role="link"
            onPress={() => navigation.push('RuleDetail', { ruleNumber })}
            style={[styles.link, { color: primary }]}
          >
            {segmentText}
          </Text>
        );
      })}
    </AppText>
  );
}

/** One paragraph in which every rule number is a link. */
export function CitingText(props: Omit<LinkedTextProps, 'links' | 'linkTestID'>) {
  const links = findRuleLinks(useDataset().rules.number, props.text);
  return <LinkedText {...props} links={links} linkTestID="rule-link" />;
}

const styles = StyleSheet.create({
  symbol: { paddingHorizontal: SYMBOL_PADDING },
  link: { fontFamily: fontFamilies.semibold, textDecorationLine: 'underline' },
});
