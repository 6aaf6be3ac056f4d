import { clamp, type Point } from '../../../src/core/geometry';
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
  /** The change over two pixels in the channel that changes most. */
  getGradient(point: Point): Point;
}

/** Added to each level, so that sensor noise in black areas does not read as contrast. */
const LEVEL_OFFSET = 12;
const LOG_LEVELS = Float32Array.from({ length: 256 }, (_, level) => Math.log(level + LEVEL_OFFSET));

/** Shadows are lit by the sky or by other lamps, so they differ in tint from the lit paper. */
const MAX_PAPER_TINT = 0.24;
const MAX_SHADOW_DEPTH = Math.log(3);
const SAMPLE_STEP_PX = 6;

/** `image` is RGB or RGBA. */
export function createColorField(image: Mat): ColorField {
  const { cols: width, rows: height } = image;
  const channelCount = image.channels();
  const logs = new Float32Array(image.data).map((level) => LOG_LEVELS[level]!);
  const getOffset = (x: number, y: number) =>
    (clamp(Math.floor(y), 0, height - 1) * width + clamp(Math.floor(x), 0, width - 1)) *
    channelCount;
  return {
    width,
    height,
    getColor({ x, y }) {
      const offset = getOffset(x, y);
      return [logs[offset]!, logs[offset + 1]!, logs[offset + 2]!];
    },
    getGradient({ x, y }) {
      const [left, right] = [getOffset(x - 1, y), getOffset(x + 1, y)];
      const [above, below] = [getOffset(x, y - 1), getOffset(x, y + 1)];
      let strongest = { x: 0, y: 0 };
      for (let channel = 0; channel < 3; channel++) {
        const dx = logs[right + channel]! - logs[left + channel]!;
        const dy = logs[below + channel]! - logs[above + channel]!;
        if (dx ** 2 + dy ** 2 > strongest.x ** 2 + strongest.y ** 2) strongest = { x: dx, y: dy };
      }
      return strongest;
    },
  };
}

export function getBrightness([red, green, blue]: LogColor): number {
  return (red + green + blue) / 3;
}

function subtractColors(first: LogColor, second: LogColor): LogColor {
  return [first[0] - second[0], first[1] - second[1], first[2] - second[2]];
}

/** The distance of `color` from gray. */
function getTint(color: LogColor): number {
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

/** Paper is the brightest thing among `colors`: returns the median of their brightest quarter. */
export function estimatePaperColor(colors: readonly LogColor[]): LogColor {
  const brightest = [...colors]
    .sort((first, second) => getBrightness(second) - getBrightness(first))
    .slice(0, Math.ceil(colors.length / 4));
  const getChannel = (channel: 0 | 1 | 2) => getMedian(brightest.map((color) => color[channel]));
  return [getChannel(0), getChannel(1), getChannel(2)];
}

/** Returns a sparse grid of points that covers the field. */
export function sampleField({ width, height }: ColorField): Point[] {
  const points: Point[] = [];
  for (let y = 0; y < height; y += SAMPLE_STEP_PX) {
    for (let x = 0; x < width; x += SAMPLE_STEP_PX) points.push({ x, y });
  }
  return points;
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
