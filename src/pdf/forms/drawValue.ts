import { collectGraphemes } from 'unicode-segmenter/grapheme';

import type { Rect } from '../../core/geometry';
import { layOutLines } from '../text/layOutLines';
import type { TextLine } from '../text/model';
import type { TextShaper } from '../text/shaper';
import type { TextPainter } from '../text/textPainter';
import { type ChoiceField, getChoiceLabels, type TextField } from './model';
import { formatColor, formatRect, getContentRect } from './widgetGraphics';
import type { WidgetStyle } from './widgetStyle';

// Lengths are in points, in an appearance's space: the origin is at the bottom left.

const PADDING = 2;
const LINE_SPACING = 1.2;
const MAX_AUTO_FONT_SIZE = 12;
/** Text that overflows its field shrinks as far as this, so that all of it shows in print. */
const MIN_FONT_SIZE = 4;
const SHRINK_STEP = 0.92;
/** The color with which Acrobat marks the selected rows of a list. */
const SELECTION_COLOR = [0.6, 0.757, 0.855];
const MASK_CHARACTER = '•';

export interface TextTools {
  shaper: TextShaper;
  painter: TextPainter;
}

interface Canvas extends TextTools {
  style: WidgetStyle;
  /** The area inside the border. */
  box: Rect;
}

/** Returns the texts that the field shows: its value, or every row of a list. */
export function getShownTexts(field: TextField | ChoiceField): string[] {
  if (field.type === 'text') {
    const { value, isPassword } = field;
    return [isPassword ? MASK_CHARACTER.repeat(collectGraphemes(value).length) : value];
  }
  if (field.control === 'list') return field.options.map(({ label }) => label);
  return [getChoiceLabels(field, field.value).join(', ')];
}

function getLineFontSize({ style, box }: Canvas): number {
  if (style.fontSize) return Math.min(style.fontSize, box.height);
  return Math.min(MAX_AUTO_FONT_SIZE, box.height / LINE_SPACING);
}

function layOutLine({ shaper }: Canvas, text: string, fontSize: number): TextLine {
  const [line] = layOutLines(shaper, [{ text: text.replace(/\s/g, ' ') }], { fontSize });
  return line!;
}

function fitLine(canvas: Canvas, text: string, maxWidth: number): TextLine {
  const line = layOutLine(canvas, text, getLineFontSize(canvas));
  if (line.width <= maxWidth || line.fontSize <= MIN_FONT_SIZE) return line;
  return layOutLine(canvas, text, Math.max((line.fontSize * maxWidth) / line.width, MIN_FONT_SIZE));
}

/** Draws `line` centred vertically in `cell`. A line that is too wide shows its start. */
function drawInCell({ painter }: Canvas, line: TextLine, cell: Rect, alignment: number): string {
  const freeWidth = cell.width - line.width;
  const x = cell.x + freeWidth * (freeWidth < 0 ? Number(line.isRightToLeft) : alignment);
  return painter.drawLine(line, x, cell.y + (cell.height - line.ascent + line.descent) / 2);
}

function getPaddedBox({ box }: Canvas): Rect {
  const padding = Math.min(PADDING, box.width / 8);
  return { ...box, x: box.x + padding, width: box.width - 2 * padding };
}

function getRow(box: Rect, rowIndex: number, rowHeight: number): Rect {
  return { ...box, y: box.y + box.height - (rowIndex + 1) * rowHeight, height: rowHeight };
}

function drawSingleLine(canvas: Canvas, text: string): string {
  const box = getPaddedBox(canvas);
  return drawInCell(canvas, fitLine(canvas, text, box.width), box, canvas.style.alignment);
}

function drawComb(canvas: Canvas, text: string, cellCount: number): string {
  const { size, alignment } = canvas.style;
  const characters = collectGraphemes(text).slice(0, cellCount);
  const firstCellIndex = Math.floor((cellCount - characters.length) * alignment);
  const width = size.width / cellCount;
  return characters
    .map((character, index) => {
      const cell = { ...canvas.box, x: (firstCellIndex + index) * width, width };
      return drawInCell(canvas, fitLine(canvas, character, width), cell, 0.5);
    })
    .join('');
}

/** Wraps `text` at the largest size at which it fits, and returns the lines that show. */
function fitParagraphs(canvas: Canvas, text: string, box: Rect, fontSize: number): TextLine[] {
  const capacity = Math.max(Math.floor(box.height / (fontSize * LINE_SPACING)), 1);
  const lines: TextLine[] = [];
  // Each paragraph has its own direction.
  for (const paragraph of text.trimEnd().split('\n')) {
    const spans = [{ text: paragraph }];
    for (const line of layOutLines(canvas.shaper, spans, { fontSize, maxWidth: box.width })) {
      if (lines.length < capacity) lines.push(line);
      else if (fontSize <= MIN_FONT_SIZE) return lines;
      else return fitParagraphs(canvas, text, box, Math.max(fontSize * SHRINK_STEP, MIN_FONT_SIZE));
    }
  }
  return lines;
}

function drawMultiline(canvas: Canvas, text: string): string {
  const box = getPaddedBox(canvas);
  const { alignment } = canvas.style;
  return fitParagraphs(canvas, text, box, getLineFontSize(canvas))
    .map((line, index) => {
      const row = getRow(box, index, Math.min(line.fontSize * LINE_SPACING, box.height));
      return drawInCell(canvas, line, row, alignment || Number(line.isRightToLeft));
    })
    .join('');
}

/** Draws the rows of a list, scrolled only as far as is needed to show its selection. */
function drawList(canvas: Canvas, { options, value }: ChoiceField): string {
  const { box, style } = canvas;
  const rowHeight = Math.min(getLineFontSize(canvas) * LINE_SPACING, box.height);
  const rowCount = Math.max(Math.floor(box.height / rowHeight), 1);
  const selection = options.map(({ exportValue }) => value.includes(exportValue));
  const topIndex = Math.max(
    Math.min(selection.indexOf(true), selection.lastIndexOf(true) + 1 - rowCount),
    0,
  );
  const paddedBox = getPaddedBox(canvas);
  return options
    .slice(topIndex, topIndex + rowCount)
    .map(({ label }, index) => {
      const line = fitLine(canvas, label, paddedBox.width);
      const text = drawInCell(canvas, line, getRow(paddedBox, index, rowHeight), style.alignment);
      if (!selection[topIndex + index]) return text;
      const row = formatRect(getRow(box, index, rowHeight));
      return `q ${formatColor(SELECTION_COLOR)} ${row} f Q\n${text}`;
    })
    .join('');
}

function drawText(canvas: Canvas, field: TextField | ChoiceField): string {
  if (field.type === 'choice' && field.control === 'list') return drawList(canvas, field);
  const text = getShownTexts(field).join();
  if (field.type === 'choice') return drawSingleLine(canvas, text);
  if (field.isComb && field.maxLength) return drawComb(canvas, text, field.maxLength);
  return field.isMultiline ? drawMultiline(canvas, text) : drawSingleLine(canvas, text);
}

/** Draws the field's value inside the /Tx marks, which other readers replace when they edit it. */
export function drawValue(
  field: TextField | ChoiceField,
  style: WidgetStyle,
  tools: TextTools,
): string {
  const box = getContentRect(style);
  const text = drawText({ ...tools, style, box }, field);
  return `/Tx BMC q ${formatRect(box)} W n ${formatColor(style.textColor)}\n${text}Q EMC`;
}
