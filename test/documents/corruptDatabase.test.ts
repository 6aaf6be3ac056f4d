import * as fs from 'node:fs';

import fc from 'fast-check';

import { buildNumberedPdf } from './fixtures';
import { createFakeRenderer } from './fakeRenderer';
import { DRAFT, SIGNATURE } from './operationInputs';
import { createTestLibrary } from './testLibrary';

const FILES = { 'Lease.pdf': buildNumberedPdf(2), 'Tax.pdf': buildNumberedPdf(3) };

const mutations = fc.array(fc.noBias(fc.tuple(fc.nat(), fc.nat(255))), {
  minLength: 1,
  maxLength: 6,
});

/** A file with a higher version is refused, since a newer release may have written it. */
const USER_VERSION_OFFSET = 63;

/** Most of a small database is zeros, which nothing reads. */
function mutateFile(filePath, changes) {
  const bytes = fs.readFileSync(filePath);
  const offsets = [...bytes.keys()].filter(
    (offset) => bytes[offset] !== 0 && offset !== USER_VERSION_OFFSET,
  );
  for (const [number, value] of changes) bytes[offsets[number % offsets.length]] = value;
  fs.writeFileSync(filePath, bytes);
}

beforeAll(() => jest.spyOn(console, 'warn').mockImplementation(() => {}));

async function launchWithUserData() {
  const testLibrary = await createTestLibrary({ files: FILES, renderer: createFakeRenderer() });
  await testLibrary.library.drafts.save(DRAFT);
  await testLibrary.library.signatures.add(SIGNATURE);
  return testLibrary;
}

/** `replacement` has the length of `text`. */
async function restartWithReplacedText(text, replacement) {
  const { restart, getPath } = await launchWithUserData();
  const filePath = getPath('private', 'user-data.db');
  return restart(() => {
    const content = fs.readFileSync(filePath, 'latin1');
    expect(content).toContain(text);
    fs.writeFileSync(filePath, content.replace(text, replacement), 'latin1');
  });
}

test('a corrupt column name loses no draft or signature', async () => {
  const { drafts, signatures } = await restartWithReplacedText('updatedAt', 'updXtedAt');

  expect(drafts.state.getState()).toMatchObject([DRAFT]);
  expect(signatures.state.getState()).toHaveLength(1);
});

test('corrupt strokes lose only that signature', async () => {
  const { drafts, signatures } = await restartWithReplacedText('[[{"x"', '[[?"x"');

  expect(drafts.state.getState()).toMatchObject([DRAFT]);
  expect(signatures.state.getState()).toEqual([]);
});

test.each(['index.db', 'user-data.db'])(
  'the library launches, lists every PDF and saves, whichever bytes of %s are corrupt',
  async (fileName) => {
    await fc.assert(
      fc.asyncProperty(mutations, async (changes) => {
        const { restart, getPath } = await launchWithUserData();

        const restarted = await restart(() => mutateFile(getPath('private', fileName), changes));

        const filePaths = restarted.getDocuments().map(({ filePath }) => filePath);
        expect(filePaths.sort()).toEqual(Object.keys(FILES));
        await restarted.drafts.save(DRAFT);
        await restarted.signatures.add(SIGNATURE);
        await restarted.content.findText('text');
      }),
      { numRuns: 20 },
    );
  },
);
