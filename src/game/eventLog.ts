import { MAX_EVENT_COUNT } from './limits';
import type { GameEvent, GameState } from './schema';

type WithoutGroupId<Event> = Event extends unknown ? Omit<Event, 'groupId'> : never;

/** Appends `event` to the undo group of the action in progress. */
export function appendEvent(state: GameState, event: WithoutGroupId<GameEvent>): GameState {
  const groupedEvent: GameEvent = { ...event, groupId: state.nextGroupId };
  // Hermes copies an array natively in concat, and element by element in a spread.
  return { ...state, events: state.events.concat(groupedEvent) };
}

/** Closes the open undo group and drops the oldest whole groups above `MAX_EVENT_COUNT`. */
export function closeGroup(state: GameState): GameState {
  const { events } = state;
  let startIndex = Math.max(0, events.length - MAX_EVENT_COUNT);
  while (startIndex > 0 && events[startIndex]?.groupId === events[startIndex - 1]?.groupId) {
    startIndex += 1;
  }
  return {
    ...state,
    events: startIndex > 0 ? events.slice(startIndex) : events,
    nextGroupId: state.nextGroupId + 1,
  };
}

/** Returns the events of the latest undo group, oldest first. */
export function getLatestGroup({ events }: GameState): GameEvent[] {
  const groupId = events[events.length - 1]?.groupId;
  let startIndex = events.length;
  while (startIndex > 0 && events[startIndex - 1]?.groupId === groupId) startIndex -= 1;
  return events.slice(startIndex);
}
