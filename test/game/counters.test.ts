import type { GameAction } from '@/game/actions';
import { findLastEmoji } from '@/game/emoji';

import { applyActions, playGame } from '../support/games';

function createAddAction(label: string): GameAction {
  return { type: 'addCounter', seatIndex: 0, emoji: '⚡', label };
}

test('a ninth counter is refused', () => {
  expect(playGame([...'abcdefghi'].map(createAddAction)).counters).toHaveLength(8);
});

test('a blank label is refused', () => {
  expect(playGame([createAddAction('  ')]).counters).toEqual([]);
});

test.each([
  [2000, 999],
  [-2000, -999],
])('a counter change of %i stops at %i', (delta, expectedValue) => {
  const state = playGame([createAddAction('a'), { type: 'changeCounter', counterId: 'c0', delta }]);

  expect(state.counters[0]?.value).toBe(expectedValue);
});

test('undo restores a deleted counter with its value and index', () => {
  const state = playGame([
    ...[...'abc'].map(createAddAction),
    { type: 'changeCounter', counterId: 'c1', delta: 5 },
  ]);

  const restoredState = applyActions(state, [
    { type: 'deleteCounter', counterId: 'c1' },
    { type: 'undo' },
  ]);

  expect(restoredState.counters).toEqual(state.counters);
});

test.each(['🇯🇵', '👨‍👩‍👧‍👦', '👍🏽', '1️⃣', '☢️', '🏴󠁧󠁢󠁳󠁣󠁴󠁿', '👩🏻‍❤️‍💋‍👨🏿'])('the emoji %s stays whole', (emoji) => {
  expect(findLastEmoji(`⚡ ${emoji} x`)).toBe(emoji);
});

test('text without an emoji gives null', () => {
  expect(findLastEmoji('abc 1 #')).toBeNull();
});
