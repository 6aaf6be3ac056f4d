import { flattenShadows } from './flattenShadows';
import { runImaging } from './imaging';
import { convertMatToPixels, convertPixelsToMat } from './operations';

const SIDE_PX = 400;

/** Returns a function that reads the flattened image's gray level. */
async function flattenImage(getLevel) {
  const data = new Uint8Array(SIDE_PX * SIDE_PX * 4).map((_, index) =>
    index % 4 === 3 ? 255 : getLevel((index >> 2) % SIDE_PX, Math.floor(index / 4 / SIDE_PX)),
  );
  const output = await runImaging((imaging) => {
    const image = convertPixelsToMat(imaging, { data, width: SIDE_PX, height: SIDE_PX });
    return convertMatToPixels(imaging, flattenShadows(imaging, image));
  });
  return (x, y) => output.data[(y * SIDE_PX + x) * 4];
}

test('paper becomes white and ink stays dark, in light and in shadow', async () => {
  const getLevel = await flattenImage((x, y) => (x < 200 ? 220 : 110) * (y % 40 < 3 ? 0.2 : 1));

  expect([getLevel(100, 60), getLevel(300, 60)]).toEqual([255, 255]);
  expect([getLevel(100, 81), getLevel(300, 81)]).toEqual([51, 51]);
});

test('a large black area stays dark', async () => {
  const getLevel = await flattenImage((x, y) => (x < 100 && y < 100 ? 15 : 220));

  expect(getLevel(50, 50)).toBeLessThan(70);
});

test('an OpenCV failure becomes an Error with its message', async () => {
  const resizeEmptyImage = runImaging(({ cv, createMat }) =>
    cv.resize(createMat(), createMat(), new cv.Size(1, 1)),
  );

  await expect(resizeEmptyImage).rejects.toThrow(/ssize\.empty/);
});
