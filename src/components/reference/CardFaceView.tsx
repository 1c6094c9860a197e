import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';

import { useDataset } from '@/hooks/useReference';
import type { CardFace, RefCard } from '@/reference/cards';
import { findKeywordLinks } from '@/reference/keywordLinks';
import { MANA_COLORS } from '@/reference/symbols';
import type { Gradient } from '@/theme/colors';
import { useColors } from '@/theme/colorScheme';
import { manaColors } from '@/theme/mana';
import { radius, spacing } from '@/theme/tokens';

import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Divider } from '../common/Divider';
import { LinkedText } from './LinkedText';
import { ManaCost } from './ManaCost';

const HORIZONTAL = { start: { x: 0, y: 0 }, end: { x: 1, y: 0 } };

/** Follows the order of the cost. The halves of a split card have only their own colors. */
function getStripeColors({ colors, manaCost }: CardFace): Gradient {
  const costColors = MANA_COLORS.filter((color) => manaCost.includes(color)).sort(
    (left, right) => manaCost.indexOf(left) - manaCost.indexOf(right),
  );
  const faceColors = (costColors.length > 0 ? costColors : MANA_COLORS).filter((color) =>
    colors.includes(color),
  );
  const [first = manaColors.colorless.accent, second = first, ...rest] = faceColors.map(
    (color) => manaColors[color].accent,
  );
  return [first, second, ...rest];
}

function getStats({ power, toughness, loyalty, defense }: CardFace) {
  const stats = [
    power && { text: `${power} / ${toughness}`, label: `Power ${power}, toughness ${toughness}` },
    loyalty && { text: `Loyalty ${loyalty}`, label: `Loyalty ${loyalty}` },
    defense && { text: `Defense ${defense}`, label: `Defense ${defense}` },
  ];
  return stats.filter((stat) => stat !== '');
}

export function CardFaceView({ card, face }: { card: RefCard; face: CardFace }) {
  const dataset = useDataset();
  const colors = useColors();
  const paragraphs = face.text.split('\n').filter(Boolean);
  return (
    <Card testID="card-face" style={styles.card}>
      <View style={styles.stripeClip}>
        <LinearGradient {...HORIZONTAL} colors={getStripeColors(face)} style={styles.stripe} />
      </View>
      <View style={styles.titles}>
        <View style={styles.nameRow}>
          <AppText role="heading" variant="title" scaling="control" style={styles.name}>
            {face.name}
          </AppText>
          <ManaCost cost={face.manaCost} size="title" />
        </View>
        <AppText color="secondaryText">{face.typeLine}</AppText>
      </View>
      {paragraphs.length > 0 && <Divider />}
      {paragraphs.map((paragraph, index) => (
        <LinkedText
          key={index}
          text={paragraph}
          links={findKeywordLinks(dataset, card, paragraph)}
          linkTestID="keyword-link"
        />
      ))}
      {getStats(face).map(({ text, label }) => (
        <View key={label} style={[styles.stat, { backgroundColor: colors.track }]}>
          <AppText aria-label={label} weight="bold">
            {text}
          </AppText>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: spacing.xl },
  // A separate view clips the stripe, so that the card's shadow stays visible.
  stripeClip: { position: 'absolute', inset: 0, borderRadius: radius.card, overflow: 'hidden' },
  stripe: { height: spacing.sm },
  titles: { gap: spacing.xs },
  nameRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  name: { flex: 1 },
  stat: {
    alignSelf: 'flex-end',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radius.pill,
  },
});
