import { fireEvent, screen } from '@testing-library/react-native';

import { INPUT_GUARD_MS } from '@/components/table/WinnerBanner';

import {
  advanceTime,
  findElement,
  holdTarget,
  launchGame,
  pressButton,
  restartApp,
  selectMenuItem,
  selectWheelSector,
  tapTarget,
} from '../support/appDriver';
import { createLifeAction, createTestGame, playGame } from '../support/games';
import { createTestServices } from '../support/testServices';

/** Launches a new game on a clock that only `skipTime` moves. */
async function launchWithClock() {
  let now = Date.now();
  const services = await launchGame(createTestGame(), createTestServices({ getTime: () => now }));
  async function skipTime(seconds: number) {
    now += seconds * 1000;
    await advanceTime(250);
  }
  return { services, skipTime };
}

test('acceptance 6: passing the turn skips a knocked-out seat', async () => {
  await launchGame(playGame([createLifeAction(1, -40)]));

  await tapTarget('turn-button');

  expect(findElement('seat-2-timer')).not.toBeNull();
});

test('acceptance 7: 30 s, a pause of 60 s and 10 s read 0:40', async () => {
  const { skipTime } = await launchWithClock();

  await skipTime(30);
  await selectWheelSector('pause');
  await skipTime(60);
  await selectWheelSector('pause');
  await skipTime(10);

  expect(findElement('seat-0-timer')).toHaveTextContent('0:40');
});

test('acceptance 8: undoing a turn passed at 45 s restores the seat at 0:45', async () => {
  const { skipTime } = await launchWithClock();
  await skipTime(45);
  await tapTarget('turn-button');
  await skipTime(20);

  await selectWheelSector('undo-turn');

  expect(findElement('seat-0-timer')).toHaveTextContent('0:45');
});

test('the timer includes the time across a restart', async () => {
  const { services, skipTime } = await launchWithClock();
  await restartApp(services);
  await skipTime(3700);

  await pressButton('resume-game');

  expect(findElement('seat-0-timer')).toHaveTextContent('1:01:40');
});

test('time spent on Home does not count', async () => {
  const { skipTime } = await launchWithClock();
  await skipTime(10);
  await selectMenuItem('menu-home');
  await skipTime(600);

  await pressButton('resume-game');
  await skipTime(5);

  expect(findElement('seat-0-timer')).toHaveTextContent('0:15');
});

test('a paused table offers Resume', async () => {
  await launchGame(createTestGame());
  await selectWheelSector('pause');
  expect(screen.getByText('Paused')).toBeVisible();

  await tapTarget('resume');

  expect(screen.queryByText('Paused')).toBeNull();
});

describe('wheel', () => {
  test('holding the turn button opens it and passes no turn', async () => {
    await launchGame(createTestGame());

    await holdTarget('turn-button');

    expect(findElement('wheel')).not.toBeNull();
    expect(findElement('turn-button')).toHaveTextContent(/Turn 1/);
  });

  test('the table menu opens it', async () => {
    await launchGame(createTestGame());

    await selectMenuItem('menu-wheel');

    expect(findElement('wheel')).not.toBeNull();
  });

  test('"Undo turn" is disabled on the first turn', async () => {
    await launchGame(createTestGame());

    await holdTarget('turn-button');

    expect(findElement('wheel-undo-turn')).toBeDisabled();
  });

  test('a cancelled reset changes nothing', async () => {
    await launchGame(playGame([createLifeAction(0, -7)]));
    await selectWheelSector('reset');

    await pressButton('dialog-cancel');

    expect(findElement('seat-0-life')).toHaveTextContent('33');
  });

  test('a confirmed reset restores life and offers the roll', async () => {
    await launchGame(playGame([createLifeAction(0, -7)]));
    await selectWheelSector('reset');

    await pressButton('dialog-confirm');

    expect(findElement('seat-0-life')).toHaveTextContent('40');
    expect(screen.getByText('Who goes first?')).toBeVisible();
  });
});

describe('game end', () => {
  async function finishGame() {
    await launchGame(createTestGame({ seatCount: 2, startingLife: 1 }));
    await tapTarget('seat-0-decrement');
  }

  test('the banner names the winner', async () => {
    await finishGame();

    expect(findElement('winner-banner')).toHaveTextContent(/Player 2 wins/);
  });

  test('no live seat is a draw', async () => {
    await launchGame(
      playGame([createLifeAction(0, -40), createLifeAction(1, -40)], { seatCount: 2 }),
    );

    expect(findElement('winner-banner')).toHaveTextContent(/draw/);
  });

  test('each further tap extends the input guard', async () => {
    await finishGame();
    await advanceTime(INPUT_GUARD_MS - 100);

    fireEvent(screen.getByTestId('winner-guard'), 'responderStart');
    await advanceTime(INPUT_GUARD_MS - 100);

    expect(findElement('winner-guard')).not.toBeNull();
  });

  test('Undo reopens the game', async () => {
    await finishGame();

    await pressButton('winner-undo');

    expect(findElement('winner-banner')).toBeNull();
  });

  test('a dismissed banner can be shown again', async () => {
    await finishGame();
    await pressButton('winner-dismiss');
    expect(findElement('winner-banner')).toBeNull();

    await tapTarget('show-result');

    expect(findElement('winner-banner')).not.toBeNull();
  });

  test('Rematch starts a second game after the roll', async () => {
    await finishGame();

    await pressButton('winner-rematch');
    await advanceTime(2000);
    await pressButton('roll-use');

    expect(findElement('seat-0-life')).toHaveTextContent('1');
    await selectMenuItem('menu-home');
    expect(screen.getAllByTestId('recent-game')).toHaveLength(2);
  });
});
