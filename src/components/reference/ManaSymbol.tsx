import { LinearGradient } from 'expo-linear-gradient';
import {
  StyleSheet,
  Text,
  View,
  type StyleProp,
  type TextStyle,
  type ViewStyle,
} from 'react-native';

import { MANA_COLORS, type CardSymbol } from '@/reference/symbols';
import { fixedColors } from '@/theme/colors';
import { MANA_FONT_FAMILY, manaColors, manaGlyphs } from '@/theme/mana';
import { radius } from '@/theme/tokens';
import { fontFamilies, fontMetrics } from '@/theme/typography';

/** The size and the offset from the center of each glyph, as fractions of the diameter. */
const SINGLE_LAYOUT = [{ scale: 0.72, offset: 0 }];
const HYBRID_LAYOUT = [
  { scale: 0.44, offset: -0.17 },
  { scale: 0.44, offset: 0.17 },
];

/** The Phyrexian glyph is narrow, so it is drawn larger than the others. */
const PHYREXIAN_SCALE = 1.25;

/** A hard diagonal edge between the two halves. */
const HYBRID_SPLIT = {
  start: { x: 0, y: 0 },
  end: { x: 1, y: 1 },
  locations: [0.49, 0.51],
} as const;

function getDiscColor(part?: string): string {
  return manaColors[MANA_COLORS.find((color) => color === part) ?? 'colorless'].symbol;
}

interface GlyphProps {
  code: string;
  diameter: number;
  scale: number;
  offset: number;
}

/** Draws a number that the mana font lacks, such as 100, in the app's font. */
function Glyph({ code, diameter, scale, offset }: GlyphProps) {
  const glyph = manaGlyphs[code];
  const style: TextStyle = {
    fontFamily: glyph ? MANA_FONT_FAMILY : fontFamilies.bold,
    fontSize: diameter * scale,
    transform: [{ translateX: diameter * offset }, { translateY: diameter * offset }],
  };
  return (
    <View style={styles.layer}>
      <Text allowFontScaling={false} style={[styles.glyph, style]}>
        {glyph ?? code}
      </Text>
    </View>
  );
}

interface ManaSymbolProps {
  symbol: CardSymbol;
  diameter: number;
  style?: StyleProp<ViewStyle>;
}

/** Has a fixed size, which a view needs in order to flow inside text. */
export function ManaSymbol({ symbol, diameter, style }: ManaSymbolProps) {
  const { parts, isPhyrexian, label } = symbol;
  const [firstPart = '', secondPart] = parts;
  const digitCount = manaGlyphs[firstPart] ? 0 : firstPart.length;
  const disc = {
    width: diameter * Math.max(1, digitCount * fontMetrics.digitWidth),
    height: diameter,
    backgroundColor: getDiscColor(firstPart),
  };
  return (
    <View role="img" aria-label={label} style={[styles.disc, disc, style]}>
      {secondPart && (
        <LinearGradient
          {...HYBRID_SPLIT}
          colors={[getDiscColor(firstPart), getDiscColor(secondPart)]}
          style={styles.layer}
        />
      )}
      {(secondPart ? HYBRID_LAYOUT : SINGLE_LAYOUT).map(({ scale, offset }, index) => (
        <Glyph
          key={index}
          scale={isPhyrexian ? scale * PHYREXIAN_SCALE : scale}
          offset={offset}
          code={isPhyrexian ? 'H' : (parts[index] ?? '')}
          diameter={diameter}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { borderRadius: radius.pill, overflow: 'hidden' },
  layer: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center' },
  glyph: { color: fixedColors.ink, includeFontPadding: false },
});
