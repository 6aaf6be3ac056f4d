import { Image } from 'expo-image';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { StyleSheet } from 'react-native';

import { EmptyState, LoadingState } from '../../components/EmptyState';
import type { ScanSettings } from '../../services/scanImageCalls';
import { spacing } from '../../theme';
import type { Photo } from './photo';
import { useScanPreview } from './useScanPreview';

const PREVIEW_SIDE_PX = 1400;

export function PagePreview({ photo, settings }: { photo: Photo; settings: ScanSettings }) {
  const { uri, hasFailed, retry } = useScanPreview(photo, settings, PREVIEW_SIDE_PX);
  if (hasFailed) {
    return (
      <EmptyState
        isError
        icon={TriangleAlert}
        title="No preview"
        message="Your changes are kept."
        action={{ label: 'Try again', onPress: retry }}
      />
    );
  }
  if (!uri) return <LoadingState label="Preparing the page" />;
  return (
    <Image
      accessible
      accessibilityLabel="Preview of the page"
      source={{ uri }}
      contentFit="contain"
      cachePolicy="none"
      style={styles.page}
    />
  );
}

const styles = StyleSheet.create({ page: { flex: 1, margin: spacing.md } });
