import { screen } from '@testing-library/react-native';

import type { GameState } from '@/game/schema';
import { loadAppStores } from '@/stores/appStores';

import { advanceTime, launchGame, pressButton, selectWheelSector } from '../support/appDriver';
import { FakeScanner } from '../support/FakeScanner';
import {
  applyActions,
  createDamageAction,
  createLifeAction,
  createTestGame,
  playGame,
} from '../support/games';
import { launchReceiver, readSavedGame, readShownFrames, scanFrames } from '../support/shareDriver';
import { createTestServices } from '../support/testServices';
import { createFrames } from '../support/transfers';

const HOUR_MS = 3_600_000;
const SEAT_QUESTION = 'Which seat is yours?';

/** Opens Show from the Table, reads the codes and closes the sender's app. */
async function readSenderFrames(): Promise<string[]> {
  await selectWheelSector('show');
  const frames = await readShownFrames();
  screen.unmount();
  return frames;
}

async function acceptFrames(frames: string[]) {
  await scanFrames(frames);
  await pressButton('dialog-confirm');
}

/** Launches `currentGame` and receives `state` by way of the wheel. */
async function receiveAtTable(currentGame: GameState, state: GameState) {
  const services = await launchGame(
    currentGame,
    createTestServices({ scanner: new FakeScanner() }),
  );
  await selectWheelSector('receive');
  await acceptFrames(createFrames(state));
  return services;
}

test('acceptance 11: device B shows the seats and totals of device A', async () => {
  const state = playGame([
    { type: 'renameSeat', seatIndex: 1, name: '山田 🐉' },
    createLifeAction(1, 10),
    createDamageAction(0, 2, 7),
    { type: 'changePoison', seatIndex: 2, delta: 4 },
    { type: 'addCounter', seatIndex: 3, emoji: '⚡', label: 'Energy' },
    { type: 'toggleDesignation', seatIndex: 1, kind: 'monarch' },
  ]);
  const { seats, commanderDamage, counters, designations } = state;
  await launchGame(state);
  const frames = await readSenderFrames();
  const services = await launchReceiver();

  await acceptFrames(frames);

  for (const { index, life } of seats) {
    expect(screen.getByTestId(`seat-${index}-life`)).toHaveTextContent(String(life));
  }
  expect(await readSavedGame(services)).toMatchObject({
    seats,
    commanderDamage,
    counters,
    designations,
    events: [],
  });
});

test('the timer continues from the sender’s reading on a clock that is hours behind', async () => {
  await launchGame(createTestGame());
  await advanceTime(45_000);
  const frames = await readSenderFrames();
  await launchReceiver({ clockOffsetMs: -5 * HOUR_MS });

  await acceptFrames(frames);
  await advanceTime(5_000);

  expect(screen.getByTestId('seat-0-timer')).toHaveTextContent('0:50');
});

test.each(['active', 'paused'] as const)('a received %s game keeps its status', async (status) => {
  const state = playGame(status === 'paused' ? [{ type: 'pause' }] : []);

  const services = await receiveAtTable(createTestGame({ id: 'current' }), state);

  expect((await readSavedGame(services))?.game).toMatchObject({ id: state.game.id, status });
});

test('a different current game stays under Recent games', async () => {
  const services = await receiveAtTable(
    createTestGame({ id: 'current' }),
    createTestGame({ id: 'received', seatCount: 2 }),
  );
  await advanceTime(100);

  const { summaries } = (await loadAppStores(services)).libraryStore.getState();

  expect(summaries.map(({ id }) => id)).toEqual(['received', 'current']);
});

test('a copy of the current game replaces it and clears its history', async () => {
  const currentGame = playGame([createLifeAction(0, -1)]);

  const services = await receiveAtTable(
    currentGame,
    applyActions(currentGame, [createLifeAction(0, -9)]),
  );

  expect(screen.getByTestId('seat-0-life')).toHaveTextContent('30');
  expect((await readSavedGame(services))?.events).toEqual([]);
});

describe('a One Player game', () => {
  const frames = createFrames(createTestGame({ ownSeatIndex: 1 }));

  test('takes the seat that the receiver selects', async () => {
    const services = await launchReceiver();
    await acceptFrames(frames);
    expect(screen.getByText(SEAT_QUESTION)).toBeOnTheScreen();

    await pressButton('own-seat-2');
    await pressButton('dialog-confirm');

    expect(await readSavedGame(services)).toMatchObject({
      game: { mode: 'solo' },
      ownSeatIndex: 2,
    });
  });

  test('is not saved if the seat question is cancelled', async () => {
    const services = await launchReceiver();
    await acceptFrames(frames);

    await pressButton('dialog-cancel');

    expect(await readSavedGame(services)).toBeNull();
  });

  test.each([
    ['the current game', []],
    ['a recent game', [createTestGame({ id: 'newer' })]],
  ])('keeps the seat that the device has in it as %s', async (_description, newerGames) => {
    const games = [createTestGame({ ownSeatIndex: 3 }), ...newerGames];
    const services = await launchReceiver({ games });

    await acceptFrames(frames);

    expect(screen.queryByText(SEAT_QUESTION)).toBeNull();
    expect(await readSavedGame(services)).toMatchObject({ game: { id: 'game1' }, ownSeatIndex: 3 });
  });

  test('asks for the seat if the device has one only in another game', async () => {
    await launchReceiver({ games: [createTestGame({ id: 'other', ownSeatIndex: 3 })] });

    await acceptFrames(frames);

    expect(screen.getByText(SEAT_QUESTION)).toBeOnTheScreen();
  });
});
