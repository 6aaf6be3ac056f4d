import * as fs from 'node:fs';
import * as path from 'node:path';

import AsyncStorage from '@react-native-async-storage/async-storage';
import initializeSqlJs from 'sql.js';

import { createTask } from '../../src/core/task';
import { loadSettings, useSettings } from '../../src/documents/settings';
import { readPageHighlights } from '../../src/pdf/highlight/readHighlights';
import { readTextLayer } from '../../src/pdf/text-layer/textLayer';
import { openBytes } from '../pdf/memoryFiles';
import { createTestLibrary } from './testLibrary';

/* release-1.0/ holds what that release stored. Never edit it: add a migration that reads it. */

const DOCUMENT_ID = '00b68152-8f4f-4126-8cf7-9d22eecd3253';
const SIGNATURE_ID = '3a5a74c4-d518-4d6c-a54e-557eae80888b';
const FILE_MODIFIED_AT = 1799578286258;
const PNG = Buffer.from('image');

const readFixture = (name) => fs.readFileSync(path.join(__dirname, 'release-1.0', name));

async function buildDatabase(sqlFileName) {
  const database = new (await initializeSqlJs()).Database();
  database.exec(String(readFixture(sqlFileName)));
  return database.export();
}

async function launchOnReleasedData() {
  const { getPath, restart } = await createTestLibrary();
  const index = await buildDatabase('index.sql');
  const userData = await buildDatabase('user-data.sql');
  return restart(() => {
    fs.writeFileSync(getPath('private', 'index.db'), index);
    fs.writeFileSync(getPath('private', 'user-data.db'), userData);
    fs.writeFileSync(getPath('private', `signature-${SIGNATURE_ID}.png`), PNG);
    fs.writeFileSync(getPath('documents', 'Lease.pdf'), readFixture('Lease.pdf'));
    // The half millisecond keeps rounding from moving the timestamp.
    const seconds = (FILE_MODIFIED_AT + 0.5) / 1000;
    fs.utimesSync(getPath('documents', 'Lease.pdf'), seconds, seconds);
  });
}

test('a document keeps its id, source and dates', async () => {
  const library = await launchOnReleasedData();

  expect(library.getDocuments()).toMatchObject([
    {
      id: DOCUMENT_ID,
      name: 'Lease',
      pageCount: 2,
      isProtected: false,
      hasTextLayer: true,
      source: 'merge',
      createdAt: 1799578286275,
      modifiedAt: 1799578286275,
    },
  ]);
});

test('its text is found and its highlight is listed', async () => {
  const { content } = await launchOnReleasedData();

  expect(await content.findText('DEPOSIT')).toMatchObject([
    { documentId: DOCUMENT_ID, pageIndex: 1, pageText: 'Deposit paid' },
  ]);
  expect(await content.listHighlights(DOCUMENT_ID)).toMatchObject([
    { pageIndex: 0, quads: [[72, 60, 102, 60, 102, 76, 72, 76]], text: 'Café', colour: '#FFD600' },
  ]);
});

test('a draft keeps every field', async () => {
  const { drafts } = await launchOnReleasedData();

  expect(drafts.state.getState()).toMatchObject([
    {
      id: 'letter',
      title: "Tenant's letter",
      bodyHtml: '<h1>Dear 東京</h1><ol start="3"><li><p><strong>Rent</strong></p></li></ol>',
      pageSize: 'Letter',
      margin: 'narrow',
      origin: 'dictated',
      updatedAt: 1799578286295,
    },
  ]);
});

test('a signature keeps its strokes, color and image', async () => {
  const { signatures } = await launchOnReleasedData();
  const [signature] = signatures.state.getState();

  expect(signature).toMatchObject({ id: SIGNATURE_ID, colour: '#1D4ED8' });
  expect(signature.strokes.map((stroke) => stroke.flatMap(({ x, y }) => [x, y]))).toEqual([
    [1, 2, 3.5, 4],
    [5, 6],
  ]);
  expect(fs.readFileSync(new URL(signatures.getPngUri(signature)))).toEqual(PNG);
});

test('the text layer and the highlight in a PDF can still be edited', async () => {
  const pdf = await openBytes(new Uint8Array(readFixture('Lease.pdf')));

  expect(readTextLayer(pdf.getPage(1))).toMatchObject([
    { text: 'Deposit', confidence: 0.95, quad: [{ x: 50, y: 50 }, {}, { x: 87.1, y: 60 }, {}] },
    { text: 'paid' },
  ]);
  expect(await readPageHighlights(pdf, createTask())).toMatchObject([
    { pageIndex: 0, text: 'Café', colour: '#FFD600' },
  ]);
});

test('every setting keeps its value', async () => {
  const storedValues = { settings: String(readFixture('settings.json')) };
  jest.spyOn(AsyncStorage, 'setItem').mockResolvedValue();
  jest.spyOn(AsyncStorage, 'getItem').mockImplementation(async (key) => storedValues[key] ?? null);

  await loadSettings();

  expect(useSettings.getState()).toMatchObject({
    defaultPageSize: 'Letter',
    dictationLocale: 'de-DE',
    scanLanguage: 'fr',
    adConsent: 'denied',
    fileSort: 'name',
    isRecognitionEnabled: true,
    isScanCleanupEnabled: true,
  });
});
