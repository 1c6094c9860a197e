import { createStore, type StoreApi } from 'zustand/vanilla';

import { createGame, recreateGame, type GameSetup } from '@/game/createGame';
import { createRandomId } from '@/game/randomId';
import type { GameState } from '@/game/schema';
import type { GameSummary } from '@/game/summary';
import type { Services } from '@/services/services';

import type { GameStore } from './gameStore';
import type { GameRepository } from './persistence/gameRepository';

const GAME_ID_LENGTH = 8;

export interface LibraryStore {
  /** Newest first. Updated when a game is entered or left, so that taps do not render Home. */
  summaries: GameSummary[];
  hasWriteFailed: boolean;
  startGame(setup: GameSetup): void;
  startRematch(): void;
  /** Makes `state` the current game. It replaces a stored game only if that has the same ID. */
  enterGame(state: GameState): void;
  /** Resolves to null if no readable game has `gameId`. */
  findGame(gameId: string): Promise<GameState | null>;
  /** Enters and resumes a stored game. Resolves to false if it cannot be read. */
  openGame(gameId: string): Promise<boolean>;
  /** Pauses the current game. */
  leaveGame(): void;
  deleteAllGames(): void;
}

interface Dependencies {
  services: Services;
  gameStore: StoreApi<GameStore>;
  repository: GameRepository;
  scheduleWrite(): void;
}

export function createLibraryStore({
  services,
  gameStore,
  repository,
  scheduleWrite,
}: Dependencies) {
  const { dispatch, setCurrentGame } = gameStore.getState();

  function createGameId(): string {
    return createRandomId(services.getRandomValue(), GAME_ID_LENGTH);
  }

  return createStore<LibraryStore>((set) => {
    const publishSummaries = () => set({ summaries: repository.getSummaries() });

    function enterGame(state: GameState) {
      if (gameStore.getState().currentGame?.game.id !== state.game.id) dispatch({ type: 'pause' });
      setCurrentGame(state);
      publishSummaries();
    }

    async function findGame(gameId: string) {
      const { currentGame } = gameStore.getState();
      return currentGame?.game.id === gameId ? currentGame : repository.readGame(gameId);
    }

    return {
      summaries: repository.getSummaries(),
      hasWriteFailed: false,
      enterGame,
      findGame,
      startGame: (setup) => enterGame(createGame(setup, createGameId(), services.getTime())),
      startRematch() {
        const { currentGame } = gameStore.getState();
        if (currentGame) enterGame(recreateGame(currentGame, createGameId(), services.getTime()));
      },
      async openGame(gameId) {
        const state = await findGame(gameId);
        if (!state) return false;
        enterGame(state);
        dispatch({ type: 'resume' });
        return true;
      },
      leaveGame() {
        dispatch({ type: 'pause' });
        publishSummaries();
      },
      deleteAllGames() {
        setCurrentGame(null);
        repository.stageRemovalOfAllGames();
        scheduleWrite();
        publishSummaries();
      },
    };
  });
}
