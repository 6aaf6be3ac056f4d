import { AppError } from '../../core/errors';
import { convertToRadians, type Size } from '../../core/geometry';
import type { Task } from '../../core/task';
import { type Matrix, multiplyMatrices } from '../matrix';
import { layOutLines } from '../text/layOutLines';
import type { TextLine } from '../text/model';
import { getLineOutline, type LineOutline } from '../text/outlines';
import type { TextShaper } from '../text/shaper';

/** From 0 (black) to 1 (white). */
export const WATERMARK_GRAY = 0.3;

const FONT_SIZE = 100;
/** The most that the rotated text takes of the page's width and height. */
const MAX_PAGE_SHARE = 0.8;
/** Keeps a word of one or two letters from covering the page. */
const MAX_FONT_SIZE_SHARE = 0.35;

/** The watermark's text, before it is fitted to a page. The preview and the PDF both draw this. */
export interface ShapedWatermark {
  line: TextLine;
  outline: LineOutline;
}

/** Fails with `emptyText` or `unsupportedCharacters`. */
export async function shapeWatermark(
  shaper: TextShaper,
  text: string,
  task?: Task,
): Promise<ShapedWatermark> {
  const spans = [{ text: text.replace(/[\s\u0085]+/g, ' ').trim(), isBold: true }];
  await shaper.loadFonts(spans, task);
  const [line] = layOutLines(shaper, spans, { fontSize: FONT_SIZE });
  const outline = line && getLineOutline(line);
  if (!line || !outline?.paths.length) throw new AppError('emptyText', 'text has no visible glyph');
  return { line, outline };
}

/**
 * Returns the matrix that centers the text on a page and sizes it to fit. Its target is the
 * displayed page with y up, and `rotationDeg` is counterclockwise.
 */
export function fitWatermark(
  { outline: { bounds } }: ShapedWatermark,
  rotationDeg: number,
  pageSize: Size,
): Matrix {
  const cos = Math.cos(convertToRadians(rotationDeg));
  const sin = Math.sin(convertToRadians(rotationDeg));
  const rotatedWidth = Math.abs(bounds.width * cos) + Math.abs(bounds.height * sin);
  const rotatedHeight = Math.abs(bounds.width * sin) + Math.abs(bounds.height * cos);
  const scale = Math.min(
    (MAX_PAGE_SHARE * pageSize.width) / rotatedWidth,
    (MAX_PAGE_SHARE * pageSize.height) / rotatedHeight,
    (MAX_FONT_SIZE_SHARE * Math.min(pageSize.width, pageSize.height)) / FONT_SIZE,
  );
  return multiplyMatrices(
    [1, 0, 0, 1, -bounds.x - bounds.width / 2, -bounds.y - bounds.height / 2],
    [scale * cos, scale * sin, -scale * sin, scale * cos, pageSize.width / 2, pageSize.height / 2],
  );
}
