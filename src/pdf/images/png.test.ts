import fc from 'fast-check';

import { createQuadrantImage } from '../../../test/images/fixtures';
import { createMemorySource } from '../../services/fileSystem';
import { parsePng } from './png';

const parsePngBytes = (bytes) => parsePng(createMemorySource(bytes));

test('a PNG that declares billions of pixels is unreadable', async () => {
  const png = await createQuadrantImage().ensureAlpha().png().toBuffer();
  png.writeUInt32BE(100_000, 16);
  png.writeUInt32BE(100_000, 20);

  expect(() => parsePngBytes(png)).toThrow(expect.objectContaining({ code: 'unreadableImage' }));
});

test('a corrupted or truncated PNG is either unreadable or parsed into ranges within the file', async () => {
  const original = await createQuadrantImage()
    .withIccProfile('p3')
    .png({ palette: true })
    .toBuffer();
  const mutations = fc.array(fc.tuple(fc.nat(original.length - 1), fc.nat(255)), { maxLength: 10 });

  fc.assert(
    fc.property(mutations, fc.option(fc.nat(original.length), { freq: 2 }), (changes, end) => {
      const bytes = Buffer.from(original).subarray(0, end ?? undefined);
      for (const [offset, value] of changes) bytes[offset] = value;
      try {
        const ranges = parsePngBytes(bytes)?.ranges ?? [];
        return ranges.every(({ offset, length }) => offset + length <= bytes.length);
      } catch (error) {
        return error.code === 'unreadableImage';
      }
    }),
    { numRuns: 2000 },
  );
});
