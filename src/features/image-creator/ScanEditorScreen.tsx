import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { EmptyState, LoadingState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { describeError, type ErrorDescription } from '../../documents/errorMessages';
import { spacing } from '../../theme';
import type { ScreenProps } from '../routes';
import { EditorStage } from './EditorStage';
import { type EditorSource, ScanEditor } from './ScanEditor';
import { useImageBatch } from './useImageBatch';

export function ScanEditorScreen({ navigation, route }: ScreenProps<'ScanEditor'>) {
  const images = useStore(useImageBatch().store, (state) => state.images);
  const pageIndex = images.findIndex(({ id }) => id === route.params.imageId);
  const image = images[pageIndex];
  const photo = image?.photo;
  const [source, setSource] = useState<EditorSource | null>(null);
  const [failure, setFailure] = useState<ErrorDescription | null>(null);

  // Dragging a corner near the left edge would otherwise start iOS's swipe to go back.
  useEffect(() => navigation.setOptions({ gestureEnabled: false }), [navigation]);

  useEffect(() => {
    if (!photo || failure) return;
    Promise.all([photo.getWorkingCopy(), photo.detectPage()])
      .then(([workingCopy, detectedCorners]) => setSource({ workingCopy, detectedCorners }))
      .catch((error: unknown) => setFailure(describeError(error)));
  }, [photo, failure]);

  if (image && source) return <ScanEditor image={image} source={source} />;
  return (
    <Screen
      layout="fill"
      header={<ScreenHeader title={`Page ${pageIndex + 1} of ${images.length}`} />}
    >
      {failure ? (
        <EmptyState
          isError
          icon={TriangleAlert}
          title={failure.message}
          message={failure.advice}
          action={{ label: 'Try again', onPress: () => setFailure(null) }}
        />
      ) : (
        <View style={styles.loading}>
          <EditorStage>
            <LoadingState label="Finding the page" />
          </EditorStage>
        </View>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ loading: { flex: 1, paddingBottom: spacing.md } });
