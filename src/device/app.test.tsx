import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { ActivityIndicator } from 'react-native';

import { createNodeAssetLoader } from '../../dev/node/assetLoader';
import { createNodeDatabaseOpener } from '../../dev/node/database';
import { createFakeRenderer } from '../../test/documents/fakeRenderer';
import { buildTextPdf } from '../../test/pdf/fixtures';
import { App } from '../app/App';
import { createDeviceServices } from '.';

jest.mock('../../modules/document-storage', () =>
  jest.requireActual('../../test/documents/mockDocumentStorage'),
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
const TIMEOUT = { timeout: 30_000 };

let databaseDirectory;

/** Renders the app on the device services. Only what needs a native engine is replaced. */
async function launchApp() {
  const services = {
    ...createDeviceServices(),
    assetLoader: createNodeAssetLoader(),
    openDatabase: createNodeDatabaseOpener(databaseDirectory),
    renderer: createFakeRenderer(),
  };
  const { fileSystem } = services;
  await fileSystem.writeBytes(mockPageAsset.localUri, Uint8Array.of(0));
  await fileSystem.writeBytes(
    fileSystem.getUri('documents', 'Lease.pdf'),
    buildTextPdf(['One', 'Two', 'Three']),
  );
  render(<App services={services} />);
  await screen.findByLabelText('Lease, 3 pages', {}, TIMEOUT);
}

async function pressControls(labels) {
  for (const label of labels) {
    const control = await screen.findByLabelText(label, {}, TIMEOUT);
    await act(async () => fireEvent.press(control));
  }
}

const listNativeProps = (type) => screen.UNSAFE_root.findAllByType(type).map(({ props }) => props);

/** A browser shows text outside `<Text>`; a phone does not. */
function listTextsOutsideText() {
  return screen.UNSAFE_root.findAll(
    ({ type }) => typeof type === 'string' && type !== 'Text',
  ).flatMap(({ children }) => children.filter((child) => typeof child === 'string'));
}

beforeEach(() => {
  databaseDirectory = mkdtempSync(path.join(tmpdir(), 'sheaf-app-'));
  return launchApp();
});

afterEach(() => rmSync(databaseDirectory, { recursive: true }));

test('starts the renderer in a WebView with file access', () => {
  expect(listNativeProps('RNCWebView')).toMatchObject([{ allowFileAccessFromFileURLs: true }]);
});

test('opens a document in the native PDF view', async () => {
  await pressControls([/^Lease,/]);
  expect(listNativeProps('RNPDFPdfView')).toMatchObject([
    { path: expect.stringContaining('/documents/Lease.pdf') },
  ]);
});

test('opens the text editor in a WebView without file access', async () => {
  await pressControls([/^Text,/]);
  expect(listNativeProps('RNCWebView')[1]).toMatchObject({ allowFileAccessFromFileURLs: false });
});

test.each([
  ['Voice to PDF', [/^Voice,/]],
  ['Images to PDF', [/^Images,/]],
  ['Files', ['Files']],
  ['About privacy', ['Settings', 'About privacy']],
  ['Open-source licences', ['Settings', 'Open-source licences']],
  ['Saved signatures', ['Settings', /^Saved signatures/]],
  ['Select text', [/^Lease,/, 'Select text']],
  ['Highlight', [/^Lease,/, 'Highlight']],
  ['New signature', [/^Lease,/, 'Sign', 'Draw your signature']],
  ['Fill form', [/^Lease,/, 'Fill']],
  ['Watermark', [/^Lease,/, 'Watermark']],
  ['Pages', [/^Lease,/, 'Pages']],
  ['Protect', [/^Lease,/, 'Protect']],
  ['Recognise text', [/^Lease,/, 'OCR']],
  ['Share', [/^Lease,/, 'Share']],
])('shows "%s"', async (title, labels) => {
  await pressControls(labels);
  await waitFor(
    () => expect(screen.UNSAFE_queryAllByType(ActivityIndicator).length).toBe(0),
    TIMEOUT,
  );
  expect(screen.getByRole('heading', { name: title })).toBeOnTheScreen();
  expect(listTextsOutsideText()).toEqual([]);
});
