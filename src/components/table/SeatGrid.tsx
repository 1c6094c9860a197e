import { memo } from 'react';

import { SeatPanel } from '../panel/SeatPanel';
import type { OpenManager } from '../playerManager/managerTabs';
import { getControlObstacles, type TableGeometry } from './tableGeometry';

interface SeatGridProps {
  geometry: TableGeometry;
  onOpenManager: OpenManager;
}

export const SeatGrid = memo(function SeatGrid({ geometry, onOpenManager }: SeatGridProps) {
  return geometry.panels.map((placement, seatIndex) => (
    <SeatPanel
      key={seatIndex}
      seatIndex={seatIndex}
      placement={placement}
      obstacles={getControlObstacles(geometry.controls, placement)}
      onOpenManager={onOpenManager}
    />
  ));
});
