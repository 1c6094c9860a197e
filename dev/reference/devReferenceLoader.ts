import { Platform } from 'react-native';

import { deviceReferenceLoader, findReferenceAsset } from '@/services/device/deviceReferenceLoader';
import type { ReferenceLoader } from '@/services/referenceLoader';

import { createSampleDataset } from './sampleDataset';

/** Reads the built dataset if there is one, and the sample otherwise. */
export const devReferenceLoader: ReferenceLoader = {
  async get() {
    const asset = findReferenceAsset();
    if (!asset) return JSON.stringify(createSampleDataset());
    // The browser has no file system.
    return Platform.OS === 'web' ? (await fetch(asset.uri)).text() : deviceReferenceLoader.get();
  },
};
