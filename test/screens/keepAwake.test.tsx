import {
  launchGame,
  pressButton,
  selectMenuItem,
  selectWheelSector,
  tapTarget,
} from '../support/appDriver';
import { createTestGame } from '../support/games';

type Step = () => Promise<void>;

const pauseOrResume: Step = () => selectWheelSector('pause');
const finishGame: Step = () => tapTarget('seat-0-decrement');
const openSettings: Step = () => selectMenuItem('menu-settings');
const goHome: Step = () => selectMenuItem('menu-home');
const openReset: Step = () => selectWheelSector('reset');

function createPressStep(testID: string): Step {
  return () => pressButton(testID);
}

const goBack = createPressStep('back');

test.each<[string, boolean, Step[]]>([
  ['opening a game', true, []],
  ['a pause', false, [pauseOrResume]],
  ['a resume', true, [pauseOrResume, pauseOrResume]],
  ['a reset', true, [pauseOrResume, openReset, createPressStep('dialog-confirm'), goBack]],
  ['the game ends', false, [finishGame]],
  ['undoing the end', true, [finishGame, createPressStep('winner-undo')]],
  ['a rematch', true, [finishGame, createPressStep('winner-rematch'), goBack]],
  ['opening Settings', false, [openSettings]],
  ['returning from Settings', true, [openSettings, goBack]],
  ['going Home', false, [goHome]],
  ['resuming from Home', true, [goHome, createPressStep('resume-game')]],
  ['turning the setting off', false, [openSettings, createPressStep('keep-awake'), goBack]],
])('after %s, keep-awake is %s', async (_condition, isExpected, steps) => {
  const { setKeepAwake } = await launchGame(createTestGame({ seatCount: 2, startingLife: 1 }));

  for (const runStep of steps) await runStep();

  expect(setKeepAwake).toHaveBeenLastCalledWith(isExpected);
});
