import { memo } from 'react';
import Svg, { Path } from 'react-native-svg';

import type { Signature } from '../../documents/model';
import { formatSvgPath, type Ink, traceInk } from '../../pdf/signature/ink';

const inkByStrokes = new WeakMap<Signature['strokes'], Ink>();

/** Traces `strokes` once, so that every use of a signature shares one `Ink`. */
export function getInk(strokes: Signature['strokes']): Ink {
  const ink = inkByStrokes.get(strokes) ?? traceInk(strokes);
  inkByStrokes.set(strokes, ink);
  return ink;
}

/** Draws `ink` as large as fits in the parent view, centred. */
export const InkView = memo(function InkView({ ink, color }: { ink: Ink; color: string }) {
  const { x, y, width, height } = ink.bounds;
  return (
    <Svg width="100%" height="100%" viewBox={`${x} ${y} ${width} ${height}`}>
      {ink.outlines.map((outline, index) => (
        <Path key={index} d={formatSvgPath(outline)} fill={color} />
      ))}
    </Svg>
  );
});
