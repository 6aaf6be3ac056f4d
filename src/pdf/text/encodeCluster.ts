import { formatNumber } from '../objects';
import { encodeUtf16Hex, type FontSubset } from './fontSubset';
import { type Cluster, type PositionedGlyph, UNITS_PER_EM } from './model';

/*
 * These functions return elements of an open TJ array. To use another operator they close the
 * array and open a new one. The font size is 1, and the text matrix scales it.
 */

function encodeMove(distance: number): string {
  return distance === 0 ? '' : ` ${-distance} `;
}

function encodeRise(y: number): string {
  return `]TJ ${formatNumber(y / UNITS_PER_EM)} Ts[`;
}

/** Draws glyphs that carry no text, and returns to `originX`, where the pen is. */
function encodeAttachedGlyphs(subset: FontSubset, glyphs: PositionedGlyph[], originX: number) {
  let output = '';
  for (const { id, x, y } of glyphs) {
    const shown = encodeMove(x - originX) + subset.encodeGlyph(id, '', 0) + encodeMove(originX - x);
    output += y === 0 ? shown : encodeRise(y) + shown + encodeRise(0);
  }
  return output;
}

/**
 * Draws a cluster so that it is extracted as its text, and advances by its width.
 *
 * Readers reverse right-to-left text character by character, and disagree on whether that applies
 * within a ligature or an ActualText. So each character of such a cluster gets a cell of its own,
 * in visual order. Glyphs beyond the first are drawn within the last cell's ActualText span.
 */
export function encodeCluster(
  subset: FontSubset,
  cluster: Cluster,
  isRightToLeft: boolean,
): string {
  const { text, width, glyphs } = cluster;
  const cells = isRightToLeft ? [...text].reverse() : [text];
  const base = glyphs.find((glyph) => glyph.x === 0 && glyph.y === 0);
  const attachedGlyphs = glyphs.filter((glyph) => glyph !== base);

  if (base && cells.length === 1 && attachedGlyphs.length === 0) {
    const advance = subset.typeface.getAdvance(base.id);
    return subset.encodeGlyph(base.id, text, advance) + encodeMove(width - advance);
  }

  const cellWidth = Math.floor(width / cells.length);
  const cellsWidth = cellWidth * cells.length;
  const codes = cells.map((cellText, index) =>
    subset.encodeGlyph(index === 0 && base ? base.id : subset.blankGlyphId, cellText, cellWidth),
  );
  if (attachedGlyphs.length === 0) return codes.join('') + encodeMove(width - cellsWidth);

  const lastCode = codes.pop();
  return [
    ...codes,
    `]TJ/Span<</ActualText<feff${encodeUtf16Hex(cells[cells.length - 1] ?? '')}>>>BDC[`,
    lastCode,
    encodeAttachedGlyphs(subset, attachedGlyphs, cellsWidth),
    // Readers take a span's extent from its first and last glyph.
    encodeMove(width - cellsWidth) + subset.encodeGlyph(subset.blankGlyphId, '', 0),
    ']TJ EMC[',
  ].join('');
}
