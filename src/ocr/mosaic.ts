import { minBy } from 'es-toolkit/array';
import { sumBy } from 'es-toolkit/math';

import {
  clamp,
  convertRectToQuad,
  getDistance,
  getRectCenter,
  mapQuad,
  type Point,
  type Quad,
  type Rect,
  type Rotation,
  type Size,
} from '../core/geometry';
import type { OcrWord } from '../services/ocr';
import type { Mosaic, Tile } from '../services/ocrImageCalls';
import { getQuadCenter, getQuadHeight, getQuadPoint, getQuadWidth, turnQuad } from '../core/quads';
import type { Strip } from './strips';

/*
 * Tesseract's own layout analysis skips table cells, labels and small headings, and its accuracy
 * depends on the size of the print. A mosaic avoids both: it is an image of the lines of a scan,
 * cut out, levelled, scaled to one size and set in a single column.
 */

const LETTER_HEIGHT_PX = 24;
const MIN_ROW_WIDTH_PX = 200;
const MAX_TILE_WIDTH_PX = 5000;
const MAX_MOSAIC_HEIGHT_PX = 3000;
const MARGIN_PX = 20;
const TILE_GAP_PX = 22;
const TILE_PADDING_PX = 5;
const ROW_GAP_PX = 16;

/** A word in the pixels of the prepared scan. */
export type ScanWord = Omit<OcrWord, 'box'>;

/** Returns the tile with its target relative to the start of its baseline. */
function createTile(strip: Strip): Tile {
  const { quad, baseline, letterHeight, stretch, filter, opensZeros } = strip;
  const heightPx = LETTER_HEIGHT_PX * (strip.scale ?? 1);
  const width = getQuadWidth(quad) * stretch;
  const scale = Math.min(heightPx / letterHeight, MAX_TILE_WIDTH_PX / width);
  const target = {
    x: 0,
    y: -Math.round(baseline * scale),
    width: Math.ceil(width * scale),
    height: Math.ceil(getQuadHeight(quad) * scale),
  };
  return { source: quad, target, filter, opensZeros };
}

const getRight = ({ target }: Tile) => target.x + target.width;
const getBottom = ({ target }: Tile) => target.y + target.height;

/** Short strips share a row, because Tesseract takes a lone digit or letter for noise. */
function fillRows(strips: readonly Strip[]): Tile[][] {
  const rows: Tile[][] = [];
  strips.forEach((strip, index) => {
    const tile = createTile(strip);
    const previous = rows.at(-1)?.at(-1);
    const sharesRow =
      previous &&
      getRight(previous) < MIN_ROW_WIDTH_PX &&
      strip.isDoubtful === strips[index - 1]?.isDoubtful;
    tile.target.x = sharesRow ? getRight(previous) + TILE_GAP_PX : MARGIN_PX;
    if (sharesRow) rows.at(-1)!.push(tile);
    else rows.push([tile]);
  });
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

/** The engine may read a row of single digits as one number. Each tile gets its share back. */
function splitAmongTiles(word: OcrWord, tiles: readonly Tile[]): [Tile, ScanWord][] {
  const getInkWidth = ({ target }: Tile) => Math.max(target.width - TILE_PADDING_PX, 1);
  const characters = Array.from(word.text);
  const getCharacterIndex = (tileCount: number) =>
    Math.round(
      (characters.length * sumBy(tiles.slice(0, tileCount), getInkWidth)) /
        sumBy(tiles, getInkWidth),
    );
  return tiles.map((tile, index) => {
    const text = characters.slice(getCharacterIndex(index), getCharacterIndex(index + 1)).join('');
    const quad = convertRectToQuad({ ...word.box, x: tile.target.x, width: tile.target.width });
    return [
      tile,
      { text, quad, confidence: word.confidence / 2, isUncertain: true, lineIndex: word.lineIndex },
    ];
  });
}

function assignToTiles(word: OcrWord, tiles: readonly Tile[]): [Tile, ScanWord][] {
  const { box, ...scanWord } = word;
  const [top, bottom] = [box.y, box.y + box.height];
  // Measuring the distance to every tile for every word would dominate the time of a table.
  const row = tiles.filter(({ target }) => target.y <= bottom && target.y + target.height >= top);
  const covered = row.filter(({ target }) => getDistanceToRect(getRectCenter(target), box) === 0);
  if (covered.length > 1) return splitAmongTiles(word, covered);
  const center = getQuadCenter(word.quad);
  const getTileDistance = ({ target }: Tile) => getDistanceToRect(center, target);
  const nearest = row.find((tile) => getTileDistance(tile) === 0) ?? minBy(tiles, getTileDistance);
  return nearest ? [[nearest, scanWord]] : [];
}

/** Returns the words of each tile. */
export function locateWords({ tiles }: Mosaic, words: readonly OcrWord[]): ScanWord[][] {
  const wordsByTile = new Map(tiles.map((tile): [Tile, ScanWord[]] => [tile, []]));
  for (const [tile, word] of words.flatMap((item) => assignToTiles(item, tiles))) {
    if (word.text) wordsByTile.get(tile)?.push({ ...word, quad: convertToSource(tile, word.quad) });
  }
  return [...wordsByTile.values()];
}
