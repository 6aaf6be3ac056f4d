import { getFontAsset } from '../../src/device/fontAssets';
import type { AssetLoader } from '../../src/services/assetLoader';

export function createPreviewAssetLoader(): AssetLoader {
  return {
    async loadFont(name) {
      const response = await fetch(getFontAsset(name).uri);
      if (!response.ok) throw new Error(`font ${name} returned HTTP status ${response.status}`);
      return new Uint8Array(await response.arrayBuffer());
    },
  };
}
