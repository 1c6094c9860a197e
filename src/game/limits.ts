/** Inclusive integer range. */
export interface Range {
  min: number;
  max: number;
}

export const SEAT_COUNT_RANGE: Range = { min: 1, max: 6 };
export const STARTING_LIFE_RANGE: Range = { min: 1, max: 999 };
export const LIFE_RANGE: Range = { min: -999, max: 9999 };
export const POISON_RANGE: Range = { min: 0, max: 99 };
export const COMMANDER_DAMAGE_RANGE: Range = { min: 0, max: 999 };
export const COUNTER_RANGE: Range = { min: -999, max: 999 };
export const RING_LEVEL_RANGE: Range = { min: 1, max: 4 };
export const EACH_OPPONENT_RANGE: Range = { min: 1, max: 99 };

export const LETHAL_POISON = 10;
export const LETHAL_COMMANDER_DAMAGE = 21;

export const MAX_COUNTERS_PER_SEAT = 8;
/** Limit of seat names and counter labels, in UTF-16 code units, as TextInput counts them. */
export const MAX_LABEL_LENGTH = 20;
/** The longest standard emoji sequence has 15 UTF-16 code units. */
export const MAX_EMOJI_LENGTH = 16;

/** Together these keep a saved game below Android's 2 MB row limit. */
export const MAX_EVENT_COUNT = 10_000;
export const MAX_TURN_EVENT_COUNT = 1_000;

/** A run of life changes ends this long after the seat's last change. */
export const RUN_TIMEOUT_MS = 2_000;

export function clampToRange(value: number, { min, max }: Range): number {
  return Math.min(max, Math.max(min, value));
}
