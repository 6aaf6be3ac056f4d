import { Asset } from 'expo-asset';

import { createDeviceAssetLoader } from './assetLoader';

jest.mock('expo-asset', () => ({ Asset: { fromModule: jest.fn() } }));
jest.mock('expo-file-system', () => ({
  File: jest.fn((uri) => ({ bytes: async () => `bytes of ${uri}` })),
}));

function loadFontFrom(localUri) {
  Asset.fromModule.mockReturnValue({ downloadAsync: async () => ({ localUri }) });
  return createDeviceAssetLoader().loadFont('Inter-Bold');
}

test('a font is read from its local copy', async () => {
  expect(await loadFontFrom('file:///cache/font.ttf')).toBe('bytes of file:///cache/font.ttf');
});

test('a font without a local copy is an error that names it', async () => {
  await expect(loadFontFrom(null)).rejects.toThrow('Inter-Bold');
});
