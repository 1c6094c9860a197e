import * as v from 'valibot';
import { createStore } from 'zustand/vanilla';

import { datasetSchema, type Dataset } from '@/reference/dataset';
import type { ReferenceLoader } from '@/services/referenceLoader';

export interface ReferenceStore {
  status: 'idle' | 'loading' | 'ready' | 'unavailable';
  /** Null unless `status` is `ready`. */
  dataset: Dataset | null;
  /** Loads the dataset once. After a failure, the next call tries again. Never rejects. */
  loadDataset(): Promise<void>;
}

function waitForNextTask(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}

async function readJson(loader: ReferenceLoader): Promise<unknown> {
  const text = await loader.get();
  if (text === null) throw new Error('The app bundle has no reference dataset.');
  return JSON.parse(text);
}

/** Parsing, validation and the first render run in separate tasks, so input is handled between. */
async function readDataset(loader: ReferenceLoader): Promise<Dataset> {
  const json = await readJson(loader);
  await waitForNextTask();
  const dataset = v.parse(datasetSchema, json, { abortEarly: true });
  await waitForNextTask();
  return dataset;
}

export function createReferenceStore(loader: ReferenceLoader) {
  return createStore<ReferenceStore>((set, get) => ({
    status: 'idle',
    dataset: null,
    async loadDataset() {
      if (get().status === 'loading' || get().status === 'ready') return;
      set({ status: 'loading' });
      try {
        set({ status: 'ready', dataset: await readDataset(loader) });
      } catch (error) {
        console.warn(`loadDataset failed: ${String(error)}`);
        set({ status: 'unavailable' });
      }
    },
  }));
}
