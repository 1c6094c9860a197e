import { createUnheldDesignation } from './designations';
import { normalizeSeatName } from './labels';
import { getSeating, getTeam, type Layout } from './layouts';
import { DESIGNATION_KINDS, type GameState, type Seat } from './schema';
import { SEAT_COLORS, type SeatColor } from './seatColors';

export interface PlayerSetup {
  /** A blank name selects the default name. */
  name: string;
  color: SeatColor;
}

export interface GameSetup {
  players: PlayerSetup[];
  layout: Layout;
  startingLife: number;
  /** The device's seat in One Player Mode; null for the whole table. */
  ownSeatIndex: number | null;
}

/** Cuts or extends `players` to `seatCount`. Added players take the first unused colors. */
export function resizePlayers(players: PlayerSetup[], seatCount: number): PlayerSetup[] {
  const addedPlayers = SEAT_COLORS.filter((color) =>
    players.every((player) => player.color !== color),
  ).map((color) => ({ name: '', color }));
  return [...players, ...addedPlayers].slice(0, seatCount);
}

export function createSeats({ players, layout, startingLife }: GameSetup): Seat[] {
  const seating = getSeating(players.length, layout);
  return players.map(({ name, color }, index) => {
    const rotation = seating.placements[index]?.rotation ?? 0;
    return {
      id: `s${index}`,
      index,
      name: normalizeSeatName(name, index),
      color,
      rotation,
      team: getTeam(seating.layout, rotation),
      life: startingLife,
      poison: 0,
      hasConceded: false,
      cannotLose: false,
      knockedOut: false,
      knockoutReason: null,
      turnTimeMs: 0,
    };
  });
}

/** Creates a running game with the first seat active. */
export function createGame(setup: GameSetup, id: string, now: number): GameState {
  return {
    game: {
      id,
      createdAt: now,
      updatedAt: now,
      status: 'active',
      mode: setup.ownSeatIndex === null ? 'table' : 'solo',
      layout: getSeating(setup.players.length, setup.layout).layout,
      startingLife: setup.startingLife,
      activeSeatIndex: 0,
      turnNumber: 1,
      turnStartedAt: now,
      pausedAt: null,
      pausedTotalMs: 0,
      finishedAt: null,
      dayNight: 'none',
    },
    seats: createSeats(setup),
    commanderDamage: [],
    counters: [],
    designations: DESIGNATION_KINDS.map(createUnheldDesignation),
    events: [],
    nextGroupId: 0,
    turnEvents: [],
    ownSeatIndex: setup.ownSeatIndex,
  };
}

/** Creates game `id` with the players, layout, mode and counter labels of `state`. */
export function recreateGame(state: GameState, id: string, now: number): GameState {
  const { game, seats, ownSeatIndex } = state;
  const { layout, startingLife, mode } = game;
  const newState = createGame({ players: seats, layout, startingLife, ownSeatIndex }, id, now);
  return {
    ...newState,
    game: { ...newState.game, mode },
    // Counters reference seat IDs, which may differ from the defaults in a received game.
    seats: newState.seats.map((seat) => ({ ...seat, id: seats[seat.index]?.id ?? seat.id })),
    counters: state.counters.map((counter) => ({ ...counter, value: 0 })),
  };
}
