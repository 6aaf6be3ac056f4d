import fc from 'fast-check';
import sharp from 'sharp';

import { createQuadrantImage } from '../../../test/images/fixtures';
import { createImageTestContext } from '../../../test/images/imageServices';
import { generateWholePhoto } from '../../../test/images/photos';
import { createTask } from '../../core/task';
import { getEmbeddedLength, getUprightSize } from './embeddableImage';
import { createImageConverter } from './imageConverter';
import { exceedsSizeLimit, findLengthCap, shrinkToLimit } from './sizeLimit';

const getSum = (values) => values.reduce((sum, value) => sum + value, 0);

test('capped lengths use as much of the total as they can, and no more', () => {
  fc.assert(
    fc.property(fc.array(fc.nat(1e7), { maxLength: 200 }), fc.nat(1e8), (lengths, total) => {
      const cap = findLengthCap(lengths, total);
      const cappedSum = getSum(lengths.map((length) => Math.min(length, cap)));
      expect(cappedSum).toBeCloseTo(Math.min(total, getSum(lengths)), 2);
    }),
  );
});

test('only the large images of a batch over the limit are re-encoded, upright', async () => {
  const { services, writePickedFile } = await createImageTestContext();
  const converter = createImageConverter(services);
  const photo = sharp(await generateWholePhoto('emptyDesk', 1)).withMetadata({ orientation: 6 });
  const large = await converter.load(
    await writePickedFile(await photo.jpeg({ quality: 98 }).toBuffer()),
  );
  const small = await converter.load(
    await writePickedFile(await createQuadrantImage().jpeg().toBuffer()),
  );
  const maxBytes = getEmbeddedLength(large) / 10;

  const results = await shrinkToLimit([large, small], converter, createTask(), maxBytes);

  expect(exceedsSizeLimit(results, maxBytes)).toBe(false);
  expect(results[1]).toBe(small);
  const { width, height } = getUprightSize(results[0]);
  expect(width / height).toBeCloseTo(4 / 3, 1);
});
