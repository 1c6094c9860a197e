import { StyleSheet, View } from 'react-native';

import { getSeatings, type Layout, type Seating } from '@/game/layouts';
import type { SeatColor } from '@/game/seatColors';
import { schemeColors } from '@/theme/colors';
import { useColors, useSelectionStyle } from '@/theme/colorScheme';
import { radius, spacing } from '@/theme/tokens';

import { AppText } from '../common/AppText';
import { SeatGradient } from '../common/GradientView';
import { Touchable } from '../common/Touchable';
import { placePanels } from '../table/tableGeometry';

const LAYOUT_NAMES: Record<Layout, string> = {
  sideBySide: 'Side by side',
  across: 'Across',
  twoVsTwo: '2v2',
  threeVsThree: '3v3',
  pinwheel: 'Pinwheel',
  around: 'Around',
};

const THUMBNAIL = { x: 0, y: 0, width: 48, height: 78 };
const THUMBNAIL_GAP = 2;

function LayoutThumbnail({ seating, colors }: { seating: Seating; colors: SeatColor[] }) {
  const panels = placePanels(seating, THUMBNAIL, THUMBNAIL_GAP);
  return (
    <View style={styles.thumbnail}>
      {colors.map((color, seatIndex) => {
        const { x: left, y: top, width, height } = panels[seatIndex] ?? THUMBNAIL;
        return (
          <SeatGradient
            key={color}
            color={color}
            style={[styles.panel, { left, top, width, height }]}
          />
        );
      })}
    </View>
  );
}

interface LayoutPickerProps {
  seatColors: SeatColor[];
  value: Layout;
  onChange(layout: Layout): void;
}

export function LayoutPicker({ seatColors, value, onChange }: LayoutPickerProps) {
  const colors = useColors();
  const selectionStyle = useSelectionStyle();
  return (
    <View role="radiogroup" style={styles.row}>
      {getSeatings(seatColors.length).map((seating) => {
        const { layout } = seating;
        const isSelected = layout === value;
        const name = seatColors.length === 1 ? 'Full screen' : LAYOUT_NAMES[layout];
        return (
          <Touchable
            key={layout}
            testID={`layout-${layout}`}
            role="radio"
            aria-label={name}
            aria-checked={isSelected}
            onPress={() => onChange(layout)}
            style={[styles.option, isSelected ? selectionStyle : { borderColor: colors.divider }]}
          >
            <LayoutThumbnail seating={seating} colors={seatColors} />
            <AppText
              variant="caption"
              weight="semibold"
              color={isSelected ? 'primary' : 'text'}
              scaling="compact"
              align="center"
            >
              {name}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  option: {
    flex: 1,
    alignItems: 'center',
    gap: spacing.xs + 2,
    paddingVertical: spacing.sm + 2,
    borderRadius: radius.control,
    borderWidth: 2,
  },
  thumbnail: {
    width: THUMBNAIL.width,
    height: THUMBNAIL.height,
    borderRadius: spacing.sm,
    backgroundColor: schemeColors.dark.background,
  },
  panel: { position: 'absolute', borderRadius: spacing.sm - THUMBNAIL_GAP },
});
