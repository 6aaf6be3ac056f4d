import { useState } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { PageImage } from '../../components/page-list/PageImage';
import { fitInside, type Rect, type Size } from '../../core/geometry';
import type { LabeledField } from '../../pdf/forms/arrangeFields';
import type { RenderedDocument } from '../../services/renderer';
import { createThemedStyles, fixedColors, radii, spacing } from '../../theme';
import { getCloseUp, getCloseUpScale } from './closeUp';

const OVERVIEW_WIDTH = 76;
const MIN_MARKER_LENGTH = 5;

interface FieldLocatorProps {
  renderedDocument: RenderedDocument;
  field: LabeledField;
  height: number;
}

interface PageViewProps extends Omit<FieldLocatorProps, 'height'> {
  pageSize: Size;
  viewport: Size;
}

function getFrameStyle({ x, y, width, height }: Rect, scale: number) {
  return { left: x * scale, top: y * scale, width: width * scale, height: height * scale };
}

/** One image of the whole page, which slides from field to field. */
function CloseUp({ renderedDocument, field, pageSize, viewport }: PageViewProps) {
  const styles = useStyles();
  const { location, labelRect } = field;
  const scale = getCloseUpScale(pageSize);
  const { zoom, offset } = getCloseUp(location.rect, labelRect, pageSize, viewport);
  const panStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(-offset.x) },
      { translateY: withTiming(-offset.y) },
      { scale: withTiming(zoom) },
    ],
  }));
  return (
    <Animated.View style={[styles.page, panStyle]}>
      <PageImage
        renderedDocument={renderedDocument}
        pageIndex={location.pageIndex}
        width={pageSize.width * scale}
      />
      <View style={[styles.marker, getFrameStyle(location.rect, scale)]}>
        <View style={styles.outline} />
      </View>
    </Animated.View>
  );
}

function Overview({ renderedDocument, field: { location }, pageSize, viewport }: PageViewProps) {
  const styles = useStyles();
  const { width } = fitInside(pageSize, viewport);
  return (
    <View>
      <PageImage renderedDocument={renderedDocument} pageIndex={location.pageIndex} width={width} />
      <View style={[styles.overviewMarker, getFrameStyle(location.rect, width / pageSize.width)]} />
    </View>
  );
}

/** Shows where a field is: close up, and on the whole page. */
export function FieldLocator({ height, ...props }: FieldLocatorProps) {
  const styles = useStyles();
  const [closeUpSize, setCloseUpSize] = useState<Size>();
  const { pageIndex } = props.field.location;
  const pageSize = props.renderedDocument.pageSizes[pageIndex];
  if (!pageSize) return null;
  const overviewSize = { width: OVERVIEW_WIDTH, height: height - 2 * spacing.sm };
  return (
    <View
      accessible
      role="img"
      accessibilityLabel={`Position of the field on page ${pageIndex + 1}`}
      style={[styles.frame, { height }]}
    >
      <View
        style={styles.closeUp}
        onLayout={({ nativeEvent }) => setCloseUpSize(nativeEvent.layout)}
      >
        {closeUpSize && (
          <CloseUp key={pageIndex} {...props} pageSize={pageSize} viewport={closeUpSize} />
        )}
      </View>
      <View style={styles.overview}>
        <Overview {...props} pageSize={pageSize} viewport={overviewSize} />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: {
    flexDirection: 'row',
    marginTop: spacing.md,
    marginBottom: spacing.xs,
    marginHorizontal: spacing.gutter,
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.card,
    backgroundColor: colors.viewerBackground,
  },
  closeUp: { flex: 1, overflow: 'hidden' },
  page: { position: 'absolute', left: 0, top: 0, transformOrigin: 'left top' },
  marker: { position: 'absolute', backgroundColor: fixedColors.selection },
  outline: {
    position: 'absolute',
    inset: -2,
    borderWidth: 2,
    borderColor: fixedColors.pageAccent,
    borderRadius: 4,
  },
  overview: {
    width: OVERVIEW_WIDTH + 2 * spacing.sm,
    alignItems: 'center',
    justifyContent: 'center',
  },
  overviewMarker: {
    position: 'absolute',
    minWidth: MIN_MARKER_LENGTH,
    minHeight: MIN_MARKER_LENGTH,
    borderRadius: 1,
    backgroundColor: fixedColors.pageAccent,
  },
}));
