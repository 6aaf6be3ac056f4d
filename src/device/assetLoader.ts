import { File } from 'expo-file-system';

import type { AssetLoader } from '../services/assetLoader';
import { getFontAsset } from './fontAssets';

export function createDeviceAssetLoader(): AssetLoader {
  return {
    async loadFont(name) {
      // In a release build this copies the file out of the APK; it uses no network.
      const { localUri } = await getFontAsset(name).downloadAsync();
      if (!localUri) throw new Error(`font ${name} has no localUri after downloadAsync`);
      return new File(localUri).bytes();
    },
  };
}
