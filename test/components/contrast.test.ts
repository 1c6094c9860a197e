import { SEAT_COLORS } from '@/game/seatColors';
import { fixedColors, schemeColors, seatPalette, tints } from '@/theme/colors';

const { light, dark } = schemeColors;

/** Relative luminance as WCAG 2 defines it. */
function getLuminance(hexColor: string): number {
  return [0.2126, 0.7152, 0.0722].reduce((total, weight, index) => {
    const channel = parseInt(hexColor.slice(1 + 2 * index, 3 + 2 * index), 16) / 255;
    return (
      total + weight * (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4)
    );
  }, 0);
}

function combineColors(foregrounds: string[], backgrounds: string[]): [string, string][] {
  return foregrounds.flatMap((foreground) =>
    backgrounds.map((background): [string, string] => [foreground, background]),
  );
}

const COLOR_PAIRS = [
  ...combineColors(
    [light.text, light.secondaryText, light.primary, light.gain, light.loss],
    [light.background, light.surface, light.track],
  ),
  ...combineColors(
    [dark.text, dark.secondaryText, dark.gain, dark.loss],
    [dark.background, dark.surface, dark.row, dark.control],
  ),
  ...combineColors([fixedColors.ink], [...SEAT_COLORS, fixedColors.designation, fixedColors.night]),
  ...combineColors(
    SEAT_COLORS.map((color) => seatPalette[color].highlight),
    [dark.control],
  ),
  ...Object.values(tints).flatMap((tint) => combineColors([tint.foreground], [tint.background])),
];

test('every text color has a contrast of at least 4.5 on its backgrounds', () => {
  const failures = COLOR_PAIRS.filter((pair) => {
    const luminances = pair.map(getLuminance);
    return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05) < 4.5;
  });

  expect(failures).toEqual([]);
});
