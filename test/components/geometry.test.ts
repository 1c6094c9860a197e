import { areOverlapping, getPanelLayout } from '@/components/panel/panelLayout';
import { STATUS_STRIP_HEIGHT } from '@/components/table/StatusStrip';
import {
  getControlObstacles,
  getTableGeometry,
  toPlayerSize,
} from '@/components/table/tableGeometry';
import { findWheelTarget, getWheelCenter, WHEEL_RADIUS } from '@/components/wheel/wheelGeometry';
import { getSeatings } from '@/game/layouts';

const SEATINGS = [1, 2, 3, 4, 5, 6].flatMap(getSeatings);
const SAFE_AREAS = [
  { x: 0, y: 24, width: 360, height: 568 - STATUS_STRIP_HEIGHT },
  { x: 0, y: 24, width: 360, height: 616 },
  { x: 0, y: 47, width: 390, height: 763 },
  { x: 0, y: 24, width: 820, height: 1136 },
];

describe.each(SEATINGS)('$layout with $placements.length seats', (seating) => {
  const layouts = SAFE_AREAS.flatMap((area) => {
    const { panels, controls } = getTableGeometry(seating, area);
    return panels.flatMap((panel) => {
      const frame = toPlayerSize(panel, panel.rotation);
      const obstacles = getControlObstacles(controls, panel);
      return [1, 2, 3, 4].flatMap((characterCount) =>
        [0.9, 1, 1.3, 1.7].map((textScale) => ({
          frame,
          obstacles,
          ...getPanelLayout({ frame, obstacles, characterCount, textScale }),
        })),
      );
    });
  });

  test('the digits are clear of the signs and the controls', () => {
    const failures = layouts.filter(({ digits, minusSign, plusSign, obstacles }) =>
      [minusSign, plusSign, ...obstacles].some((other) => areOverlapping(digits, other)),
    );

    expect(failures).toEqual([]);
  });

  test('the toast is inside the panel, clear of the digits and the controls', () => {
    const failures = layouts.filter(
      ({ frame, toast, digits, obstacles }) =>
        toast.y < 0 ||
        toast.x + toast.width > frame.width ||
        [digits, ...obstacles].some((other) => areOverlapping(toast, other)),
    );

    expect(failures).toEqual([]);
  });
});

test('the numeral is 60% of the height of a wide panel at size M', () => {
  const frame = { width: 378, height: 186 };

  const { fontSize } = getPanelLayout({ frame, obstacles: [], characterCount: 2, textScale: 1 });

  expect(fontSize).toBeCloseTo(0.6 * frame.height);
});

test.each([
  [0, -100, 'pause'],
  [100, -30, 'show'],
  [60, 90, 'receive'],
  [-60, 90, 'reset'],
  [-100, -30, 'undo-turn'],
  [10, 10, 'hub'],
  [0, 200, 'outside'],
])('the wheel target at (%i, %i) is %s', (x, y, expectedTarget) => {
  expect(findWheelTarget({ x, y }, { x: 0, y: 0 })).toBe(expectedTarget);
});

test('the wheel of a button at the edge stays on screen', () => {
  const center = getWheelCenter({ x: 330, y: 300 }, { x: 0, y: 0, width: 360, height: 640 });

  expect(center.x + WHEEL_RADIUS).toBeLessThanOrEqual(360);
});
