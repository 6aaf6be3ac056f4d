import { groupBy, sortBy } from 'es-toolkit/array';

import type { Size } from '../../../src/core/geometry';
import type { Blob } from './ink';

/** On A4, a cell is 5 mm wide. Small print has about 12 blobs in one, and a halftone hundreds. */
const CELLS_PER_SIDE = 60;
const MAX_TEXT_CELL_BLOB_COUNT = 40;
const MAX_SPECK_SHARE = 0.25;
/** More than a newspaper page has letters. Finding lines takes quadratic time. */
const MAX_BLOB_COUNT = 16_000;

/** Leaves out the specks of halftone pictures and tinted boxes, and keeps the print on them. */
export function dropTexture(blobs: readonly Blob[], imageSize: Size): Blob[] {
  const cellSide = Math.max(imageSize.width, imageSize.height) / CELLS_PER_SIDE;
  const getCellIndex = ({ left, top }: Blob) =>
    Math.floor(top / cellSide) * CELLS_PER_SIDE + Math.floor(left / cellSide);
  const isLarge = ({ width, height }: Blob) => Math.max(width, height) > MAX_SPECK_SHARE * cellSide;
  const cells = sortBy(Object.values(groupBy(blobs, getCellIndex)), [(cell) => cell.length]);
  return cells
    .flatMap((cell) => (cell.length > MAX_TEXT_CELL_BLOB_COUNT ? cell.filter(isLarge) : cell))
    .slice(0, MAX_BLOB_COUNT);
}
