import fc from 'fast-check';

import { convertRectToQuad } from '../../../src/core/geometry';
import { createView, getPageCorners } from '../../../test/images/camera';
import { createRandom } from '../../../test/images/random';
import { estimateAspectRatio, getFlatPageSize } from './pageProportions';

const FRAME = { width: 3000, height: 4000 };

test('the proportions of a tilted page are recovered to within 3%', () => {
  fc.assert(
    fc.property(fc.nat(), fc.integer({ min: 250, max: 1400 }), (seed, width) => {
      const page = { width, height: 1000 };
      const corners = getPageCorners(createView(createRandom(String(seed)), page, FRAME, 0), page);

      expect(Math.abs(estimateAspectRatio(corners, FRAME) / (width / 1000) - 1)).toBeLessThan(0.03);
    }),
  );
});

test('a page that faces the camera keeps its size', () => {
  const corners = convertRectToQuad({ x: 100, y: 300, width: 2100, height: 2970 });

  expect(getFlatPageSize(corners, FRAME)).toEqual({ width: 2100, height: 2970 });
});
