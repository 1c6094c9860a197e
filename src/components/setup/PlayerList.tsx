import { Fragment, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { PlayerSetup } from '@/game/createGame';
import { getDefaultSeatName } from '@/game/labels';
import { MAX_LABEL_LENGTH } from '@/game/limits';
import { assignColor } from '@/game/seatColors';
import { seatPalette } from '@/theme/colors';
import { sizes, spacing } from '@/theme/tokens';

import { Card } from '../common/Card';
import { ColorPicker } from '../common/ColorPicker';
import { Divider } from '../common/Divider';
import { Icon } from '../common/Icon';
import { SeatDot } from '../common/SeatDot';
import { AppTextInput } from '../common/TextField';
import { Touchable } from '../common/Touchable';

interface PlayerListProps {
  players: PlayerSetup[];
  onChange(players: PlayerSetup[]): void;
}

export function PlayerList({ players, onChange }: PlayerListProps) {
  const [expandedIndex, setExpandedIndex] = useState<number | null>(null);

  function renamePlayer(seatIndex: number, name: string) {
    onChange(players.map((player, index) => (index === seatIndex ? { ...player, name } : player)));
  }

  return (
    <Card style={styles.card}>
      {players.map(({ name, color }, seatIndex) => {
        const defaultName = getDefaultSeatName(seatIndex);
        const isExpanded = seatIndex === expandedIndex;
        return (
          <Fragment key={seatIndex}>
            {seatIndex > 0 && <Divider />}
            <View style={styles.row}>
              <Touchable
                testID={`player-${seatIndex}-color`}
                aria-label={`Color of ${defaultName}: ${seatPalette[color].name}`}
                aria-expanded={isExpanded}
                onPress={() => setExpandedIndex(isExpanded ? null : seatIndex)}
                style={styles.colorButton}
              >
                <SeatDot color={color} size="lg">
                  <Icon
                    name={isExpanded ? 'chevron-up' : 'chevron-down'}
                    size="sm"
                    color="inkMuted"
                  />
                </SeatDot>
              </Touchable>
              <AppTextInput
                testID={`player-${seatIndex}-name`}
                aria-label={`Name of ${defaultName}`}
                placeholder={defaultName}
                autoCapitalize="words"
                maxLength={MAX_LABEL_LENGTH}
                value={name}
                onChangeText={(text) => renamePlayer(seatIndex, text)}
                style={styles.input}
              />
              <View style={styles.editIcon}>
                <Icon name="pencil" size="sm" color="secondaryText" />
              </View>
            </View>
            {isExpanded && (
              <ColorPicker
                value={color}
                onChange={(newColor) => {
                  onChange(assignColor(players, seatIndex, newColor));
                  setExpandedIndex(null);
                }}
              />
            )}
          </Fragment>
        );
      })}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 1, paddingVertical: spacing.xs },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  colorButton: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    marginLeft: -spacing.sm,
    alignItems: 'center',
    justifyContent: 'center',
  },
  input: { flex: 1, paddingRight: spacing.xl },
  // The icon lies over the input, so a tap on it starts editing.
  editIcon: { position: 'absolute', right: 0, pointerEvents: 'none' },
});
