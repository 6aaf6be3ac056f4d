import { execFileSync } from 'node:child_process';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { buildSync } from 'esbuild';

import { BOMB_BUILDERS } from '../../../test/pdf/bombs';
import { buildRawPdf, buildTextPdf } from '../../../test/pdf/fixtures';
import { rewriteBytes } from '../../../test/pdf/memoryFiles';
import { MAX_EDITABLE_BYTES } from '../../core/limits';
import { createMemorySource } from '../../services/fileSystem';
import { decodeBinaryText, encodeBinaryText } from '../binaryText';
import { inspectPdf } from './inspectPdf';
import { openPdf } from './openPdf';

const HEAP_LIMIT_MB = 96;
/** Includes Node itself and typed arrays, which are outside the heap. */
const RESIDENT_LIMIT_MB = 350;

const directory = mkdtempSync(join(tmpdir(), 'sheaf-limits-'));
const scriptPath = join(directory, 'editFile.js');

beforeAll(() => {
  const entryPoints = [require.resolve('../../../test/pdf/editFile.ts')];
  buildSync({ entryPoints, outfile: scriptPath, bundle: true, platform: 'node' });
});
afterAll(() => rmSync(directory, { recursive: true }));

function editInLimitedProcess(input) {
  const command = [process.execPath, `--max-old-space-size=${HEAP_LIMIT_MB}`, scriptPath];
  // On Linux a direct child inherits this process's peak memory, so a shell starts it.
  return JSON.parse(execFileSync('sh', ['-c', '"$@" || exit', 'sh', ...command], { input }));
}

test.each([
  ['a cyclic page tree', 'damagedPdf'],
  ['a page tree 5,000 levels deep', 'tooComplex'],
  ['a page tree that doubles 60 times', 'damagedPdf'],
  ['arrays nested 100,000 deep', 'tooComplex'],
  ['content that inflates to 200 MB', 'tooComplex'],
  ['a 10 MB content stream used 1,000 times', 'tooComplex'],
  ['an object stream of 20 million dictionaries', 'tooComplex'],
  ['an object stream of 900,000 dictionaries', 'tooComplex'],
  ['a cross-reference of 15 million objects', 'tooComplex'],
  ['overlapping objects', 'tooComplex'],
  ['5,001 pages', 'tooManyPages'],
])('a file with %s is refused as %s within the memory limit', (name, expectedOutcome) => {
  const { outcome, peakMb } = editInLimitedProcess(BOMB_BUILDERS[name]());
  expect(outcome).toBe(expectedOutcome);
  expect(peakMb).toBeLessThan(RESIDENT_LIMIT_MB);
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
