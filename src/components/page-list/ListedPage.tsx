import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import type { Rect } from '../../core/geometry';
import { radii } from '../../theme';
import { PageBitmap, PageImage } from './PageImage';
import type { PageFrame } from './pageLayout';
import { type PageImageRequest, usePageImage } from './usePageImage';
import type { AnimatedViewport } from './useViewport';

type ImageSource = Omit<PageImageRequest, 'width' | 'region'>;

interface PageDetailProps extends ImageSource {
  region: Rect;
  scale: number;
}

/** The visible part of a zoomed page, rendered at the screen's resolution. */
function PageDetail({ region, scale, ...source }: PageDetailProps) {
  const { image } = usePageImage({ ...source, region, width: region.width * scale });
  if (!image?.region) return null;
  const { x, y, width, height } = image.region;
  const frame = { left: x * scale, top: y * scale, width: width * scale, height: height * scale };
  return (
    <View key={JSON.stringify(image.region)} style={[styles.detail, frame]}>
      <PageBitmap uri={image.uri} />
    </View>
  );
}

interface ListedPageProps extends ImageSource {
  frame: PageFrame;
  viewport: AnimatedViewport;
  /** The zoom at which the viewport last came to rest. */
  settledZoom: number;
  detailRegion: Rect | undefined;
  children: ReactNode;
}

/**
 * The outer view follows gestures on the UI thread. The inner view is laid out at `settledZoom`
 * and scaled back in the same commit, so a change of layout never shows as a jump.
 */
export function ListedPage({
  frame: { x: left, y: top, width, height, scale },
  viewport: { x, y, zoom },
  settledZoom,
  detailRegion,
  children,
  ...source
}: ListedPageProps) {
  // Each page has its own translation, because native floats cannot address a long document.
  const animatedStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: left * zoom.get() - x.get() },
      { translateY: top * zoom.get() - y.get() },
      { scale: zoom.get() },
    ],
  }));
  const settledSize = { width: width * settledZoom, height: height * settledZoom };
  return (
    <Animated.View
      testID={`page-${source.pageIndex}`}
      style={[styles.layer, { width, height }, animatedStyle]}
    >
      <View
        style={[
          styles.layer,
          styles.page,
          settledSize,
          { transform: [{ scale: 1 / settledZoom }] },
        ]}
      >
        <PageImage {...source} width={width} style={[styles.image, settledSize]} />
        {detailRegion && (
          <PageDetail {...source} region={detailRegion} scale={scale * settledZoom} />
        )}
        {children}
      </View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', left: 0, top: 0, transformOrigin: 'left top' },
  page: { isolation: 'isolate' },
  image: { position: 'absolute', borderRadius: radii.page },
  detail: { position: 'absolute', pointerEvents: 'none' },
});
