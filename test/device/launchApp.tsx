import { render } from '@testing-library/react-native';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { createNodeAssetLoader } from '../../dev/node/assetLoader';
import { createNodeDatabaseOpener } from '../../dev/node/database';
import { App } from '../../src/app/App';
import { createDeviceServices } from '../../src/device';
import { createFakeRenderer } from '../documents/fakeRenderer';

jest.mock('../../modules/document-storage', () =>
  jest.requireActual('../documents/mockDocumentStorage'),
);
jest.mock('../../modules/ocr-engine', () => ({
  getVisionEngine: () => ({ listLocales: async () => ['en-US'] }),
  getTesseractEngine: () => ({}),
}));
jest.mock('expo-asset', () => ({
  Asset: { fromModule: () => ({ downloadAsync: async () => mockPageAsset }) },
}));
jest.mock('expo-speech-recognition', () => ({
  ExpoSpeechRecognitionModule: {
    addListener() {},
    supportsOnDeviceRecognition: () => true,
    getSupportedLocales: async () => ({ locales: ['en-US'] }),
  },
}));
jest.mock('expo-sqlite', () => ({}));
jest.mock('react-native-blob-util', () => ({ fs: { dirs: {}, unlink: async () => {} } }));
jest.mock('react-native-webview/lib/NativeRNCWebViewModule', () => ({}));

const mockPageAsset = { name: 'page', localUri: 'file:///mock/cache/library/page.html' };

/**
 * Renders the app on the device services, with `documents` by file name. Only what needs a native
 * engine is replaced.
 */
export async function launchApp(documents: Record<string, Uint8Array> = {}) {
  const databaseDirectory = mkdtempSync(path.join(tmpdir(), 'sheaf-app-'));
  const services = {
    ...createDeviceServices(),
    assetLoader: { loadFont: jest.fn(createNodeAssetLoader().loadFont) },
    openDatabase: createNodeDatabaseOpener(databaseDirectory),
    renderer: createFakeRenderer(),
  };
  const { fileSystem } = services;
  await fileSystem.writeBytes(mockPageAsset.localUri, Uint8Array.of(0));
  for (const [fileName, bytes] of Object.entries(documents)) {
    await fileSystem.writeBytes(fileSystem.getUri('documents', fileName), bytes);
  }
  const { unmount } = render(<App services={services} />);
  function closeApp() {
    unmount();
    rmSync(databaseDirectory, { recursive: true });
  }
  return { services, closeApp };
}
