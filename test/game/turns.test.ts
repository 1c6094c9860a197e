import * as fc from 'fast-check';

import type { GameAction } from '@/game/actions';
import { getGameElapsedMs, getTurnElapsedMs } from '@/game/clock';
import type { GameState } from '@/game/schema';
import { pickLiveSeatIndex } from '@/game/seats';

import { turnActionArbitrary } from '../support/arbitraries';
import {
  applyActions,
  createLifeAction,
  createTestGame,
  playGame,
  START_TIME,
} from '../support/games';

const PASS: GameAction = { type: 'passTurn' };
const UNDO_TURN: GameAction = { type: 'undoTurn' };
const PAUSE: GameAction = { type: 'pause' };
const RESUME: GameAction = { type: 'resume' };

/** Applies each action at its time, in seconds since the start of a two-player game. */
function playTimeline(timeline: [seconds: number, action: GameAction][]): GameState {
  return timeline.reduce(
    (state, [seconds, action]) => applyActions(state, [action], seconds * 1000),
    createTestGame({ seatCount: 2 }),
  );
}

function readTimerSeconds({ game }: GameState, seconds: number): number {
  return getTurnElapsedMs(game, START_TIME + seconds * 1000) / 1000;
}

describe('turn order', () => {
  test('three players take turns clockwise', () => {
    const seatIndexes = [1, 2, 3].map(
      (count) => playGame(Array(count).fill(PASS), { seatCount: 3 }).game.activeSeatIndex,
    );

    expect(seatIndexes).toEqual([1, 2, 0]);
  });

  test('a seat knocked out on its own turn keeps the turn', () => {
    expect(playGame([createLifeAction(0, -40)]).game.activeSeatIndex).toBe(0);
  });

  test('undo turn repeats back to the first turn', () => {
    const { game } = playGame([PASS, PASS, UNDO_TURN, UNDO_TURN, UNDO_TURN]);

    expect(game).toMatchObject({ activeSeatIndex: 0, turnNumber: 1 });
  });

  test('the life undo leaves the turn unchanged', () => {
    const state = playGame([createLifeAction(0, -1), PASS, { type: 'undo' }]);

    expect(state.game.activeSeatIndex).toBe(1);
  });

  test('undo turn leaves life unchanged', () => {
    expect(playGame([PASS, createLifeAction(0, -1), UNDO_TURN]).seats[0]?.life).toBe(39);
  });
});

describe('clock', () => {
  test('undo turn an hour later restores the reading at the pass', () => {
    const state = playTimeline([
      [45, PASS],
      [3645, UNDO_TURN],
    ]);

    expect(readTimerSeconds(state, 3645)).toBe(45);
  });

  test('a turn passed while paused starts counting at the resume', () => {
    const state = playTimeline([
      [10, PAUSE],
      [20, PASS],
      [50, RESUME],
    ]);

    expect(readTimerSeconds(state, 55)).toBe(5);
  });

  test('a turn undone while paused continues at the resume', () => {
    const state = playTimeline([
      [10, PASS],
      [15, PAUSE],
      [20, UNDO_TURN],
      [50, RESUME],
    ]);

    expect(readTimerSeconds(state, 55)).toBe(15);
  });

  test('the timer reads 0 if the device clock moves before the turn', () => {
    expect(readTimerSeconds(createTestGame(), -3600)).toBe(0);
  });

  test('a device clock that moves back during a pause keeps the reading', () => {
    const state = playTimeline([
      [30, PAUSE],
      [-3600, RESUME],
    ]);

    expect(readTimerSeconds(state, -3600)).toBe(30);
  });

  test('the clock stops when the game finishes', () => {
    expect(readTimerSeconds(playTimeline([[30, createLifeAction(1, -40)]]), 90)).toBe(30);
  });

  test('the finished interval counts as paused after an undo', () => {
    const state = playTimeline([
      [30, createLifeAction(1, -40)],
      [90, { type: 'undo' }],
    ]);

    expect(readTimerSeconds(state, 100)).toBe(40);
  });

  test('a game that finished while paused reopens paused', () => {
    const state = playTimeline([
      [10, PAUSE],
      [30, createLifeAction(1, -40)],
      [90, { type: 'undo' }],
    ]);

    expect(state.game.status).toBe('paused');
  });

  test('seat times are never negative and never exceed the unpaused time', () => {
    const steps = fc.array(fc.tuple(fc.nat(100_000), turnActionArbitrary), { size: 'medium' });
    fc.assert(
      fc.property(steps, (timeline) => {
        let state = createTestGame();
        let offsetMs = 0;
        let unpausedMs = 0;
        for (const [delayMs, action] of timeline) {
          offsetMs += delayMs;
          if (state.game.status === 'active') unpausedMs += delayMs;
          state = applyActions(state, [action], offsetMs);
          expect(Math.min(...state.seats.map((seat) => seat.turnTimeMs))).toBeGreaterThanOrEqual(0);
          expect(getGameElapsedMs(state, START_TIME + offsetMs)).toBeLessThanOrEqual(unpausedMs);
        }
      }),
    );
  });
});

test('evenly spaced random values pick each live seat equally often', () => {
  const { seats } = playGame([createLifeAction(1, -40)]);
  const picks = Array.from({ length: 300 }, (_, index) =>
    pickLiveSeatIndex(seats, (index + 0.5) / 300),
  );

  const pickCounts = seats.map((seat) => picks.filter((pick) => pick === seat.index).length);

  expect(pickCounts).toEqual([100, 0, 100, 100]);
});
