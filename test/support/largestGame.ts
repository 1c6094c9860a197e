import type { GameAction } from '@/game/actions';
import { resizePlayers } from '@/game/createGame';
import {
  COMMANDER_DAMAGE_RANGE,
  COUNTER_RANGE,
  LIFE_RANGE,
  MAX_COUNTERS_PER_SEAT,
  MAX_LABEL_LENGTH,
  POISON_RANGE,
  SEAT_COUNT_RANGE,
  type Range,
} from '@/game/limits';
import { DESIGNATION_KINDS, type GameState } from '@/game/schema';

import { applyActions, createDamageAction, createLifeAction, playGame } from './games';
import { getSeededRandomValue } from './inertServices';

/** Code point ranges for labels. */
export const ALPHABETS = {
  ascii: { min: 0x21, max: 0x7e },
  cyrillic: { min: 0x410, max: 0x44f },
  kana: { min: 0x3041, max: 0x3096 },
  emoji: { min: 0x1f400, max: 0x1f4fc },
  hangul: { min: 0xac00, max: 0xd7a3 },
  han: { min: 0x4e00, max: 0x9fff },
} satisfies Record<string, Range>;

const SKIN_TONES: Range = { min: 0x1f3fb, max: 0x1f3ff };
const ADULTS: Range = { min: 0x1f468, max: 0x1f469 };
const MAX_TURN_MS = 3_600_000;

function pickInteger({ min, max }: Range): number {
  return min + Math.floor(getSeededRandomValue() * (max - min + 1));
}

function pickCharacter(alphabet: Range): string {
  return String.fromCodePoint(pickInteger(alphabet));
}

function createLabel(alphabet: Range): string {
  let label = '';
  while (label.length < MAX_LABEL_LENGTH) label += pickCharacter(alphabet);
  return label;
}

/** A kiss with two skin tones, which is the longest standard emoji sequence. */
function createLongEmoji(): string {
  const createPerson = () => pickCharacter(ADULTS) + pickCharacter(SKIN_TONES);
  return [createPerson(), '\u2764\ufe0f', '\u{1f48b}', createPerson()].join('\u200d');
}

function createSeatActions(seatIndex: number, seatIndexes: number[], alphabet: Range) {
  const counterActions = Array.from({ length: MAX_COUNTERS_PER_SEAT }, (_, round): GameAction[] => [
    { type: 'addCounter', seatIndex, emoji: createLongEmoji(), label: createLabel(alphabet) },
    {
      type: 'changeCounter',
      counterId: `c${seatIndex * MAX_COUNTERS_PER_SEAT + round}`,
      delta: pickInteger(COUNTER_RANGE),
    },
  ]);
  const actions: GameAction[] = [
    { type: 'toggleSeatFlag', seatIndex, flag: 'cannotLose' },
    { type: 'changePoison', seatIndex, delta: pickInteger(POISON_RANGE) },
    ...seatIndexes.map((sourceSeatIndex) =>
      createDamageAction(
        seatIndex,
        sourceSeatIndex,
        pickInteger({ ...COMMANDER_DAMAGE_RANGE, min: 1 }),
      ),
    ),
    createLifeAction(seatIndex, pickInteger({ min: 0, max: LIFE_RANGE.max })),
  ];
  return actions.concat(...counterActions);
}

/**
 * Six seats, 48 counters and all 30 commander damage totals. Every label has the maximum length
 * and, like every number, is uniformly random, so each call returns another poorly compressible game.
 */
export function createLargestGame(alphabet: Range): GameState {
  const players = resizePlayers([], SEAT_COUNT_RANGE.max).map((player) => ({
    ...player,
    name: createLabel(alphabet),
  }));
  const seatIndexes = players.map((_, seatIndex) => seatIndex);
  const actions: GameAction[] = [
    ...seatIndexes.flatMap((seatIndex) => createSeatActions(seatIndex, seatIndexes, alphabet)),
    ...DESIGNATION_KINDS.map((kind, seatIndex): GameAction => ({
      type: 'toggleDesignation',
      seatIndex,
      kind,
    })),
  ];
  return seatIndexes.reduce(
    (state, turnIndex) =>
      applyActions(
        state,
        [{ type: 'passTurn' }],
        turnIndex * MAX_TURN_MS + pickInteger({ min: 0, max: MAX_TURN_MS }),
      ),
    playGame(actions, { players, id: 'zk3v9q1x' }),
  );
}
