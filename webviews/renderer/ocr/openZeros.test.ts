import sharp from 'sharp';

import { runImaging } from '../imaging/imaging';
import { openZeros } from './openZeros';

const [WIDTH, HEIGHT] = [24, 32];
const OVAL = '<ellipse cx="12" cy="16" rx="6.5" ry="11"/>';

test.each([
  ['a slashed zero is opened', `${OVAL}<path d="M16 8 8 24"/>`, true],
  ['an 8 is kept', '<circle cx="12" cy="10.5" r="5.5"/><circle cx="12" cy="21.5" r="5.5"/>', false],
  ['a box with a bar is kept', '<path d="M6 5h12v22H6zM6 16h12"/>', false],
])('%s', async (_title, shapes, isOpened) => {
  const svg = `<svg width="${WIDTH}" height="${HEIGHT}"><g fill="none" stroke="black" stroke-width="3">${shapes}</g></svg>`;
  const pixels = await sharp(Buffer.from(svg))
    .flatten({ background: 'white' })
    .grayscale()
    .raw()
    .toBuffer();

  const centerLevel = await runImaging((imaging) => {
    const tile = imaging.own(imaging.cv.matFromArray(HEIGHT, WIDTH, imaging.cv.CV_8UC1, pixels));
    openZeros(imaging, tile);
    return tile.ucharAt(HEIGHT / 2, WIDTH / 2);
  });

  expect(centerLevel > 128).toBe(isOpened);
});
