import { StyleSheet } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';

import type { Size } from '../../core/geometry';
import { formatMatrix, multiplyMatrices } from '../../pdf/matrix';
import {
  fitWatermark,
  type ShapedWatermark,
  WATERMARK_GRAY,
} from '../../pdf/watermark/watermarkLayout';

const CHANNEL = Math.round(WATERMARK_GRAY * 255);
const INK = `rgb(${CHANNEL}, ${CHANNEL}, ${CHANNEL})`;

interface WatermarkOverlayProps {
  shapedWatermark: ShapedWatermark;
  opacity: number;
  rotationDeg: number;
  pageSize: Size;
}

/** Covers a page's image and draws the same glyph outlines, with the same matrix, as the PDF. */
export function WatermarkOverlay({
  shapedWatermark,
  opacity,
  rotationDeg,
  pageSize,
}: WatermarkOverlayProps) {
  const { width, height } = pageSize;
  const uprightMatrix = fitWatermark(shapedWatermark, rotationDeg, pageSize);
  const matrix = multiplyMatrices(uprightMatrix, [1, 0, 0, -1, 0, height]);
  return (
    <Svg viewBox={`0 0 ${width} ${height}`} style={StyleSheet.absoluteFill}>
      <G opacity={opacity} transform={`matrix(${formatMatrix(matrix)})`}>
        {shapedWatermark.outline.paths.map(({ data, strokeWidth }, index) => (
          <Path
            key={index}
            d={data}
            fill={INK}
            stroke={strokeWidth > 0 ? INK : 'none'}
            strokeWidth={strokeWidth}
            strokeLinejoin="round"
          />
        ))}
      </G>
    </Svg>
  );
}
