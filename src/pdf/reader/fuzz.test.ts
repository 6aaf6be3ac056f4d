import fc from 'fast-check';

import { replaceText } from '../../../test/pdf/fixtures';
import { openBytes, rewriteBytes } from '../../../test/pdf/memoryFiles';
import { encryptWithQpdf, transformWithQpdf } from '../../../test/pdf/readers';
import { buildConfidentialPdf, QPDF_ENCRYPTIONS } from '../../../test/pdf/sampleFiles';
import { AppError } from '../../core/errors';
import { createMemorySource } from '../../services/fileSystem';
import { decodeBinaryText, encodeBinaryText } from '../binaryText';
import { inspectPdf } from './inspectPdf';

const HOSTILE_TOKENS = [
  ...[
    '<<',
    '>>',
    '[',
    ']',
    '(',
    ')',
    '<',
    '%',
    '/',
    '\\',
    'null',
    'true',
    'obj',
    'stream',
    'endstream',
  ],
  ...['0', '-1', '1.5', '4', '99999999999', '9'.repeat(400), '1 0 R', '2 0 R', '4 0 R', '99 0 R'],
  ...[
    '()',
    '<00>',
    '[]',
    '<<>>',
    '[1 0 R]',
    '/Identity',
    '/Crypt',
    '/Kids',
    '/Pages',
    '/constructor',
  ],
];

const plainPdf = buildConfidentialPdf();
const packedPdf = transformWithQpdf(plainPdf, ['--object-streams=generate', '--static-id']);
const uncompressedPdf = transformWithQpdf(packedPdf, ['--stream-data=uncompress', '--static-id']);

const mutation = fc.record({
  position: fc.noBias(fc.nat()),
  removedLength: fc.nat(12),
  replacement: fc.oneof(
    fc.constantFrom(...HOSTILE_TOKENS).map((token) => ` ${token} `),
    fc.uint8Array({ maxLength: 4 }).map(decodeBinaryText),
  ),
  keepsOffsets: fc.boolean(),
});

function applyMutation(text, { position, removedLength, replacement, keepsOffsets }) {
  const start = position % text.length;
  const end = start + (keepsOffsets ? replacement.length : removedLength);
  return text.slice(0, start) + replacement + text.slice(end);
}

function ignoreAppError(error) {
  if (!(error instanceof AppError)) throw error;
}

/** The file must be refused with a cause, or written so that all of its pages open again. */
async function expectRefusedOrRewritten(bytes, password) {
  await inspectPdf(createMemorySource(bytes), password).catch(ignoreAppError);
  const output = await rewriteBytes(bytes, password).catch(ignoreAppError);
  if (!output) return;
  const expectedCount = (await openBytes(bytes, password)).getPages().length;
  expect((await openBytes(output, password)).getPages()).toHaveLength(expectedCount);
}

test.each([
  ['a cross-reference table', plainPdf],
  ['object streams', packedPdf],
  ['uncompressed object streams', uncompressedPdf],
])('a mutated file with %s is refused or rewritten', (_, bytes) =>
  fc.assert(
    fc.asyncProperty(fc.array(mutation, { minLength: 1, maxLength: 4 }), (mutations) =>
      expectRefusedOrRewritten(
        encodeBinaryText(mutations.reduce(applyMutation, decodeBinaryText(bytes))),
      ),
    ),
    { numRuns: 400 },
  ),
);

test.each(['RC4-40', 'RC4-128', 'AES-128', 'AES-256 revision 5'])(
  'an encryption dictionary of %s with a hostile value is refused or rewritten',
  (name) => {
    const bytes = encryptWithQpdf(plainPdf, 'user', { encryption: QPDF_ENCRYPTIONS[name] });
    const keys = [
      'V',
      'R',
      'P',
      'O',
      'U',
      'OE',
      'UE',
      'Length',
      'CF',
      'CFM',
      'StmF',
      'StrF',
      'EFF',
    ];
    const entry = fc.tuple(fc.constantFrom(...keys), fc.constantFrom(...HOSTILE_TOKENS));
    return fc.assert(
      fc.asyncProperty(fc.array(entry, { minLength: 1, maxLength: 2 }), (entries) => {
        const text = entries.map(([key, value]) => `/${key} ${value}`).join(' ');
        // The last of two entries with the same key wins, and /V is the dictionary's last.
        return expectRefusedOrRewritten(replaceText(bytes, /\/V \d /, `$& ${text} `), 'user');
      }),
    );
  },
);
