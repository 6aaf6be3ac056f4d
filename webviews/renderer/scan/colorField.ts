import type { Point } from '../../../src/core/geometry';
import type { Imaging, Mat } from '../imaging/imaging';

/**
 * Natural logarithms of the red, green and blue levels. A shadow shifts all three by the same
 * amount, so the difference of two colors is the same in light and in shadow.
 */
export type LogColor = readonly [number, number, number];

export interface ColorField {
  width: number;
  height: number;
  /** A point outside the image has the color of the nearest pixel. */
  getColor(point: Point): LogColor;
}

/** Added to each level, so that sensor noise in black areas does not read as contrast. */
const LEVEL_OFFSET = 12;
const LOG_LEVELS = Float32Array.from({ length: 256 }, (_, level) => Math.log(level + LEVEL_OFFSET));

/** Shadows are lit by the sky or by other lamps, so they differ in tint from the lit paper. */
const MAX_PAPER_TINT = 0.24;
const MAX_SHADOW_DEPTH = Math.log(3);

/** `image` is RGB or RGBA. */
export function createColorField(image: Mat): ColorField {
  const { cols: width, rows: height } = image;
  const channelCount = image.channels();
  const levels = image.data.slice();
  return {
    width,
    height,
    getColor({ x, y }) {
      const column = Math.min(Math.max(Math.floor(x), 0), width - 1);
      const row = Math.min(Math.max(Math.floor(y), 0), height - 1);
      const offset = (row * width + column) * channelCount;
      return [
        LOG_LEVELS[levels[offset]!]!,
        LOG_LEVELS[levels[offset + 1]!]!,
        LOG_LEVELS[levels[offset + 2]!]!,
      ];
    },
  };
}

export function getBrightness([red, green, blue]: LogColor): number {
  return (red + green + blue) / 3;
}

export function subtractColors(first: LogColor, second: LogColor): LogColor {
  return [first[0] - second[0], first[1] - second[1], first[2] - second[2]];
}

/** The distance of `color` from gray. */
export function getTint(color: LogColor): number {
  return Math.max(...color) - Math.min(...color);
}

/** The largest difference between the two colors in one channel. */
export function getContrast(first: LogColor, second: LogColor): number {
  return Math.max(
    Math.abs(first[0] - second[0]),
    Math.abs(first[1] - second[1]),
    Math.abs(first[2] - second[2]),
  );
}

/** True if `color` could be `paperColor` in another light. */
export function isPaperColor(color: LogColor, paperColor: LogColor): boolean {
  const difference = subtractColors(color, paperColor);
  return getTint(difference) < MAX_PAPER_TINT && getBrightness(difference) > -MAX_SHADOW_DEPTH;
}

export function getMedian(values: readonly number[]): number {
  return Float64Array.from(values).sort()[values.length >> 1] ?? 0;
}

export function getMedianColor(colors: readonly LogColor[]): LogColor {
  const getChannel = (channel: 0 | 1 | 2) => getMedian(colors.map((color) => color[channel]));
  return [getChannel(0), getChannel(1), getChannel(2)];
}

/** Returns a binary image of the size of `field` that is set where `predicate` holds. */
export function createMask(
  { cv, own }: Imaging,
  { width, height }: ColorField,
  predicate: (pixelCenter: Point) => boolean,
): Mat {
  const mask = own(new cv.Mat(height, width, cv.CV_8UC1));
  const levels = mask.data;
  for (let row = 0; row < height; row++) {
    for (let column = 0; column < width; column++) {
      levels[row * width + column] = predicate({ x: column + 0.5, y: row + 0.5 }) ? 255 : 0;
    }
  }
  return mask;
}
