import fc from 'fast-check';

import { areCornersValid, replaceCorner, WHOLE_PHOTO_CORNERS } from './corners';
import { createCornerStage } from './cornerStage';

const [topLeft, topRight, bottomRight, bottomLeft] = WHOLE_PHOTO_CORNERS;

test.each([
  ['the whole photo', WHOLE_PHOTO_CORNERS, true],
  ['a corner outside the photo', replaceCorner(WHOLE_PHOTO_CORNERS, 0, { x: -0.1, y: 0.2 }), true],
  ['crossed sides', [topLeft, bottomRight, topRight, bottomLeft], false],
  ['a mirrored outline', [topRight, topLeft, bottomLeft, bottomRight], false],
  ['a concave outline', replaceCorner(WHOLE_PHOTO_CORNERS, 0, { x: 0.7, y: 0.7 }), false],
  ['two corners at one point', replaceCorner(WHOLE_PHOTO_CORNERS, 0, topRight), false],
])('the validity of %s', (_, corners, expected) => {
  expect(areCornersValid(corners)).toBe(expected);
});

test('no drag moves a handle off the stage', () => {
  const side = fc.integer({ min: 1, max: 8000 });
  const distance = fc.integer({ min: -2000, max: 2000 });
  const outsideCorner = { x: -0.2, y: 1.1 };

  fc.assert(
    fc.property(side, side, distance, distance, (width, height, x, y) => {
      const stage = createCornerStage({ width: 300, height: 400 }, { width, height }, [
        outsideCorner,
      ]);
      const handle = stage.convertToStage(stage.moveCorner(outsideCorner, { x, y }));
      return Math.min(handle.x, handle.y, 300 - handle.x, 400 - handle.y) >= 22;
    }),
  );
});
