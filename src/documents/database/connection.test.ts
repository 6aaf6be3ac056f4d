import * as fs from 'node:fs';

import { createNodeDatabaseOpener } from '../../../dev/node/database';
import { createTestLibrary } from '../../../test/documents/testLibrary';
import { buildTextPdf } from '../../../test/pdf/fixtures';
import { openConnection } from './connection';

const SQLITE_PAGE_SIZE = 4096;
const FILES = { 'Lease.pdf': buildTextPdf(['The deposit']) };
const SIGNATURE = { strokes: [[{ x: 1, y: 2 }]], colour: '#111827', png: Uint8Array.of(1, 2) };

function createDraft(id, bodyHtml = `<p>'); DROP TABLE drafts; --</p>`) {
  return { id, title: 'Note', bodyHtml, pageSize: 'A4', margin: 'wide', origin: 'dictated' };
}

/** Overwrites the SQLite page that holds `text`. */
function corruptPage(filePath, text) {
  const bytes = fs.readFileSync(filePath);
  const start = Math.floor(bytes.indexOf(text) / SQLITE_PAGE_SIZE) * SQLITE_PAGE_SIZE;
  fs.writeFileSync(filePath, bytes.fill(0xff, start, start + SQLITE_PAGE_SIZE));
}

async function openTestConnection(directory, migrations) {
  const schema = { fileName: 'test.db', migrations, salvagedTables: [] };
  return openConnection(createNodeDatabaseOpener(directory), schema);
}

test('applies only the migrations that a file lacks', async () => {
  const { rootDirectory } = await createTestLibrary();
  const migrations = [
    'CREATE TABLE items (a); INSERT INTO items VALUES (1)',
    'ALTER TABLE items ADD b DEFAULT 2',
  ];
  await openTestConnection(rootDirectory, migrations.slice(0, 1));
  const connection = await openTestConnection(rootDirectory, migrations);
  expect(await connection.query('SELECT * FROM items')).toEqual([{ a: 1, b: 2 }]);
});

test('refuses a file from a newer version of the app', async () => {
  const { rootDirectory } = await createTestLibrary();
  await openTestConnection(rootDirectory, ['CREATE TABLE items (a)']);
  await expect(openTestConnection(rootDirectory, [])).rejects.toThrow('version 1, newer than 0');
});

test('keeps drafts and signatures across a restart, and their text as text', async () => {
  const { library, fileSystem, restart } = await createTestLibrary();
  await library.drafts.save(createDraft('a', '<p>first</p>'));
  await library.drafts.save(createDraft('a'));
  const signature = await library.signatures.add(SIGNATURE);
  const { drafts, signatures } = await restart();
  expect(drafts.state.getState()).toMatchObject([createDraft('a')]);
  expect(signatures.state.getState()).toEqual([signature]);
  expect(await fileSystem.readBytes(signatures.getPngUri(signature))).toEqual(SIGNATURE.png);
});

test('deleting a signature deletes its image', async () => {
  const { library, listFileNames, restart } = await createTestLibrary();
  await library.signatures.delete((await library.signatures.add(SIGNATURE)).id);
  expect(listFileNames('private')).toEqual(['index.db', 'user-data.db']);
  expect((await restart()).signatures.state.getState()).toEqual([]);
});

test('rebuilds an unreadable index from the files, and keeps drafts and signatures', async () => {
  const { library, getPath, restart } = await createTestLibrary({ files: FILES });
  await library.drafts.save(createDraft('a'));
  await library.signatures.add(SIGNATURE);
  const rebuilt = await restart(() =>
    fs.writeFileSync(getPath('private', 'index.db'), 'x'.repeat(5000)),
  );
  expect(rebuilt.getDocuments()).toMatchObject([{ name: 'Lease', pageCount: 1 }]);
  expect(await rebuilt.content.findText('deposit')).toHaveLength(1);
  expect(rebuilt.drafts.state.getState()).toHaveLength(1);
  expect(rebuilt.signatures.state.getState()).toHaveLength(1);
});

test('recovers from corruption that only a search finds, and keeps the ids', async () => {
  const { getDocument, getPath, restart } = await createTestLibrary({ files: FILES });
  const { id } = getDocument('Lease');
  const library = await restart(() => corruptPage(getPath('private', 'index.db'), 'The deposit'));
  await library.content.findText('deposit');
  expect(await (await restart()).content.findText('deposit')).toMatchObject([{ documentId: id }]);
});

test('salvages the drafts on either side of a corrupt page', async () => {
  const { library, getPath, restart } = await createTestLibrary();
  for (const id of ['first', 'second', 'third']) {
    await library.drafts.save(createDraft(id, `<p>${id}</p>`.padEnd(3000)));
  }
  const { drafts } = await restart(() =>
    corruptPage(getPath('private', 'user-data.db'), '<p>second'),
  );
  expect(
    drafts.state
      .getState()
      .map(({ id }) => id)
      .sort(),
  ).toEqual(['first', 'third']);
});
