import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';

import type { ReferenceLoader } from '../referenceLoader';

/** Returns null in a development bundle that was built without the dataset. */
export function findReferenceAsset(): Asset | null {
  try {
    // Metro treats a `require` directly inside `try` as optional.
    return Asset.fromModule(require('../../../assets/generated/reference.dat'));
  } catch {
    return null;
  }
}

export const deviceReferenceLoader: ReferenceLoader = {
  async get() {
    // In a release build, `downloadAsync` locates the bundled file and uses no network.
    const asset = await findReferenceAsset()?.downloadAsync();
    return asset?.localUri ? new File(asset.localUri).text() : null;
  },
};
