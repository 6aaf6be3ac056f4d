import { readFile } from 'node:fs/promises';

import type { AssetLoader, FontName } from '../../src/services/assetLoader';

const STYLE_DIRECTORIES: Record<string, string> = {
  Regular: '400Regular',
  Italic: '400Regular_Italic',
  Bold: '700Bold',
  BoldItalic: '700Bold_Italic',
};

export function resolveFontPath(name: FontName): string {
  const [family = '', style = ''] = name.split('-');
  const packageName = family.replace(/([a-z])([A-Z\d])/g, '$1-$2').toLowerCase();
  const directory = STYLE_DIRECTORIES[style];
  return require.resolve(
    `@expo-google-fonts/${packageName}/${directory}/${family}_${directory}.ttf`,
  );
}

export function createNodeAssetLoader(): AssetLoader {
  // `slice` on a Buffer does not copy, unlike on the plain Uint8Array that the phone returns.
  return { loadFont: async (name) => new Uint8Array(await readFile(resolveFontPath(name))) };
}
