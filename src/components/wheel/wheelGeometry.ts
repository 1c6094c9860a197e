import type { Rectangle } from '@/game/layouts';
import { clampToRange } from '@/game/limits';

import type { Point } from '../table/tableGeometry';

/** Clockwise from the top. */
export const WHEEL_SECTORS = ['pause', 'show', 'receive', 'reset', 'undo-turn'] as const;
export type WheelSector = (typeof WHEEL_SECTORS)[number];

export const WHEEL_RADIUS = 170;
export const HUB_RADIUS = 64;

const SECTOR_ANGLE = (2 * Math.PI) / WHEEL_SECTORS.length;
const EDGE_MARGIN = 6;

/** Centers the wheel on the turn button, or as near to it as fits `area`. */
export function getWheelCenter(buttonCenter: Point, area: Rectangle): Point {
  const inset = WHEEL_RADIUS + EDGE_MARGIN;
  return {
    x: clampToRange(buttonCenter.x, { min: area.x + inset, max: area.x + area.width - inset }),
    y: clampToRange(buttonCenter.y, { min: area.y + inset, max: area.y + area.height - inset }),
  };
}

export function findWheelTarget(point: Point, center: Point): WheelSector | 'hub' | 'outside' {
  const x = point.x - center.x;
  const y = point.y - center.y;
  const distance = Math.hypot(x, y);
  if (distance < HUB_RADIUS) return 'hub';
  if (distance > WHEEL_RADIUS) return 'outside';
  const sectorIndex = Math.round(Math.atan2(x, -y) / SECTOR_ANGLE) + WHEEL_SECTORS.length;
  return WHEEL_SECTORS[sectorIndex % WHEEL_SECTORS.length] ?? 'outside';
}

/** Returns a point in the wheel's bounding square. `position` is in sectors from the top. */
export function getWheelPoint(position: number, distance: number): Point {
  return {
    x: WHEEL_RADIUS + distance * Math.sin(position * SECTOR_ANGLE),
    y: WHEEL_RADIUS - distance * Math.cos(position * SECTOR_ANGLE),
  };
}

export function getSectorPath(sectorIndex: number, outerRadius: number): string {
  const formatPoint = (position: number, distance: number) => {
    const { x, y } = getWheelPoint(position, distance);
    return `${x.toFixed(2)} ${y.toFixed(2)}`;
  };
  return [
    `M${formatPoint(sectorIndex - 0.5, outerRadius)}`,
    `A${outerRadius} ${outerRadius} 0 0 1 ${formatPoint(sectorIndex + 0.5, outerRadius)}`,
    `L${formatPoint(sectorIndex + 0.5, HUB_RADIUS)}`,
    `A${HUB_RADIUS} ${HUB_RADIUS} 0 0 0 ${formatPoint(sectorIndex - 0.5, HUB_RADIUS)}Z`,
  ].join('');
}
