import sharp from 'sharp';

export type Rgb = readonly [number, number, number];

export const COLORS = {
  red: [220, 30, 30],
  green: [30, 180, 60],
  blue: [30, 60, 220],
  yellow: [240, 220, 40],
  white: [255, 255, 255],
} satisfies Record<string, Rgb>;

export const GPS_MARKER = 'SECRET-LOCATION';

/** For sharp's `withExif`. */
export const LOCATION_EXIF = {
  IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '51/1 30/1 3230/100', GPSMapDatum: GPS_MARKER },
};

/** Names the nearest of `COLORS`, since compression and color conversion shift them a little. */
export function getColorName(pixel: ArrayLike<number>): string {
  const getError = (color: Rgb) =>
    Math.hypot(...color.map((level, index) => level - pixel[index]!));
  const [name, color] = Object.entries(COLORS).reduce((best, next) =>
    getError(next[1]) < getError(best[1]) ? next : best,
  );
  return getError(color) < 80 ? name : `rgb(${Array.from(pixel).join()})`;
}

export function createSolidImage([r, g, b]: Rgb, width = 60, height = 80) {
  return sharp({ create: { width, height, channels: 3, background: { r, g, b } } });
}

/** The quadrants are red, green, blue and yellow in reading order. */
export function createQuadrantImage(width = 80, height = 48) {
  const colors = [COLORS.red, COLORS.green, COLORS.blue, COLORS.yellow];
  const pixels = Buffer.alloc(width * height * 3);
  for (let index = 0; index < width * height; index++) {
    const [isRight, isBottom] = [index % width >= width / 2, index >= (width * height) / 2];
    pixels.set(colors[Number(isRight) + 2 * Number(isBottom)]!, index * 3);
  }
  return sharp(pixels, { raw: { width, height, channels: 3 } });
}

interface Bitmap {
  width: number;
  height: number;
  getPixel(x: number, y: number): ArrayLike<number>;
}

/** Names the color at the center of each quadrant, in reading order. */
export function getQuadrantColors({ width, height, getPixel }: Bitmap): string[] {
  return [0.25, 0.75].flatMap((y) =>
    [0.25, 0.75].map((x) => getColorName(getPixel(Math.floor(x * width), Math.floor(y * height)))),
  );
}

/** Decodes an image file upright, with sharp. */
export async function decodeBitmap(bytes: Uint8Array) {
  const { data, info } = await sharp(bytes, { autoOrient: true })
    .toColourspace('srgb')
    .removeAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  const { width, height } = info;
  const getPixel = (x: number, y: number) => [
    ...data.subarray((y * width + x) * 3, (y * width + x + 1) * 3),
  ];
  return { data, width, height, getPixel };
}

/** Returns `jpeg` with a further segment after its start marker. */
export function insertSegment(jpeg: Buffer, marker: number, payload: Buffer): Buffer {
  const header = Buffer.from([0xff, marker, 0, 0]);
  header.writeUInt16BE(payload.length + 2, 2);
  return Buffer.concat([jpeg.subarray(0, 2), header, payload, jpeg.subarray(2)]);
}

export function convertToPickedFile(buffer: Buffer, index = 0) {
  return { name: `IMG_${index}.jpeg`, mimeType: 'image/jpeg', buffer };
}
