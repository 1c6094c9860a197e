import type { Page } from '@playwright/test';

import type { Rectangle } from '@/game/layouts';
import { getCenter, type Point } from '@/components/table/tableGeometry';

const SLIDE_STEP_COUNT = 8;

export async function getBox(page: Page, testId: string): Promise<Rectangle> {
  const box = await page.getByTestId(testId).boundingBox();
  if (!box) throw new Error(`Element "${testId}" is not visible.`);
  return box;
}

/** Sends real touch events for any number of independent fingers. */
export async function createTouchScreen(page: Page) {
  const session = await page.context().newCDPSession(page);
  const fingers = new Map<number, Point>();
  const listFingers = () => [...fingers].map(([id, point]) => ({ id, ...point }));

  async function press(fingerId: number, target: string | Point) {
    fingers.set(
      fingerId,
      typeof target === 'string' ? getCenter(await getBox(page, target)) : target,
    );
    await session.send('Input.dispatchTouchEvent', {
      type: 'touchStart',
      touchPoints: listFingers(),
    });
  }

  async function release(fingerId: number) {
    const touchPoints = listFingers().filter(({ id }) => id === fingerId);
    fingers.delete(fingerId);
    await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints });
  }

  return {
    press,
    release,
    async tap(fingerId: number, target: string | Point) {
      await press(fingerId, target);
      await release(fingerId);
    },
    /** Queues all events at once, which is faster than any player. */
    async tapRepeatedly(testId: string, tapCount: number) {
      const point = getCenter(await getBox(page, testId));
      await Promise.all(
        Array.from({ length: tapCount }, () => [press(0, point), release(0)]).flat(),
      );
    },
    async slide(fingerId: number, offset: Point) {
      const start = fingers.get(fingerId);
      if (!start) throw new Error(`Finger ${fingerId} is not pressed.`);
      for (let step = 1; step <= SLIDE_STEP_COUNT; step += 1) {
        const fraction = step / SLIDE_STEP_COUNT;
        fingers.set(fingerId, {
          x: start.x + offset.x * fraction,
          y: start.y + offset.y * fraction,
        });
        await session.send('Input.dispatchTouchEvent', {
          type: 'touchMove',
          touchPoints: listFingers(),
        });
      }
    },
    async cancel() {
      fingers.clear();
      await session.send('Input.dispatchTouchEvent', { type: 'touchCancel', touchPoints: [] });
    },
  };
}
