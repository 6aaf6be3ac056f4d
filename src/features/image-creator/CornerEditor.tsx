import { Image } from 'expo-image';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { convertRectToQuad, mapQuad, type Point, type Quad, type Size } from '../../core/geometry';
import { chipColors, fixedColors } from '../../theme';
import { CornerHandle } from './CornerHandle';
import { areCornersValid, replaceCorner } from './corners';
import { createCornerStage } from './cornerStage';
import { Magnifier } from './Magnifier';

const CORNER_NAMES = ['Top left', 'Top right', 'Bottom right', 'Bottom left'];

interface CornerEditorProps {
  uri: string;
  photoSize: Size;
  corners: Quad;
  /** Kept in view, since a detected corner can lie outside the photo. */
  detectedCorners: Quad | null;
  onChange: (corners: Quad) => void;
}

function formatPath(quad: Quad): string {
  return `M${quad.map(({ x, y }) => `${x} ${y}`).join('L')}Z`;
}

function MeasuredCornerEditor({
  uri,
  photoSize,
  corners,
  detectedCorners,
  onChange,
  stageSize,
}: CornerEditorProps & { stageSize: Size }) {
  const [drag, setDrag] = useState<{ cornerIndex: number; offset: Point } | null>(null);
  const stage = createCornerStage(stageSize, photoSize, detectedCorners ?? []);
  const { photoRect } = stage;

  const moveCorner = (cornerIndex: number, offset: Point) =>
    replaceCorner(corners, cornerIndex, stage.moveCorner(corners[cornerIndex]!, offset));
  const shownCorners = drag ? moveCorner(drag.cornerIndex, drag.offset) : corners;
  const outline = mapQuad(shownCorners, stage.convertToStage);
  const getOutlinePoint = (index: number) => outline[index % 4]!;
  const color = areCornersValid(shownCorners) ? fixedColors.pageAccent : chipColors.red;

  const { x: left, y: top, width, height } = photoRect;
  return (
    <>
      <Image
        accessibilityLabel=""
        source={{ uri }}
        contentFit="fill"
        cachePolicy="memory"
        style={{ position: 'absolute', left, top, width, height }}
      />
      <Svg {...stageSize} style={StyleSheet.absoluteFill}>
        <Path
          d={formatPath(convertRectToQuad(photoRect)) + formatPath(outline)}
          fillRule="evenodd"
          fill={fixedColors.scrim}
          opacity={0.6}
        />
        <Path d={formatPath(outline)} fill="none" stroke={color} strokeWidth={2.5} />
      </Svg>
      {CORNER_NAMES.map((name, cornerIndex) => (
        <CornerHandle
          key={name}
          label={`${name} corner`}
          center={getOutlinePoint(cornerIndex)}
          color={color}
          onDrag={(offset) => setDrag({ cornerIndex, offset })}
          onRelease={(offset) => {
            setDrag(null);
            if (offset && (offset.x || offset.y)) onChange(moveCorner(cornerIndex, offset));
          }}
        />
      ))}
      {drag && (
        <Magnifier
          uri={uri}
          photoRect={photoRect}
          stageWidth={stageSize.width}
          path={[
            getOutlinePoint(drag.cornerIndex + 3),
            getOutlinePoint(drag.cornerIndex),
            getOutlinePoint(drag.cornerIndex + 1),
          ]}
        />
      )}
    </>
  );
}

export function CornerEditor(props: CornerEditorProps) {
  const [stageSize, setStageSize] = useState<Size | null>(null);
  return (
    <View
      style={styles.stage}
      onLayout={({ nativeEvent: { layout } }) =>
        setStageSize({ width: layout.width, height: layout.height })
      }
    >
      {stageSize && stageSize.width > 0 && (
        <MeasuredCornerEditor {...props} stageSize={stageSize} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ stage: { flex: 1 } });
