import { useEffect, useState } from 'react';

import type { TextShaper } from '../../pdf/text/shaper';
import { type ShapedWatermark, shapeWatermark } from '../../pdf/watermark/watermarkLayout';

interface ShapingResult {
  shapedWatermark?: ShapedWatermark;
  error?: unknown;
}

/** Shapes `text` for the preview. The previous result stays until the next is ready. */
export function useShapedWatermark(shaper: TextShaper, text: string): ShapingResult {
  const [result, setResult] = useState<ShapingResult>({});
  useEffect(() => {
    let isCurrent = true;
    shapeWatermark(shaper, text).then(
      (shapedWatermark) => isCurrent && setResult({ shapedWatermark }),
      (error: unknown) => isCurrent && setResult({ error }),
    );
    return () => {
      isCurrent = false;
    };
  }, [shaper, text]);
  return result;
}
