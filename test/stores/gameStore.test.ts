import { createGameStore } from '@/stores/gameStore';

import { createTestGame } from '../support/games';
import { createTestServices } from '../support/testServices';

function createFixture(seatCount = 4) {
  jest.useFakeTimers();
  const services = createTestServices();
  const store = createGameStore(services, createTestGame({ seatCount }));
  const { changeLife, dispatch, setPendingCause } = store.getState();
  return {
    services,
    changeLife,
    dispatch,
    setPendingCause,
    undo: () => dispatch({ type: 'undo' }),
    getRun: (seatIndex: number) => store.getState().runs[seatIndex],
    getCauses: () =>
      store
        .getState()
        .currentGame?.events.flatMap((event) => ('cause' in event ? event.cause : [])),
  };
}

describe('runs', () => {
  test.each([
    [[1, 1, -10], -8],
    [[1, -1], 0],
  ])('the changes %j have the net delta %i', (deltas, expectedDelta) => {
    const { changeLife, getRun } = createFixture();

    deltas.forEach((delta) => changeLife(0, delta));

    expect(getRun(0)?.netDelta).toBe(expectedDelta);
  });

  test('a change within 2 s extends the run', () => {
    const { changeLife, getRun } = createFixture();

    changeLife(0, 1);
    jest.advanceTimersByTime(1999);
    changeLife(0, 1);
    jest.advanceTimersByTime(1999);

    expect(getRun(0)?.netDelta).toBe(2);
  });

  test("a run ends 2 s after its own seat's last change", () => {
    const { changeLife, getRun } = createFixture();

    changeLife(0, 1);
    jest.advanceTimersByTime(1000);
    changeLife(1, 1);
    jest.advanceTimersByTime(1000);

    expect([getRun(0)?.netDelta, getRun(1)?.netDelta]).toEqual([undefined, 1]);
  });

  test('undo inside a run rolls the run back', () => {
    const { changeLife, undo, getRun } = createFixture();

    changeLife(0, -1);
    changeLife(0, -10);
    undo();

    expect(getRun(0)).toMatchObject({ kind: 'change', netDelta: -1 });
  });

  test('undo after a run shows the reverted amount on each affected seat', () => {
    const { dispatch, undo, getRun } = createFixture(3);

    dispatch({ type: 'reduceOpponentLife', seatIndex: 0, amount: 3 });
    jest.advanceTimersByTime(2000);
    undo();

    const expectedRun = { kind: 'undo', netDelta: 3 };
    expect([0, 1, 2].map(getRun)).toMatchObject([undefined, expectedRun, expectedRun]);
  });

  test('a change after an undo toast starts a new run', () => {
    const { changeLife, undo, getRun } = createFixture();

    changeLife(0, -10);
    jest.advanceTimersByTime(2000);
    undo();
    changeLife(0, -1);

    expect(getRun(0)).toMatchObject({ kind: 'change', netDelta: -1 });
  });
});

describe('pending cause', () => {
  test('it tags one whole run and then returns to manual', () => {
    const { changeLife, setPendingCause, getCauses } = createFixture();

    setPendingCause(0, 'combat');
    changeLife(0, -1);
    changeLife(0, -1);
    jest.advanceTimersByTime(2000);
    changeLife(0, -1);

    expect(getCauses()).toEqual(['combat', 'combat', 'manual']);
  });

  test("it is not consumed by an opponent's action", () => {
    const { changeLife, dispatch, setPendingCause, getCauses } = createFixture(2);

    setPendingCause(0, 'boardWipe');
    dispatch({ type: 'reduceOpponentLife', seatIndex: 1, amount: 1 });
    jest.advanceTimersByTime(2000);
    changeLife(0, -1);

    expect(getCauses()).toEqual(['eachOpponent', 'boardWipe']);
  });
});

test.each([
  [4, 'warning'],
  [2, 'success'],
])('a knockout among %i seats plays the %s haptic', (seatCount, expectedHaptic) => {
  const { changeLife, services } = createFixture(seatCount);

  changeLife(0, -40);

  expect(services.playHaptic).toHaveBeenCalledWith(expectedHaptic);
});
