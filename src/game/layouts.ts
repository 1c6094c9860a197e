export const LAYOUTS = [
  'sideBySide',
  'across',
  'twoVsTwo',
  'threeVsThree',
  'pinwheel',
  'around',
] as const;
export type Layout = (typeof LAYOUTS)[number];

/** Clockwise degrees: the player sits at the bottom (0), left (90), top (180) or right (270). */
export const ROTATIONS = [0, 90, 180, 270] as const;
export type Rotation = (typeof ROTATIONS)[number];

export interface Rectangle {
  x: number;
  y: number;
  width: number;
  height: number;
}

/** A panel's rectangle and the edge that its player sits at. */
export interface Placement extends Rectangle {
  rotation: Rotation;
}

export type ControlsPosition =
  { kind: 'seam'; y: number; isVertical: boolean } | { kind: 'strip'; isVertical: boolean };

export interface Seating {
  layout: Layout;
  /** One placement per seat index, clockwise, in fractions of the table. */
  placements: Placement[];
  controls: ControlsPosition;
}

interface Edges {
  bottomHeight?: number;
  leftCount?: number;
  topHeight?: number;
  rightCount?: number;
}

/** Builds a seating of full-width end panels with up to two columns between them. */
function createSeating(layout: Layout, edges: Edges): Seating {
  const { bottomHeight = 0, leftCount = 0, topHeight = 0, rightCount = 0 } = edges;
  const columnHeight = 1 - bottomHeight - topHeight;
  const columnWidth = rightCount > 0 ? 0.5 : 1;

  const createEnd = (y: number, height: number, rotation: Rotation): Placement[] =>
    height > 0 ? [{ x: 0, y, width: 1, height, rotation }] : [];
  const createColumn = (x: number, count: number, rotation: Rotation): Placement[] =>
    Array.from({ length: count }, (_, rowIndex) => ({
      x,
      y: topHeight + (rowIndex * columnHeight) / count,
      width: columnWidth,
      height: columnHeight / count,
      rotation,
    }));

  const isVertical = leftCount > 0;
  return {
    layout,
    placements: [
      ...createEnd(1 - bottomHeight, bottomHeight, 0),
      ...createColumn(0, leftCount, 90).reverse(),
      ...createEnd(0, topHeight, 180),
      ...createColumn(0.5, rightCount, 270),
    ],
    controls:
      layout === 'sideBySide'
        ? { kind: 'strip', isVertical }
        : { kind: 'seam', y: topHeight + columnHeight / 2, isVertical },
  };
}

const PINWHEEL: Seating = {
  layout: 'pinwheel',
  placements: [
    { x: 0.42, y: 0.61, width: 0.58, height: 0.39, rotation: 0 },
    { x: 0, y: 0.39, width: 0.42, height: 0.61, rotation: 90 },
    { x: 0, y: 0, width: 0.58, height: 0.39, rotation: 180 },
    { x: 0.58, y: 0, width: 0.42, height: 0.61, rotation: 270 },
  ],
  controls: { kind: 'seam', y: 0.5, isVertical: true },
};

/** The first seating of each seat count is the default for that count. */
const SEATINGS: Seating[] = [
  createSeating('sideBySide', { bottomHeight: 1 }),
  createSeating('across', { bottomHeight: 0.5, topHeight: 0.5 }),
  createSeating('sideBySide', { leftCount: 2 }),
  createSeating('around', { bottomHeight: 0.36, leftCount: 1, rightCount: 1 }),
  createSeating('across', { leftCount: 2, rightCount: 1 }),
  createSeating('sideBySide', { leftCount: 3 }),
  createSeating('twoVsTwo', { leftCount: 2, rightCount: 2 }),
  PINWHEEL,
  createSeating('around', { bottomHeight: 0.26, leftCount: 1, topHeight: 0.26, rightCount: 1 }),
  createSeating('around', { bottomHeight: 0.22, leftCount: 2, rightCount: 2 }),
  createSeating('across', { leftCount: 3, rightCount: 2 }),
  createSeating('threeVsThree', { leftCount: 3, rightCount: 3 }),
  createSeating('around', { bottomHeight: 0.2, leftCount: 2, topHeight: 0.2, rightCount: 2 }),
];

export function getSeatings(seatCount: number): Seating[] {
  return SEATINGS.filter((seating) => seating.placements.length === seatCount);
}

export function findSeating(seatCount: number, layout: Layout): Seating | undefined {
  return getSeatings(seatCount).find((seating) => seating.layout === layout);
}

/** Returns the seating for `layout`, or the default seating if `layout` does not fit the count. */
export function getSeating(seatCount: number, layout?: Layout): Seating {
  const seating = (layout && findSeating(seatCount, layout)) ?? getSeatings(seatCount)[0];
  if (!seating) throw new RangeError(`No seating exists for seatCount ${seatCount}.`);
  return seating;
}

/** Returns the side (0 left, 1 right) in the two team layouts, and null in the others. */
export function getTeam(layout: Layout, rotation: Rotation): 0 | 1 | null {
  if (layout !== 'twoVsTwo' && layout !== 'threeVsThree') return null;
  return rotation === 90 ? 0 : 1;
}
