import { getBoundingRect, type Point, type Rect } from '../../core/geometry';
import { type GlyphRun, type TextLine, UNITS_PER_EM } from './model';
import { SYNTHETIC_BOLD_STROKE_WIDTH, SYNTHETIC_ITALIC_SKEW } from './textPainter';

/** The shapes that `TextPainter` draws for a line at the origin, in points with y up. */
export interface LineOutline {
  /** SVG path data, and the width of the stroke around it. */
  paths: { data: string; strokeWidth: number }[];
  /** Encloses the filled shapes. `x` and `y` are its bottom left corner. */
  bounds: Rect;
}

function getGlyphPaths({ font, level, clusters }: GlyphRun, runX: number, fontSize: number) {
  const scale = fontSize / UNITS_PER_EM;
  const skew = font.hasSyntheticItalic ? SYNTHETIC_ITALIC_SKEW : 0;
  let clusterX = runX;
  return (level % 2 === 1 ? [...clusters].reverse() : clusters).flatMap(({ glyphs, width }) => {
    const originX = clusterX;
    clusterX += width;
    return glyphs.map(({ id, x, y }) =>
      font.typeface.font
        .getGlyph(id)
        .getScaledPath(fontSize)
        .transform(1, 0, skew, 1, (originX + x + skew * y) * scale, y * scale),
    );
  });
}

export function getLineOutline({ runs, fontSize }: TextLine): LineOutline {
  const paths: LineOutline['paths'] = [];
  const corners: Point[] = [];
  let runX = 0;
  for (const run of runs) {
    const strokeWidth = run.font.hasSyntheticBold ? SYNTHETIC_BOLD_STROKE_WIDTH * fontSize : 0;
    for (const path of getGlyphPaths(run, runX, fontSize)) {
      if (path.commands.length === 0) continue;
      const { minX, minY, maxX, maxY } = path.bbox;
      paths.push({ data: path.toSVG(), strokeWidth });
      corners.push({ x: minX, y: minY }, { x: maxX, y: maxY });
    }
    runX += run.width;
  }
  return { paths, bounds: getBoundingRect(corners) };
}
