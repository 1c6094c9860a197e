import type { Placement, Rectangle } from '@/game/layouts';

import { PANEL_GAP, reserveControlsStrip, type ControlsPlacement } from '../table/tableGeometry';

export const OPPONENT_ROW_HEIGHT = 58;
/** The list scrolls beyond this fraction of the height. */
const MAX_LIST_FRACTION = 0.53;

export interface SoloGeometry {
  panel: Placement;
  list: Rectangle;
  controls: ControlsPlacement;
}

export function getSoloGeometry(opponentCount: number, area: Rectangle): SoloGeometry {
  const { controls, remainingArea } = reserveControlsStrip(area, false);
  const listHeight = Math.min(
    opponentCount * (OPPONENT_ROW_HEIGHT + PANEL_GAP),
    remainingArea.height * MAX_LIST_FRACTION,
  );
  const column = { x: area.x + PANEL_GAP, width: area.width - 2 * PANEL_GAP };
  const panelHeight = remainingArea.height - listHeight - 2 * PANEL_GAP;
  return {
    panel: { ...column, y: area.y + PANEL_GAP, height: panelHeight, rotation: 0 },
    list: { ...column, y: area.y + panelHeight + 2 * PANEL_GAP, height: listHeight },
    controls,
  };
}
