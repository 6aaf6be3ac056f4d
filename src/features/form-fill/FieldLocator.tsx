import { useState } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { PageImage } from '../../components/page-list/PageImage';
import { clamp, fitInside, type Rect, type Size } from '../../core/geometry';
import type { FieldLocation } from '../../pdf/forms/model';
import type { RenderedDocument } from '../../services/renderer';
import { createThemedStyles, fixedColors, radii, spacing } from '../../theme';

/** The close-up shows the page's shorter side at this many pixels, which makes 8 pt text legible. */
const CLOSE_UP_LENGTH = 640;
const MAX_CLOSE_UP_WIDTH = 1200;
const OVERVIEW_WIDTH = 76;
const MIN_MARKER_LENGTH = 5;

interface FieldLocatorProps {
  renderedDocument: RenderedDocument;
  location: FieldLocation;
  height: number;
}

interface PageViewProps extends Omit<FieldLocatorProps, 'height'> {
  pageSize: Size;
  viewport: Size;
}

function scaleRect({ x, y, width, height }: Rect, scale: number) {
  return { left: x * scale, top: y * scale, width: width * scale, height: height * scale };
}

/** Returns the offset that centres a field, or that shows its start if it does not fit. */
function getPanOffset(start: number, length: number, pageLength: number, viewLength: number) {
  const margin = Math.max((viewLength - length) / 2, spacing.lg);
  return -clamp(start - margin, 0, Math.max(pageLength - viewLength, 0));
}

/** One image of the whole page, which slides from field to field. */
function CloseUp({ renderedDocument, location, pageSize, viewport }: PageViewProps) {
  const styles = useStyles();
  const scale = Math.min(
    CLOSE_UP_LENGTH / Math.min(pageSize.width, pageSize.height),
    MAX_CLOSE_UP_WIDTH / pageSize.width,
  );
  const box = scaleRect(location.rect, scale);
  const offsetX = getPanOffset(box.left, box.width, pageSize.width * scale, viewport.width);
  const offsetY = getPanOffset(box.top, box.height, pageSize.height * scale, viewport.height);
  const panStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(offsetX) }, { translateY: withTiming(offsetY) }],
  }));
  return (
    <Animated.View style={[styles.page, panStyle]}>
      <PageImage
        renderedDocument={renderedDocument}
        pageIndex={location.pageIndex}
        width={pageSize.width * scale}
      />
      <View style={[styles.marker, box]}>
        <View style={styles.outline} />
      </View>
    </Animated.View>
  );
}

function Overview({ renderedDocument, location, pageSize, viewport }: PageViewProps) {
  const styles = useStyles();
  const { width } = fitInside(pageSize, viewport);
  return (
    <View>
      <PageImage renderedDocument={renderedDocument} pageIndex={location.pageIndex} width={width} />
      <View style={[styles.overviewMarker, scaleRect(location.rect, width / pageSize.width)]} />
    </View>
  );
}

/** Shows where a field is: close up, and on the whole page. */
export function FieldLocator({ height, ...props }: FieldLocatorProps) {
  const styles = useStyles();
  const [closeUpSize, setCloseUpSize] = useState<Size>();
  const { pageIndex } = props.location;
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
    marginHorizontal: spacing.gutter,
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.card,
    backgroundColor: colors.viewerBackground,
  },
  closeUp: { flex: 1, overflow: 'hidden' },
  page: { position: 'absolute', left: 0, top: 0 },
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
