import { appendEvent } from './eventLog';
import { normalizeLabel } from './labels';
import { clampToRange, COUNTER_RANGE, MAX_COUNTERS_PER_SEAT } from './limits';
import type { CustomCounter, GameSnapshot, GameState } from './schema';
import { getSeat } from './seats';

export type CounterDescription = Pick<CustomCounter, 'emoji' | 'label'>;

export function getSeatCounters(snapshot: GameSnapshot, seatIndex: number): CustomCounter[] {
  const seatId = getSeat(snapshot, seatIndex).id;
  return snapshot.counters.filter((counter) => counter.seatId === seatId);
}

export function canAddCounter(snapshot: GameSnapshot, seatIndex: number): boolean {
  return getSeatCounters(snapshot, seatIndex).length < MAX_COUNTERS_PER_SEAT;
}

function findCounter(state: GameState, counterId: string): CustomCounter | undefined {
  return state.counters.find((counter) => counter.id === counterId);
}

/** Returns the shortest unused ID, which keeps QR payloads small. */
function createCounterId(state: GameState): string {
  let suffix = 0;
  while (findCounter(state, `c${suffix}`)) suffix += 1;
  return `c${suffix}`;
}

export function updateCounter(
  state: GameState,
  counterId: string,
  getChanges: (counter: CustomCounter) => Partial<CustomCounter>,
): GameState {
  const counters = state.counters.map((counter) =>
    counter.id === counterId ? { ...counter, ...getChanges(counter) } : counter,
  );
  return { ...state, counters };
}

export function removeCounter(state: GameState, counterId: string): GameState {
  return { ...state, counters: state.counters.filter((counter) => counter.id !== counterId) };
}

export function addCounter(
  state: GameState,
  params: CounterDescription & { seatIndex: number },
): GameState {
  const label = normalizeLabel(params.label);
  if (label === '' || !canAddCounter(state, params.seatIndex)) return state;
  const counter: CustomCounter = {
    id: createCounterId(state),
    seatId: getSeat(state, params.seatIndex).id,
    emoji: params.emoji,
    label,
    value: 0,
  };
  return appendEvent(
    { ...state, counters: [...state.counters, counter] },
    { kind: 'counterAdd', counterId: counter.id },
  );
}

export function changeCounter(
  state: GameState,
  { counterId, delta }: { counterId: string; delta: number },
): GameState {
  const counter = findCounter(state, counterId);
  if (!counter) return state;
  const value = clampToRange(counter.value + delta, COUNTER_RANGE);
  if (value === counter.value) return state;
  return appendEvent(
    updateCounter(state, counterId, () => ({ value })),
    { kind: 'counterValue', counterId, delta: value - counter.value },
  );
}

export function editCounter(
  state: GameState,
  params: CounterDescription & { counterId: string },
): GameState {
  const { counterId, emoji } = params;
  const label = normalizeLabel(params.label);
  const counter = findCounter(state, counterId);
  if (!counter || label === '' || (counter.emoji === emoji && counter.label === label)) {
    return state;
  }
  return appendEvent(
    updateCounter(state, counterId, () => ({ emoji, label })),
    { kind: 'counterEdit', counterId, emoji: counter.emoji, label: counter.label },
  );
}

export function deleteCounter(state: GameState, { counterId }: { counterId: string }): GameState {
  const counter = findCounter(state, counterId);
  if (!counter) return state;
  return appendEvent(removeCounter(state, counterId), {
    kind: 'counterDelete',
    counter,
    counterIndex: state.counters.indexOf(counter),
  });
}
