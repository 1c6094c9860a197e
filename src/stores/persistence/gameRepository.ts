import type { GameState } from '@/game/schema';
import {
  createSummary,
  findExpiredGames,
  findResumableGame,
  type GameSummary,
} from '@/game/summary';
import type { Storage } from '@/services/storage';

import { createGameRecord, createIndexRecord, SLOT_COUNT } from './records';

const SLOT_INDEXES = Array.from({ length: SLOT_COUNT }, (_, slotIndex) => slotIndex);

interface Entry {
  summary: GameSummary;
  /** Null until the first write of the game allocates a slot. */
  slotIndex: number | null;
  unsavedState: GameState | null;
}

/**
 * Stores each game in one of `SLOT_COUNT` fixed keys, with an index of their summaries.
 * The index is only a cache: `loadIndex` reads every slot that it does not list, and a slot is
 * allocated only if it reads as absent. A lost index therefore orphans and overwrites nothing.
 */
export class GameRepository {
  /** Most recently played first. */
  private entries: Entry[] = [];
  private slotsToRemove = new Set<number>();
  private isIndexStale = false;

  constructor(private readonly storage: Storage) {}

  getSummaries(): GameSummary[] {
    return this.entries.map((entry) => entry.summary);
  }

  async loadIndex(): Promise<void> {
    const listedEntries = (await createIndexRecord(this.storage).read()) ?? [];
    this.entries = listedEntries.map((entry) => ({ ...entry, unsavedState: null }));
    await Promise.all(this.getUnlistedSlots().map((slotIndex) => this.recoverSlot(slotIndex)));
  }

  /** Reads the newest unfinished game. Unreadable games are unlisted until the next launch. */
  async readResumableGame(): Promise<GameState | null> {
    const summary = findResumableGame(this.getSummaries());
    if (!summary) return null;
    const state = await this.readGame(summary.id);
    if (state && state.game.status !== 'finished') return state;
    if (!state) this.entries = this.entries.filter((entry) => entry.summary !== summary);
    return this.readResumableGame();
  }

  /** Resolves to null if the game is unknown or unreadable. */
  async readGame(gameId: string): Promise<GameState | null> {
    const entry = this.findEntry(gameId);
    if (!entry || entry.unsavedState || entry.slotIndex === null) {
      return entry?.unsavedState ?? null;
    }
    const state = await createGameRecord(this.storage, entry.slotIndex).read();
    if (state) entry.summary = createSummary(state);
    return state;
  }

  /** Makes `state` the newest game, to be stored by the next `writeChanges`. */
  stageGame(state: GameState): void {
    const summary = createSummary(state);
    const entry = this.findEntry(state.game.id) ?? { summary, slotIndex: null, unsavedState: null };
    entry.summary = summary;
    entry.unsavedState = state;
    this.entries = [entry, ...this.entries.filter((otherEntry) => otherEntry !== entry)];
    this.isIndexStale = true;
    findExpiredGames(this.getSummaries()).forEach(({ id }) => this.stageRemoval(id));
  }

  stageRemovalOfAllGames(): void {
    this.entries = [];
    this.slotsToRemove = new Set(SLOT_INDEXES);
  }

  /** Rejects on a storage failure; what was not written stays staged. Calls must not overlap. */
  async writeChanges(): Promise<void> {
    // Entries staged during this call belong to the next one, which runs their removals first.
    const entries = this.entries;
    await this.writeRemovals();
    for (const entry of entries) await this.writeGame(entry);
    if (this.isIndexStale) await this.writeIndex();
  }

  private findEntry(gameId: string): Entry | undefined {
    return this.entries.find((entry) => entry.summary.id === gameId);
  }

  private getUnlistedSlots(): number[] {
    return SLOT_INDEXES.filter((slot) => this.entries.every((entry) => entry.slotIndex !== slot));
  }

  private async recoverSlot(slotIndex: number): Promise<void> {
    const state = await createGameRecord(this.storage, slotIndex).read();
    if (!state) return;
    const summary = createSummary(state);
    const duplicate = this.findEntry(summary.id);
    if (duplicate && duplicate.summary.updatedAt >= summary.updatedAt) return;
    const olderEntries = this.entries.filter((entry) => entry !== duplicate);
    this.entries = [{ summary, slotIndex, unsavedState: null }, ...olderEntries].sort(
      (first, second) => second.summary.updatedAt - first.summary.updatedAt,
    );
  }

  private stageRemoval(gameId: string): void {
    const slotIndex = this.findEntry(gameId)?.slotIndex ?? null;
    if (slotIndex !== null) this.slotsToRemove.add(slotIndex);
    this.entries = this.entries.filter((entry) => entry.summary.id !== gameId);
  }

  /** The index is written before a removed slot is reused, so it never names the wrong game. */
  private async writeRemovals(): Promise<void> {
    const slotIndexes = [...this.slotsToRemove];
    if (slotIndexes.length === 0) return;
    this.slotsToRemove.clear();
    try {
      for (const slotIndex of slotIndexes) await createGameRecord(this.storage, slotIndex).remove();
      await this.writeIndex();
    } catch (error) {
      slotIndexes.forEach((slotIndex) => this.slotsToRemove.add(slotIndex));
      throw error;
    }
  }

  private async writeGame(entry: Entry): Promise<void> {
    const state = entry.unsavedState;
    if (!state) return;
    entry.slotIndex ??= await this.allocateSlot();
    await createGameRecord(this.storage, entry.slotIndex).write(state);
    if (entry.unsavedState === state) entry.unsavedState = null;
    this.isIndexStale = true;
  }

  private async allocateSlot(): Promise<number> {
    for (const slotIndex of this.getUnlistedSlots()) {
      if (this.slotsToRemove.has(slotIndex)) continue;
      if (await createGameRecord(this.storage, slotIndex).isAbsent()) return slotIndex;
    }
    throw new Error(`All ${SLOT_COUNT} game slots are occupied.`);
  }

  private async writeIndex(): Promise<void> {
    const listedEntries = this.entries.flatMap(({ slotIndex, summary }) =>
      slotIndex === null ? [] : [{ slotIndex, summary }],
    );
    await createIndexRecord(this.storage).write(listedEntries);
    this.isIndexStale = false;
  }
}
