import { StyleSheet, View } from 'react-native';

import { useColors } from '@/theme/colorScheme';
import { radius, shadows, sizes, spacing } from '@/theme/tokens';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

const TRACK_INSET = 3;

export interface Segment<Value> {
  value: Value;
  label: string;
  icon?: IconName;
  testID?: string;
}

interface SegmentedControlProps<Value> {
  segments: readonly Segment<Value>[];
  /** Null selects no segment. */
  value: Value | null;
  onChange(value: Value): void;
}

export function SegmentedControl<Value>(props: SegmentedControlProps<Value>) {
  const colors = useColors();
  return (
    <View role="tablist" style={[styles.track, { backgroundColor: colors.track }]}>
      {props.segments.map(({ value, label, icon, testID }) => {
        const isSelected = value === props.value;
        const color = isSelected ? 'selectionText' : 'secondaryText';
        return (
          <Touchable
            key={label}
            testID={testID}
            role="tab"
            aria-label={label}
            aria-selected={isSelected}
            onPress={() => props.onChange(value)}
            style={styles.segment}
          >
            {isSelected && (
              <View style={[styles.selection, { backgroundColor: colors.trackSelection }]} />
            )}
            {icon && <Icon name={icon} size="sm" color={color} />}
            <AppText variant="caption" weight="semibold" color={color} scaling="compact">
              {label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', borderRadius: radius.control },
  segment: {
    flexGrow: 1,
    minWidth: sizes.touchTarget,
    height: sizes.touchTarget + 2,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.xs,
  },
  selection: {
    position: 'absolute',
    inset: TRACK_INSET,
    borderRadius: radius.control - TRACK_INSET,
    boxShadow: shadows.card,
  },
});
