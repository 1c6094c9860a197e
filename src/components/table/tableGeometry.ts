import type { Placement, Rectangle, Rotation, Seating } from '@/game/layouts';

export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

export const PANEL_GAP = 6;
export const TURN_BUTTON_DIAMETER = 68;
/** The bar that holds Undo, the turn button and the menu. */
export const CONTROLS_BAR = { length: 164, thickness: 48 };

export interface ControlsPlacement {
  center: Point;
  isVertical: boolean;
}

export interface TableGeometry {
  panels: Placement[];
  controls: ControlsPlacement;
}

export function getCenter({ x, y, width, height }: Rectangle): Point {
  return { x: x + width / 2, y: y + height / 2 };
}

export function createCenteredRectangle(center: Point, { width, height }: Size): Rectangle {
  return { x: center.x - width / 2, y: center.y - height / 2, width, height };
}

export function toPositionStyle({ x, y, width, height }: Rectangle) {
  return { position: 'absolute', left: x, top: y, width, height } as const;
}

/** Converts a screen vector to the frame of a player at `rotation`, in which up is negative y. */
export function toPlayerVector({ x, y }: Point, rotation: Rotation): Point {
  switch (rotation) {
    case 0:
      return { x, y };
    case 90:
      return { x: y, y: -x };
    case 180:
      return { x: -x, y: -y };
    case 270:
      return { x: -y, y: x };
  }
}

export function toPlayerSize({ width, height }: Size, rotation: Rotation): Size {
  return rotation % 180 === 0 ? { width, height } : { width: height, height: width };
}

/** Scales the seating into `area`, with `gap` between the panels and around them. */
export function placePanels(seating: Seating, area: Rectangle, gap: number): Placement[] {
  const width = area.width - gap;
  const height = area.height - gap;
  return seating.placements.map((placement) => ({
    x: area.x + gap + placement.x * width,
    y: area.y + gap + placement.y * height,
    width: placement.width * width - gap,
    height: placement.height * height - gap,
    rotation: placement.rotation,
  }));
}

/** Splits `area` into a strip for the controls, on the right or at the bottom, and the rest. */
export function reserveControlsStrip(area: Rectangle, isVertical: boolean) {
  const thickness = TURN_BUTTON_DIAMETER;
  const offset = (thickness + PANEL_GAP) / 2;
  const { x, y } = getCenter(area);
  const controls: ControlsPlacement = {
    center: isVertical
      ? { x: area.x + area.width - offset, y }
      : { x, y: area.y + area.height - offset },
    isVertical,
  };
  const remainingArea = isVertical
    ? { ...area, width: area.width - thickness }
    : { ...area, height: area.height - thickness };
  return { controls, remainingArea };
}

export function getTableGeometry(seating: Seating, area: Rectangle): TableGeometry {
  const { isVertical } = seating.controls;
  if (seating.controls.kind === 'strip') {
    const { controls, remainingArea } = reserveControlsStrip(area, isVertical);
    return { panels: placePanels(seating, remainingArea, PANEL_GAP), controls };
  }
  const y = area.y + PANEL_GAP / 2 + seating.controls.y * (area.height - PANEL_GAP);
  return {
    panels: placePanels(seating, area, PANEL_GAP),
    controls: { center: { x: getCenter(area).x, y }, isVertical },
  };
}

export function getControlsBarSize(isVertical: boolean): Size {
  const { length, thickness } = CONTROLS_BAR;
  return isVertical ? { width: thickness, height: length } : { width: length, height: thickness };
}

/** Returns the areas that the controls cover, in the player's frame of `panel`. */
export function getControlObstacles(controls: ControlsPlacement, panel: Placement): Rectangle[] {
  const panelCenter = getCenter(panel);
  const frame = toPlayerSize(panel, panel.rotation);
  const offset = toPlayerVector(
    { x: controls.center.x - panelCenter.x, y: controls.center.y - panelCenter.y },
    panel.rotation,
  );
  const center = { x: frame.width / 2 + offset.x, y: frame.height / 2 + offset.y };
  const barSize = toPlayerSize(getControlsBarSize(controls.isVertical), panel.rotation);
  const buttonSize = { width: TURN_BUTTON_DIAMETER, height: TURN_BUTTON_DIAMETER };
  return [barSize, buttonSize].map((size) => createCenteredRectangle(center, size));
}
