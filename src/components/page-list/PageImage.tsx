import { Image } from 'expo-image';
import FileX from 'lucide-react-native/icons/file-x';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { chipColors, fixedColors } from '../../theme';
import { type PageImageRequest, usePageImage } from './usePageImage';

/** Shows a rendered image, which never enters the image library's disk cache. */
export function PageBitmap({ uri }: { uri: string }) {
  return (
    <Image
      source={{ uri }}
      accessibilityLabel=""
      cachePolicy="none"
      contentFit="fill"
      allowDownscaling={false}
      style={styles.bitmap}
    />
  );
}

interface PageImageProps extends PageImageRequest {
  style?: StyleProp<ViewStyle>;
}

/** A page, or a region of one, at `width` and its own proportions. White until it is rendered. */
export function PageImage({ style, ...request }: PageImageProps) {
  const { renderedDocument, pageIndex, width, region } = request;
  const { image, hasFailed } = usePageImage(request);
  const size = region ?? renderedDocument.pageSizes[pageIndex];
  const height = size ? (width * size.height) / size.width : width;
  return (
    <View aria-busy={!image && !hasFailed} style={[styles.page, { width, height }, style]}>
      {image && <PageBitmap uri={image.uri} />}
      {hasFailed && (
        <View accessible role="img" aria-label="This page could not be shown">
          <FileX color={chipColors.slate} size={Math.min(48, width / 3)} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  page: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: fixedColors.paper,
  },
  bitmap: { position: 'absolute', width: '100%', height: '100%', pointerEvents: 'none' },
});
