import { screen } from '@testing-library/react-native';
import type { ReactTestInstance } from 'react-test-renderer';

import { HINT_DURATION_MS } from '@/components/table/TableNotices';

import { advanceTime, launchGame, tapTarget } from '../support/appDriver';
import { createLifeAction, createTestGame, playGame } from '../support/games';

function listHostElements(): ReactTestInstance[] {
  return screen.UNSAFE_root.findAll((element) => typeof element.type === 'string');
}

/** The element's test ID, or that of its nearest ancestor with one. */
function getOwnerTestID(element: ReactTestInstance | null): string {
  return element ? (element.props.testID ?? getOwnerTestID(element.parent)) : 'root';
}

/** Returns the owners of the host elements that `action` rendered again, which have new props. */
async function listRenderedOwners(action: () => Promise<void>): Promise<string[]> {
  const previousProps = new Set(listHostElements().map((element) => element.props));
  await action();
  const renderedElements = listHostElements().filter(
    (element) => !previousProps.has(element.props),
  );
  return [...new Set(renderedElements.map(getOwnerTestID))].sort();
}

async function launchSettledGame(state = createTestGame({ seatCount: 6 })) {
  await launchGame(state);
  for (let hintIndex = 0; hintIndex < 3; hintIndex += 1) await advanceTime(HINT_DURATION_MS);
}

async function tapAndSave() {
  await tapTarget('seat-2-increment');
  await advanceTime(100);
}

const SEAT_2_OWNERS = ['seat-2-life', 'seat-2-life-control', 'seat-2-toast', 'seat-2-toast-slot'];

test("the first tap renders only that seat's numeral and toast, and the Undo button", async () => {
  await launchSettledGame();

  expect(await listRenderedOwners(tapAndSave)).toEqual([...SEAT_2_OWNERS, 'undo']);
});

test("a later tap renders only that seat's numeral and toast", async () => {
  await launchSettledGame(playGame([createLifeAction(0, 1)], { seatCount: 6 }));

  expect(await listRenderedOwners(tapAndSave)).toEqual(SEAT_2_OWNERS);
});

test('a second on the clock renders only the timer text', async () => {
  await launchSettledGame();

  expect(await listRenderedOwners(() => advanceTime(1000))).toEqual(['seat-0-timer']);
});
