import type { LifeEvent } from './schema';

/** What a seat's toast shows. */
export interface LifeRun {
  /** An `undo` run totals reverted changes that were made before the toast appeared. */
  kind: 'change' | 'undo';
  netDelta: number;
  /** Delta of the latest step, which sets the direction of the toast's roll. */
  latestDelta: number;
  /** Number of changes in the run that undo can roll back. */
  changeCount: number;
}

export function addChangeToRun(run: LifeRun | undefined, { delta }: LifeEvent): LifeRun {
  const { netDelta, changeCount } = run?.kind === 'change' ? run : { netDelta: 0, changeCount: 0 };
  return {
    kind: 'change',
    netDelta: netDelta + delta,
    latestDelta: delta,
    changeCount: changeCount + 1,
  };
}

/** Undo is last in, first out, so the reverted event is the run's latest change if it has one. */
export function addUndoToRun(run: LifeRun | undefined, { delta }: LifeEvent): LifeRun {
  if (run && run.changeCount > 0) {
    const changeCount = run.changeCount - 1;
    return { kind: 'change', netDelta: run.netDelta - delta, latestDelta: -delta, changeCount };
  }
  const netDelta = (run?.netDelta ?? 0) - delta;
  return { kind: 'undo', netDelta, latestDelta: -delta, changeCount: 0 };
}
