import { useEffect } from 'react';
import { useStore, type StoreApi } from 'zustand';

import type { Dataset } from '@/reference/dataset';
import type { ReferenceLoader } from '@/services/referenceLoader';
import { createReferenceStore, type ReferenceStore } from '@/stores/referenceStore';

import { useServices } from './useServices';

/** A store is created on first use and outlives the screens, so the dataset is parsed once. */
const storesByLoader = new WeakMap<ReferenceLoader, StoreApi<ReferenceStore>>();

function getReferenceStore(loader: ReferenceLoader): StoreApi<ReferenceStore> {
  const store = storesByLoader.get(loader) ?? createReferenceStore(loader);
  storesByLoader.set(loader, store);
  return store;
}

function useReferenceStore(): ReferenceStore {
  return useStore(getReferenceStore(useServices().referenceLoader));
}

/** Starts loading the dataset when the caller mounts. */
export function useDatasetLoading(): Pick<ReferenceStore, 'status' | 'dataset'> {
  const { status, dataset, loadDataset } = useReferenceStore();
  useEffect(() => {
    void loadDataset();
  }, [loadDataset]);
  return { status, dataset };
}

/** The caller must be below a screen that has loaded the dataset. */
export function useDataset(): Dataset {
  const { dataset } = useReferenceStore();
  if (!dataset) throw new Error('useDataset requires a loaded dataset.');
  return dataset;
}
