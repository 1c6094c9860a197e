import * as v from 'valibot';

import { findStateViolation } from '@/game/invariants';
import { STARTING_LIFE_RANGE } from '@/game/limits';
import { createRangeSchema, gameStateSchema } from '@/game/schema';
import { summarySchema } from '@/game/summary';
import type { Storage } from '@/services/storage';

const FORMAT_VERSION = 1;

/** Exceeds the number of kept games, because a slot with an unreadable record is never reused. */
export const SLOT_COUNT = 32;

export const TEXT_SIZES = ['S', 'M', 'L', 'XL'] as const;

const settingsSchema = v.object({
  textSize: v.picklist(TEXT_SIZES),
  defaultLife: createRangeSchema(STARTING_LIFE_RANGE),
  keepAwake: v.boolean(),
  hasSeenHints: v.boolean(),
});

export type Settings = v.InferOutput<typeof settingsSchema>;

const indexSchema = v.array(
  v.object({
    slotIndex: createRangeSchema({ min: 0, max: SLOT_COUNT - 1 }),
    summary: summarySchema,
  }),
);

const savedGameSchema = v.pipe(
  gameStateSchema,
  v.check((state) => findStateViolation(state) === null, 'The game violates an invariant.'),
);

/** One storage key, holding JSON of the form `{ version, data }`. */
export interface StoredRecord<Data> {
  /** Resolves to null if the record is absent, unreadable or invalid. Never rejects. */
  read(): Promise<Data | null>;
  write(data: Data): Promise<void>;
  isAbsent(): Promise<boolean>;
  remove(): Promise<void>;
}

function createRecord<Data>(
  storage: Storage,
  key: string,
  dataSchema: v.GenericSchema<unknown, Data>,
): StoredRecord<Data> {
  const recordSchema = v.object({ version: v.literal(FORMAT_VERSION), data: dataSchema });
  return {
    async read() {
      try {
        const text = await storage.get(key);
        if (text === null) return null;
        return v.parse(recordSchema, JSON.parse(text), { abortEarly: true }).data;
      } catch (error) {
        console.warn(`Reading storage key "${key}" failed.`, error);
        return null;
      }
    },
    write: (data) => storage.set(key, JSON.stringify({ version: FORMAT_VERSION, data })),
    isAbsent: async () => (await storage.get(key)) === null,
    remove: () => storage.remove(key),
  };
}

export function createSettingsRecord(storage: Storage) {
  return createRecord(storage, 'tallyheart/settings', settingsSchema);
}

export function createIndexRecord(storage: Storage) {
  return createRecord(storage, 'tallyheart/index', indexSchema);
}

export function createGameRecord(storage: Storage, slotIndex: number) {
  return createRecord(storage, `tallyheart/game/${slotIndex}`, savedGameSchema);
}
