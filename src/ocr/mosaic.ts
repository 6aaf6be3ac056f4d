import { minBy } from 'es-toolkit/array';

import {
  clamp,
  convertRectToQuad,
  getDistance,
  mapQuad,
  type Point,
  type Quad,
  type Rect,
  type Rotation,
  type Size,
} from '../core/geometry';
import type { OcrWord } from '../services/ocr';
import type { Mosaic, ScanLine, Tile, TileFilter } from '../services/ocrImageCalls';
import { getQuadCenter, getQuadHeight, getQuadPoint, getQuadWidth, turnQuad } from '../core/quads';

/*
 * Tesseract's own layout analysis skips table cells, labels and small headings, and its accuracy
 * depends on the size of the print. A mosaic avoids both: it is an image of the lines of a scan,
 * cut out, levelled, scaled to one size and set in a single column.
 */

const LETTER_HEIGHT_PX = 24;
const ROW_WIDTH_PX = 1400;
const MAX_TILE_WIDTH_PX = 5000;
const MAX_MOSAIC_HEIGHT_PX = 3000;
const MARGIN_PX = 20;
const TILE_GAP_PX = 24;
const ROW_GAP_PX = 16;

/** A line and how to draw it. */
export interface Strip {
  line: ScanLine;
  filter: TileFilter;
  /** Scales the line's width relative to its height. */
  stretch: number;
}

/** A word in the pixels of the prepared scan. */
export type ScanWord = Pick<OcrWord, 'text' | 'quad' | 'confidence' | 'isUncertain'>;

export function createStrip(line: ScanLine): Strip {
  return { line, filter: 'none', stretch: 1 };
}

export function flipLine({ quad, letterHeight, bodyTop, bodyBottom }: ScanLine): ScanLine {
  const height = getQuadHeight(quad);
  return {
    quad: turnQuad(quad, 180),
    letterHeight,
    bodyTop: height - bodyBottom,
    bodyBottom: height - bodyTop,
  };
}

/** Returns the tile with its target relative to the start of its baseline. */
function createTile({ line, filter, stretch }: Strip): Tile {
  const width = getQuadWidth(line.quad) * stretch;
  const scale = Math.min(LETTER_HEIGHT_PX / line.letterHeight, MAX_TILE_WIDTH_PX / width);
  const target = {
    x: 0,
    y: -Math.round(line.bodyBottom * scale),
    width: Math.ceil(width * scale),
    height: Math.ceil(getQuadHeight(line.quad) * scale),
  };
  return { source: line.quad, target, filter };
}

const getRight = ({ target }: Tile) => target.x + target.width;
const getBottom = ({ target }: Tile) => target.y + target.height;

/** Short strips share a row, because Tesseract takes a lone digit or letter for noise. */
function fillRows(strips: readonly Strip[]): Tile[][] {
  const rows: Tile[][] = [];
  for (const tile of strips.map(createTile)) {
    const previous = rows.at(-1)?.at(-1);
    const x = previous ? getRight(previous) + TILE_GAP_PX : Infinity;
    const fits = x + tile.target.width <= ROW_WIDTH_PX;
    tile.target.x = fits ? x : MARGIN_PX;
    if (fits) rows.at(-1)!.push(tile);
    else rows.push([tile]);
  }
  return rows;
}

/** Returns mosaics whose tiles, in order, correspond to `strips`. */
export function arrangeStrips(strips: readonly Strip[]): Mosaic[] {
  const mosaics: Mosaic[] = [];
  for (const row of fillRows(strips)) {
    if ((mosaics.at(-1)?.size.height ?? Infinity) > MAX_MOSAIC_HEIGHT_PX) {
      mosaics.push({ size: { width: 0, height: MARGIN_PX }, tiles: [] });
    }
    const { size, tiles } = mosaics.at(-1)!;
    const baseline = size.height - Math.min(...row.map(({ target }) => target.y));
    for (const { target } of row) target.y += baseline;
    tiles.push(...row);
    size.width = Math.max(size.width, getRight(row.at(-1)!) + MARGIN_PX);
    size.height = Math.max(...row.map(getBottom)) + ROW_GAP_PX;
  }
  return mosaics;
}

/** Returns a mosaic of the whole scan, whose text runs in the direction `rotation`. */
export function arrangeWholeScan(scanSize: Size, rotation: Rotation): Mosaic {
  const source = turnQuad(convertRectToQuad({ x: 0, y: 0, ...scanSize }), rotation);
  const size = { width: getQuadWidth(source), height: getQuadHeight(source) };
  return { size, tiles: [{ source, target: { x: 0, y: 0, ...size }, filter: 'none' }] };
}

function getDistanceToRect(point: Point, { x, y, width, height }: Rect): number {
  return getDistance(point, { x: clamp(point.x, x, x + width), y: clamp(point.y, y, y + height) });
}

function convertToSource({ source, target }: Tile, quad: Quad): Quad {
  return mapQuad(quad, ({ x, y }) =>
    getQuadPoint(source, {
      x: clamp((x - target.x) / target.width, 0, 1),
      y: (y - target.y) / target.height,
    }),
  );
}

/** Returns the words of each tile. */
export function locateWords({ tiles }: Mosaic, words: readonly OcrWord[]): ScanWord[][] {
  const wordsByTile = new Map(tiles.map((tile): [Tile, ScanWord[]] => [tile, []]));
  for (const { text, quad, confidence, isUncertain } of words) {
    const center = getQuadCenter(quad);
    const tile = minBy(tiles, ({ target }) => getDistanceToRect(center, target));
    if (tile)
      wordsByTile
        .get(tile)
        ?.push({ text, quad: convertToSource(tile, quad), confidence, isUncertain });
  }
  return [...wordsByTile.values()];
}
