import { execFileSync } from 'node:child_process';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { buildSync } from 'esbuild';

import { BOMB_BUILDERS } from '../../../test/pdf/bombs';
import { buildRawPdf, buildTextPdf } from '../../../test/pdf/fixtures';
import { rewriteBytes } from '../../../test/pdf/memoryFiles';
import { STRUCTURE_BOMB_BUILDERS } from '../../../test/pdf/structureBombs';
import { MAX_BATCH_IMAGE_COUNT, MAX_EDITABLE_BYTES, MAX_WORD_COUNT } from '../../core/limits';
import { createMemorySource } from '../../services/fileSystem';
import { decodeBinaryText, encodeBinaryText } from '../binaryText';
import { createImagePdf } from '../images/imagePdf';
import { inspectPdf } from './inspectPdf';
import { openPdf } from './openPdf';

const HEAP_LIMIT_MB = 96;
/** Includes Node itself and typed arrays, which are outside the heap. */
const RESIDENT_LIMIT_MB = 350;
/** Processor time, which other processes do not add to. The slowest case takes about 2 s. */
const CPU_LIMIT_SECONDS = 20;

const directory = mkdtempSync(join(tmpdir(), 'sheaf-limits-'));
const scriptPath = join(directory, 'editFile.js');

beforeAll(() => {
  const entryPoints = [require.resolve('../../../test/pdf/editFile.ts')];
  // These two load data files from their own directories.
  const external = ['fontkit', 'linebreak'];
  buildSync({ entryPoints, external, outfile: scriptPath, bundle: true, platform: 'node' });
});
afterAll(() => rmSync(directory, { recursive: true }));

/** Returns each tool's outcome. Throws if the process passes a limit. */
function runInLimitedProcess(input, toolNames) {
  const command = [process.execPath, `--max-old-space-size=${HEAP_LIMIT_MB}`, scriptPath];
  // On Linux a direct child inherits this process's peak memory, so a shell starts it.
  const script = `ulimit -t ${CPU_LIMIT_SECONDS}; "$@" || exit`;
  const env = { ...process.env, NODE_PATH: join(__dirname, '../../../node_modules') };
  const { outcomes, peakMb } = JSON.parse(
    execFileSync('sh', ['-c', script, 'sh', ...command, ...toolNames], { input, env }),
  );
  expect(peakMb).toBeLessThan(RESIDENT_LIMIT_MB);
  return outcomes;
}

test.each([
  ['a cyclic page tree', 'damagedPdf'],
  ['a page tree 5,000 levels deep', 'tooComplex'],
  ['a page tree that doubles 60 times', 'damagedPdf'],
  ['page tree nodes that share their kids', 'tooComplex'],
  ['pages that share their annotations', 'tooComplex'],
  ['arrays nested 100,000 deep', 'tooComplex'],
  ['content that inflates to 200 MB', 'tooComplex'],
  ['a 10 MB content stream used 1,000 times', 'tooComplex'],
  ['an object stream of 20 million dictionaries', 'tooComplex'],
  ['an object stream of 900,000 dictionaries', 'tooComplex'],
  ['a cross-reference of 15 million objects', 'tooComplex'],
  ['overlapping objects', 'tooComplex'],
  ['5,001 pages', 'tooManyPages'],
])('a file with %s is refused as %s within the memory limit', (name, expectedOutcome) => {
  expect(runInLimitedProcess(BOMB_BUILDERS[name](), ['draw'])).toEqual({ draw: expectedOutcome });
});

test.each([
  ['a cyclic outline', { organize: 'done', split: 'done', merge: 'done' }],
  [
    'an outline 5,000 levels deep',
    { organize: 'tooComplex', split: 'tooComplex', merge: 'tooComplex' },
  ],
  ['outline items that share their children', { organize: 'done' }],
  ['fields that share their kids', { organize: 'tooComplex', findSignature: 'tooComplex' }],
  ['structure elements that share their kids', { organize: 'tooComplex' }],
  ['name tree nodes that share their kids', { organize: 'tooComplex' }],
  ['fields 5,000 levels deep', { fill: 'tooComplex' }],
  [
    'forms 5,000 levels deep',
    { compress: 'tooComplex', recognize: 'tooComplex', split: 'tooComplex' },
  ],
  ['forms that double 60 times', { compress: 'tooComplex', recognize: 'done', split: 'done' }],
  ['content of 5 million operands', { compress: 'tooComplex' }],
  ['content with an array of 5 million strings', { recognize: 'tooComplex' }],
  ['content that saves its state 5 million times', { compress: 'tooComplex' }],
  ['content of a million different numbers', { recognize: 'done' }],
  ['content of 2 million invisible strings', { recognize: 'tooComplex' }],
  ['content of 2 million draws', { compress: 'tooComplex' }],
])('a file with %s ends as %j within the memory limit', (name, expectedOutcomes) => {
  const input = STRUCTURE_BOMB_BUILDERS[name]();
  expect(runInLimitedProcess(input, Object.keys(expectedOutcomes))).toEqual(expectedOutcomes);
});

test.each([
  ['too many words', 'tooManyWords', `<p>${'a '.repeat(MAX_WORD_COUNT + 1)}</p>`],
  ['too many pages', 'tooManyPages', `<h1>${'<br>'.repeat(160_000)}End</h1>`],
])('text with %s is refused as %s within the memory limit', (_, expectedOutcome, html) => {
  expect(runInLimitedProcess(html, ['exportText'])).toEqual({ exportText: expectedOutcome });
});

test('a batch past the image limit is refused before any image is read', () => {
  expect(() => createImagePdf(Array(MAX_BATCH_IMAGE_COUNT + 1), {})).toThrow(
    expect.objectContaining({ code: 'tooManyImages' }),
  );
});

test('a file with too many pages to edit can still be inspected', async () => {
  const source = createMemorySource(BOMB_BUILDERS['5,001 pages']());
  expect(await inspectPdf(source)).toMatchObject({ pageCount: 5001 });
});

test('a file past the size limit can be inspected but not edited', async () => {
  const smallPdf = buildTextPdf(['one']);
  const text = decodeBinaryText(smallPdf);
  const tail = encodeBinaryText(text.slice(text.lastIndexOf('startxref')));
  const bytes = new Uint8Array(MAX_EDITABLE_BYTES + 1);
  bytes.set(smallPdf);
  bytes.set(tail, bytes.length - tail.length);
  const source = createMemorySource(bytes);
  expect(await inspectPdf(source)).toMatchObject({ pageCount: 1 });
  await expect(openPdf(source)).rejects.toMatchObject({ code: 'fileTooLarge' });
});

test('a chain of 20,000 references that ends in a cycle is written without recursion', async () => {
  const chain = Array.from({ length: 20_000 }, (_, index) => `<< /Next ${index + 5} 0 R >>`);
  const input = buildRawPdf([
    '<< /Pages 2 0 R /Chain 4 0 R >>',
    '<< /Kids [3 0 R] /Count 1 >>',
    '<< /MediaBox [0 0 9 9] >>',
    ...chain,
    '<< /Last true /Next 4 0 R >>',
  ]);
  expect(decodeBinaryText(await rewriteBytes(input))).toContain('/Last true');
});
