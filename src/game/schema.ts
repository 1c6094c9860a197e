import * as v from 'valibot';

import { LAYOUTS, ROTATIONS } from './layouts';
import {
  COMMANDER_DAMAGE_RANGE,
  COUNTER_RANGE,
  LIFE_RANGE,
  MAX_EMOJI_LENGTH,
  MAX_LABEL_LENGTH,
  POISON_RANGE,
  RING_LEVEL_RANGE,
  SEAT_COUNT_RANGE,
  STARTING_LIFE_RANGE,
  type Range,
} from './limits';
import { SEAT_COLORS } from './seatColors';

export const DESIGNATION_KINDS = ['monarch', 'initiative', 'ring'] as const;

export function createRangeSchema({ min, max }: Range) {
  return v.pipe(v.number(), v.integer(), v.minValue(min), v.maxValue(max));
}

/** The largest value that `Date` accepts. */
const MAX_TIMESTAMP_MS = 8.64e15;

const integerSchema = v.pipe(v.number(), v.safeInteger());
const countSchema = v.pipe(integerSchema, v.minValue(0));
const timestampSchema = createRangeSchema({ min: -MAX_TIMESTAMP_MS, max: MAX_TIMESTAMP_MS });
const idSchema = v.pipe(v.string(), v.regex(/^[a-z0-9]{1,16}$/));
const seatIndexSchema = createRangeSchema({ min: 0, max: SEAT_COUNT_RANGE.max - 1 });
const labelSchema = v.pipe(v.string(), v.minLength(1), v.maxLength(MAX_LABEL_LENGTH));
const emojiSchema = v.pipe(v.string(), v.minLength(1), v.maxLength(MAX_EMOJI_LENGTH));
const dayNightSchema = v.picklist(['none', 'day', 'night']);

export const gameSchema = v.object({
  id: idSchema,
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
  status: v.picklist(['active', 'paused', 'finished']),
  mode: v.picklist(['table', 'solo']),
  layout: v.picklist(LAYOUTS),
  startingLife: createRangeSchema(STARTING_LIFE_RANGE),
  activeSeatIndex: seatIndexSchema,
  turnNumber: v.pipe(integerSchema, v.minValue(1)),
  turnStartedAt: timestampSchema,
  pausedAt: v.nullable(timestampSchema),
  /** Paused time within the current turn. Negative if the device clock moved back in a pause. */
  pausedTotalMs: integerSchema,
  finishedAt: v.nullable(timestampSchema),
  dayNight: dayNightSchema,
});

export const seatSchema = v.object({
  id: idSchema,
  index: seatIndexSchema,
  name: labelSchema,
  color: v.picklist(SEAT_COLORS),
  rotation: v.picklist(ROTATIONS),
  team: v.nullable(v.picklist([0, 1])),
  life: createRangeSchema(LIFE_RANGE),
  poison: createRangeSchema(POISON_RANGE),
  hasConceded: v.boolean(),
  cannotLose: v.boolean(),
  knockedOut: v.boolean(),
  knockoutReason: v.nullable(v.picklist(['life', 'poison', 'commander', 'manual'])),
  /** Total of the seat's completed turns. */
  turnTimeMs: countSchema,
});

const commanderDamageSchema = v.object({
  targetSeatId: idSchema,
  sourceSeatId: idSchema,
  amount: createRangeSchema(COMMANDER_DAMAGE_RANGE),
});

const counterSchema = v.object({
  id: idSchema,
  seatId: idSchema,
  emoji: emojiSchema,
  label: labelSchema,
  value: createRangeSchema(COUNTER_RANGE),
});

const designationSchema = v.object({
  kind: v.picklist(DESIGNATION_KINDS),
  holderSeatId: v.nullable(idSchema),
  /** 0 unless the designation is the Ring and has a holder. */
  ringLevel: createRangeSchema({ min: 0, max: RING_LEVEL_RANGE.max }),
});

/** Shape of a game without its history. `findSnapshotViolation` checks the cross-references. */
export const snapshotSchema = v.object({
  game: gameSchema,
  seats: v.array(seatSchema),
  /** Holds only amounts above zero. */
  commanderDamage: v.array(commanderDamageSchema),
  counters: v.array(counterSchema),
  designations: v.array(designationSchema),
});

function createEventSchema<const Kind extends string, const Entries extends v.ObjectEntries>(
  kind: Kind,
  entries: Entries,
) {
  return v.object({ kind: v.literal(kind), groupId: countSchema, ...entries });
}

const seatChangeEntries = { seatIndex: seatIndexSchema, delta: integerSchema };

/** Each event holds what is required to revert it. Events of one action share a `groupId`. */
const eventSchema = v.variant('kind', [
  createEventSchema('life', {
    ...seatChangeEntries,
    resultLife: integerSchema,
    cause: v.picklist(['manual', 'combat', 'commander', 'boardWipe', 'eachOpponent']),
    sourceSeatIndex: v.optional(seatIndexSchema),
    createdAt: timestampSchema,
  }),
  createEventSchema('poison', {
    ...seatChangeEntries,
    resultPoison: integerSchema,
    createdAt: timestampSchema,
  }),
  createEventSchema('commanderDamage', { ...seatChangeEntries, sourceSeatIndex: seatIndexSchema }),
  createEventSchema('counterAdd', { counterId: idSchema }),
  createEventSchema('counterValue', { counterId: idSchema, delta: integerSchema }),
  createEventSchema('counterEdit', { counterId: idSchema, emoji: emojiSchema, label: labelSchema }),
  createEventSchema('counterDelete', { counter: counterSchema, counterIndex: countSchema }),
  createEventSchema('designation', { previous: designationSchema }),
  createEventSchema('dayNight', { previous: dayNightSchema }),
  createEventSchema('seatFlag', {
    seatIndex: seatIndexSchema,
    flag: v.picklist(['hasConceded', 'cannotLose']),
  }),
]);

/** A passed turn: its seat, its number and the timer reading at the pass. */
const turnEventSchema = v.object({
  fromSeatIndex: seatIndexSchema,
  turnNumber: countSchema,
  elapsedMs: countSchema,
});

export const gameStateSchema = v.object({
  ...snapshotSchema.entries,
  /** Oldest first. Undo removes events, so none is marked as undone. */
  events: v.array(eventSchema),
  nextGroupId: countSchema,
  turnEvents: v.array(turnEventSchema),
  /** The seat of this device in One Player Mode. It is never transferred. */
  ownSeatIndex: v.nullable(seatIndexSchema),
});

export type Game = v.InferOutput<typeof gameSchema>;
export type Seat = v.InferOutput<typeof seatSchema>;
export type CustomCounter = v.InferOutput<typeof counterSchema>;
export type Designation = v.InferOutput<typeof designationSchema>;
export type GameSnapshot = v.InferOutput<typeof snapshotSchema>;
export type GameEvent = v.InferOutput<typeof eventSchema>;
export type GameState = v.InferOutput<typeof gameStateSchema>;

export type GameMode = Game['mode'];
export type DayNight = Game['dayNight'];
export type DesignationKind = Designation['kind'];
export type KnockoutReason = NonNullable<Seat['knockoutReason']>;
export type LifeEvent = Extract<GameEvent, { kind: 'life' }>;
export type LifeCause = LifeEvent['cause'];
export type SeatFlag = Extract<GameEvent, { kind: 'seatFlag' }>['flag'];
