import type { GameAction } from '@/game/actions';
import { getSeat } from '@/game/seats';

import { createDamageAction, createLifeAction, playGame } from '../support/games';

const CONCEDE: GameAction = { type: 'toggleSeatFlag', seatIndex: 0, flag: 'hasConceded' };
const CANNOT_LOSE: GameAction = { type: 'toggleSeatFlag', seatIndex: 0, flag: 'cannotLose' };

function createPoisonAction(delta: number): GameAction {
  return { type: 'changePoison', seatIndex: 0, delta };
}

test.each<[string, string | null, GameAction[]]>([
  ['life 1', null, [createLifeAction(0, -39)]],
  ['life 0', 'life', [createLifeAction(0, -40)]],
  ['life 0, then +1', null, [createLifeAction(0, -40), createLifeAction(0, 1)]],
  ['poison 9', null, [createPoisonAction(9)]],
  ['poison 10', 'poison', [createPoisonAction(10)]],
  ['damage 20', null, [createDamageAction(0, 1, 20)]],
  ['damage 21', 'commander', [createDamageAction(0, 1, 21)]],
  [
    'damage 20 from each of two seats',
    null,
    [createLifeAction(0, 10), createDamageAction(0, 1, 20), createDamageAction(0, 2, 20)],
  ],
  [
    'life 0 after lethal poison is removed',
    'life',
    [createPoisonAction(10), createLifeAction(0, -40), createPoisonAction(-1)],
  ],
  ['a concession', 'manual', [CONCEDE]],
  ['rejoining', null, [CONCEDE, CONCEDE]],
  ["undo of another seat's action", 'manual', [CONCEDE, createLifeAction(1, 1), { type: 'undo' }]],
  ['life 0 with cannotLose', null, [CANNOT_LOSE, createLifeAction(0, -40)]],
  ['life 0 after cannotLose ends', 'life', [CANNOT_LOSE, createLifeAction(0, -40), CANNOT_LOSE]],
  ['a concession with cannotLose', 'manual', [CANNOT_LOSE, CONCEDE]],
])('%s gives the knockout reason %s', (_condition, expectedReason, actions) => {
  expect(getSeat(playGame(actions), 0).knockoutReason).toBe(expectedReason);
});

test('a game with one live seat of two is finished', () => {
  expect(playGame([CONCEDE], { seatCount: 2 }).game.status).toBe('finished');
});

test('a one-player game stays active at 0 life', () => {
  expect(playGame([createLifeAction(0, -40)], { seatCount: 1 }).game.status).toBe('active');
});

test('a life gain that revives the loser reopens the game', () => {
  const state = playGame([createLifeAction(0, -40), createLifeAction(0, 1)], { seatCount: 2 });

  expect(state.game.status).toBe('active');
});
