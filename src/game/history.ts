import { RUN_TIMEOUT_MS } from './limits';
import type { GameEvent, LifeCause } from './schema';

export type HistoryCause = LifeCause | 'poison';

export interface HistoryRow {
  /** Group ID of the row's first event; unique within one seat's history. */
  id: number;
  cause: HistoryCause;
  sourceSeatIndex: number | undefined;
  delta: number;
  /** Life after the row, or the poison count if `cause` is `poison`. */
  result: number;
  /** Time of the row's last event. */
  createdAt: number;
}

function createRow(event: GameEvent, seatIndex: number): HistoryRow | null {
  if ((event.kind !== 'life' && event.kind !== 'poison') || event.seatIndex !== seatIndex) {
    return null;
  }
  const isLife = event.kind === 'life';
  return {
    id: event.groupId,
    cause: isLife ? event.cause : 'poison',
    sourceSeatIndex: isLife ? event.sourceSeatIndex : undefined,
    delta: event.delta,
    result: isLife ? event.resultLife : event.resultPoison,
    createdAt: event.createdAt,
  };
}

function canMergeRows(earlierRow: HistoryRow, laterRow: HistoryRow): boolean {
  return (
    earlierRow.cause === laterRow.cause &&
    earlierRow.sourceSeatIndex === laterRow.sourceSeatIndex &&
    earlierRow.delta > 0 === laterRow.delta > 0 &&
    Math.abs(laterRow.createdAt - earlierRow.createdAt) < RUN_TIMEOUT_MS
  );
}

/** Returns the seat's rows, newest first. One run with one cause, source and sign is one row. */
export function getHistoryRows(events: GameEvent[], seatIndex: number): HistoryRow[] {
  const rows: HistoryRow[] = [];
  for (const event of events) {
    const row = createRow(event, seatIndex);
    if (!row) continue;
    const previousRow = rows[rows.length - 1];
    if (previousRow && canMergeRows(previousRow, row)) {
      previousRow.delta += row.delta;
      previousRow.result = row.result;
      previousRow.createdAt = row.createdAt;
    } else {
      rows.push(row);
    }
  }
  return rows.reverse();
}

/** Returns life before the oldest of `rows` and after each one, oldest first. */
export function getLifeSeries(rows: HistoryRow[], currentLife: number): number[] {
  const earlierTotals = rows
    .filter((row) => row.cause !== 'poison')
    .map((row) => row.result - row.delta);
  return earlierTotals.reverse().concat(currentLife);
}
