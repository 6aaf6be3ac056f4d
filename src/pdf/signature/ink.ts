import { getStroke } from 'perfect-freehand';

import { getBoundingRect, interpolatePoint, type Point, type Rect } from '../../core/geometry';

/** `size` is in the units of the strokes: density-independent pixels on the pad. */
const PEN_OPTIONS = { size: 4.5, thinning: 0.45, smoothing: 0.6, streamline: 0.45, last: true };

/** The two control points and the end point of a cubic Bézier curve. */
export type Curve = readonly [Point, Point, Point];

/** The closed edge of one stroke, filled with the nonzero winding rule. */
export interface Outline {
  start: Point;
  curves: Curve[];
}

/** The one shape of a signature, which the pad, the preview and the PDF all draw. */
export interface Ink {
  outlines: Outline[];
  bounds: Rect;
}

/** Widens `stroke` as a pen would, thinner where the finger moved faster, and rounds its edge. */
export function traceStroke(stroke: Point[]): Outline {
  const vertices = getStroke(stroke, PEN_OPTIONS).map(([x, y]) => ({ x, y }));
  const getVertex = (index: number) => vertices[(index + vertices.length) % vertices.length]!;
  const getEdgeMidpoint = (index: number) =>
    interpolatePoint(getVertex(index - 1), getVertex(index), 1 / 2);
  // Each vertex is the control point of a quadratic curve between the midpoints of its edges.
  const curves = vertices.map((vertex, index): Curve => {
    const start = getEdgeMidpoint(index);
    const end = getEdgeMidpoint(index + 1);
    return [interpolatePoint(start, vertex, 2 / 3), interpolatePoint(end, vertex, 2 / 3), end];
  });
  return { start: getEdgeMidpoint(0), curves };
}

export function traceInk(strokes: readonly Point[][]): Ink {
  const outlines = strokes.filter((stroke) => stroke.length > 0).map(traceStroke);
  if (outlines.length === 0) throw new RangeError('strokes must contain at least one point');
  return { outlines, bounds: getBoundingRect(outlines.flatMap(({ curves }) => curves.flat())) };
}

function formatPoints(points: readonly Point[]): string {
  return points.map(({ x, y }) => `${x.toFixed(2)} ${y.toFixed(2)}`).join(' ');
}

export function formatSvgPath({ start, curves }: Outline): string {
  return `M${formatPoints([start])} C${formatPoints(curves.flat())} Z`;
}

export function formatPdfPath({ start, curves }: Outline): string {
  const segments = curves.map((curve) => `${formatPoints(curve)} c`);
  return [`${formatPoints([start])} m`, ...segments, 'h'].join('\n');
}
