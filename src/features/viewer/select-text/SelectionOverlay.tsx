import { Fragment } from 'react';
import { StyleSheet, View } from 'react-native';

import { fixedColors } from '../../../theme';
import { getQuadStyle, QuadMarks } from '../words/WordLayer';
import { getLineQuads, getSelectedWords, type WordSelection } from '../words/wordSelection';
import { getHandleCenter, getSelectionHandles, HANDLE_RADIUS } from './selectionHandles';

const STEM_WIDTH = 2;

export function SelectionOverlay({
  selection,
  scale,
}: {
  selection: WordSelection;
  scale: number;
}) {
  const quads = getLineQuads(getSelectedWords(selection));
  return (
    <>
      <QuadMarks testID="selection" quads={quads} scale={scale} color={fixedColors.selection} />
      {getSelectionHandles(selection).map((handle) => {
        const { x, y } = getHandleCenter(handle, scale);
        const { transform } = getQuadStyle(handle.wordQuad, scale);
        return (
          <Fragment key={handle.side}>
            <View style={[getQuadStyle(handle.edge, scale), styles.stem, { transform }]} />
            <View
              testID={`selection-${handle.side}-handle`}
              style={[
                styles.circle,
                { left: x * scale - HANDLE_RADIUS, top: y * scale - HANDLE_RADIUS },
              ]}
            />
          </Fragment>
        );
      })}
    </>
  );
}

const styles = StyleSheet.create({
  stem: { width: STEM_WIDTH, marginLeft: -STEM_WIDTH / 2, backgroundColor: fixedColors.pageAccent },
  circle: {
    position: 'absolute',
    width: HANDLE_RADIUS * 2,
    height: HANDLE_RADIUS * 2,
    borderRadius: HANDLE_RADIUS,
    backgroundColor: fixedColors.pageAccent,
    pointerEvents: 'none',
  },
});
