import { Image } from 'expo-image';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { convertRectToQuad, mapQuad, type Point, type Quad, type Size } from '../../core/geometry';
import { chipColors, fixedColors } from '../../theme';
import { CornerHandle } from './CornerHandle';
import { areCornersValid, CORNER_NAMES, describeCornerPosition, replaceCorner } from './corners';
import { createCornerStage } from './cornerStage';
import { Magnifier } from './Magnifier';

interface CornerEditorProps {
  uri: string;
  photoSize: Size;
  corners: Quad;
  /** Kept in view, since a detected corner can lie outside the photo. */
  detectedCorners: Quad | null;
  /** The corner that the buttons move. */
  selectedIndex: number | null;
  onSelect: (cornerIndex: number) => void;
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
  selectedIndex,
  onSelect,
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
  const magnifiedIndex = drag?.cornerIndex ?? selectedIndex;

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
          label={`${name} corner, ${describeCornerPosition(corners[cornerIndex]!)}`}
          center={getOutlinePoint(cornerIndex)}
          color={color}
          isSelected={cornerIndex === selectedIndex}
          onSelect={() => onSelect(cornerIndex)}
          onDrag={(offset) => setDrag({ cornerIndex, offset })}
          onRelease={(offset) => {
            setDrag(null);
            if (offset) onChange(moveCorner(cornerIndex, offset));
          }}
        />
      ))}
      {magnifiedIndex !== null && (
        <Magnifier
          uri={uri}
          photoRect={photoRect}
          stageSize={stageSize}
          isDragging={drag !== null}
          path={[
            getOutlinePoint(magnifiedIndex + 3),
            getOutlinePoint(magnifiedIndex),
            getOutlinePoint(magnifiedIndex + 1),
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
