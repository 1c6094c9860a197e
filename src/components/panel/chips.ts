import { getSeatCounters } from '@/game/counters';
import type { GameSnapshot } from '@/game/schema';
import { findSeatById, getSeat } from '@/game/seats';
import type { SelectableCause } from '@/stores/gameStore';
import { fixedColors, schemeColors, seatPalette } from '@/theme/colors';
import { sizes } from '@/theme/tokens';
import { fontMetrics } from '@/theme/typography';

import type { IconName } from '../common/Icon';
import { formatInteger } from '../formatting';
import { CANNOT_LOSE_LABEL, CAUSE_LABELS, DESIGNATION_LABELS } from '../gameLabels';
import type { ManagerTab } from '../playerManager/managerTabs';

const RING_NUMERALS = ['', 'I', 'II', 'III', 'IV'];
/** Symbol, padding and spacing of a chip, without its text. */
const CHIP_BASE_WIDTH = 40;

export interface Chip {
  /** Suffix of the chip's test ID. */
  id: string;
  label: string;
  tab: ManagerTab;
  icon?: IconName;
  emoji?: string;
  text?: string;
  /** Content color on a dark pill. Without it, the chip is a tint of its background. */
  accentColor?: string;
  isInactive?: boolean;
}

/** Returns the seat's chips, most important first. A knocked-out seat shows only the Ring. */
export function getSeatChips(
  snapshot: GameSnapshot,
  seatIndex: number,
  pendingCause: SelectableCause | undefined,
): Chip[] {
  const seat = getSeat(snapshot, seatIndex);
  const chips = snapshot.designations
    .filter((designation) => designation.holderSeatId === seat.id)
    .map(({ kind, ringLevel }): Chip => {
      const { label, icon } = DESIGNATION_LABELS[kind];
      const detail = seat.knockedOut ? 'inactive' : `level ${ringLevel}`;
      return {
        id: kind,
        label: kind === 'ring' ? `${label}, ${detail}` : label,
        tab: 'table',
        icon,
        text: seat.knockedOut ? undefined : RING_NUMERALS[ringLevel],
        accentColor: seat.knockedOut ? schemeColors.dark.secondaryText : fixedColors.designation,
        isInactive: seat.knockedOut,
      };
    });
  if (seat.knockedOut) return chips;

  const accentColor = schemeColors.dark.text;
  if (pendingCause) {
    const { label, icon } = CAUSE_LABELS[pendingCause];
    chips.push({ id: 'cause', label: `Next change: ${label}`, tab: 'damage', icon, accentColor });
  }
  if (seat.cannotLose)
    chips.push({ id: 'cannot-lose', tab: 'more', accentColor, ...CANNOT_LOSE_LABEL });
  for (const { targetSeatId, sourceSeatId, amount } of snapshot.commanderDamage) {
    const source = targetSeatId === seat.id && findSeatById(snapshot.seats, sourceSeatId);
    if (!source) continue;
    chips.push({
      id: `damage-${source.index}`,
      label: `${amount} commander damage from ${source.name}`,
      tab: 'damage',
      icon: CAUSE_LABELS.commander.icon,
      text: String(amount),
      accentColor: seatPalette[source.color].highlight,
    });
  }
  if (seat.poison > 0) {
    const text = String(seat.poison);
    const { icon } = CAUSE_LABELS.poison;
    chips.push({ id: 'poison', label: `${text} poison`, tab: 'counters', icon, text });
  }
  for (const { id, emoji, label, value } of getSeatCounters(snapshot, seatIndex)) {
    if (value === 0) continue;
    const text = formatInteger(value);
    chips.push({ id: `counter-${id}`, label: `${label}: ${text}`, tab: 'counters', emoji, text });
  }
  return chips;
}

function estimateChipWidth({ text = '' }: Chip, fontSize: number): number {
  const textWidth = text.length * fontMetrics.digitWidth * fontSize;
  return Math.max(sizes.touchTarget, CHIP_BASE_WIDTH + textWidth);
}

/** Replaces the chips that exceed `availableWidth` with one "+N" chip. One chip always shows. */
export function collapseChips(chips: Chip[], availableWidth: number, fontSize: number): Chip[] {
  const getWidth = (count: number) =>
    chips.slice(0, count).reduce((total, chip) => total + estimateChipWidth(chip, fontSize), 0);
  if (chips.length <= 1 || getWidth(chips.length) <= availableWidth) return chips;

  let visibleCount = chips.length - 1;
  while (visibleCount > 0 && getWidth(visibleCount) + sizes.touchTarget > availableWidth) {
    visibleCount -= 1;
  }
  const hiddenChips = chips.slice(visibleCount);
  const overflowChip: Chip = {
    id: 'overflow',
    label: hiddenChips.map((chip) => chip.label).join(', '),
    tab: hiddenChips[0]?.tab ?? 'counters',
    // Alone, a bare "+N" would read as a life change.
    icon: visibleCount === 0 ? 'dots-horizontal' : undefined,
    text: `+${hiddenChips.length}`,
  };
  return [...chips.slice(0, visibleCount), overflowChip];
}
