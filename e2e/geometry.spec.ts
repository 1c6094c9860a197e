import { expect, test, type Page } from '@playwright/test';

import { areOverlapping } from '@/components/panel/panelLayout';
import { getCenter } from '@/components/table/tableGeometry';
import { getSeatings, type Rectangle } from '@/game/layouts';

import { createLifeAction, createTestGame, playGame } from '../test/support/games';
import { launchGame } from './support/app';
import { getBox } from './support/touch';

const VIEWPORTS = [
  { width: 360, height: 640 },
  { width: 820, height: 1180 },
];
const INSETS = { top: 40, bottom: 20 };
const MAX_EDGE_DISTANCE = 7;

function isInside(inner: Rectangle, outer: Rectangle): boolean {
  return (
    inner.x >= outer.x &&
    inner.y >= outer.y &&
    inner.x + inner.width <= outer.x + outer.width &&
    inner.y + inner.height <= outer.y + outer.height
  );
}

/** Returns the direction of the line from a panel's − half to its + half, in clockwise degrees. */
async function measureRotation(page: Page, seatIndex: number): Promise<number> {
  const minus = getCenter(await getBox(page, `seat-${seatIndex}-decrement`));
  const plus = getCenter(await getBox(page, `seat-${seatIndex}-increment`));
  return (Math.round((Math.atan2(plus.y - minus.y, plus.x - minus.x) * 180) / Math.PI) + 360) % 360;
}

for (const { layout, placements } of [1, 2, 3, 4, 5, 6].flatMap(getSeatings)) {
  const seatCount = placements.length;
  const seatIndexes = [...placements.keys()];

  for (const viewport of VIEWPORTS) {
    test(`${layout} for ${seatCount} has valid geometry at ${viewport.width} pt`, async ({
      page,
    }) => {
      await page.setViewportSize(viewport);
      const session = await page.context().newCDPSession(page);
      await session.send('Emulation.setSafeAreaInsetsOverride', { insets: INSETS });
      const actions = seatIndexes.map((seatIndex) => createLifeAction(seatIndex, 9959));
      await launchGame(page, playGame(actions, { seatCount, layout }), { textSize: 'XL' });

      const height = viewport.height - INSETS.top - INSETS.bottom;
      const safeArea = { x: 0, y: INSETS.top, width: viewport.width, height };
      const panels = await Promise.all(seatIndexes.map((index) => getBox(page, `seat-${index}`)));
      const boxes = [...panels, await getBox(page, 'turn-button')];
      const edgeDistances = [
        Math.min(...boxes.map((box) => box.x)),
        Math.min(...boxes.map((box) => box.y - safeArea.y)),
        Math.min(...boxes.map((box) => safeArea.width - box.x - box.width)),
        Math.min(...boxes.map((box) => safeArea.y + height - box.y - box.height)),
      ];
      expect(Math.max(...edgeDistances)).toBeLessThan(MAX_EDGE_DISTANCE);

      for (const [seatIndex, panel] of panels.entries()) {
        expect(isInside(panel, safeArea)).toBe(true);
        expect(panels.filter((other) => areOverlapping(panel, other))).toEqual([panel]);
        expect(isInside(await getBox(page, `seat-${seatIndex}-life`), panel)).toBe(true);
        expect(await measureRotation(page, seatIndex)).toBe(placements[seatIndex]?.rotation);
      }
    });
  }

  test(`${layout} for ${seatCount} orders its seats clockwise`, async ({ page }) => {
    await launchGame(page, createTestGame({ seatCount, layout }));
    // Right of the seam, so that a single column of seats also lies around it.
    const tableCenter = { x: 200, y: 422 };

    const angles = await Promise.all(
      seatIndexes.map(async (seatIndex) => {
        const { x, y } = getCenter(await getBox(page, `seat-${seatIndex}`));
        return Math.atan2(y - tableCenter.y, x - tableCenter.x);
      }),
    );

    // Clockwise angles increase from seat to seat, except once where they wrap around.
    const wrapCount = angles.filter((angle, index) => angle <= (angles.at(index - 1) ?? 0)).length;
    expect(wrapCount).toBe(1);
  });
}

for (const seatIndex of [0, 1]) {
  test(`the Damage tab of seat ${seatIndex} fits six players at 390x844`, async ({ page }) => {
    await launchGame(page, createTestGame({ seatCount: 6, layout: 'around' }));

    await page.getByTestId(`seat-${seatIndex}-name`).tap();

    const overflow = await page
      .getByTestId('manager-content')
      .evaluate((content) => content.scrollHeight - content.clientHeight);
    expect(overflow).toBe(0);
  });
}
