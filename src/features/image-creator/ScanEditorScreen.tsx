import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { EmptyState, LoadingState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { describeError, type ErrorDescription } from '../../documents/errorMessages';
import type { ScreenProps } from '../routes';
import { type EditorSource, ScanEditor } from './ScanEditor';
import { useImageBatch } from './useImageBatch';

export function ScanEditorScreen({ navigation, route }: ScreenProps<'ScanEditor'>) {
  const image = useStore(useImageBatch().store, ({ images }) =>
    images.find(({ id }) => id === route.params.imageId),
  );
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
    <Screen header={<ScreenHeader title="Edit page" />}>
      {failure ? (
        <EmptyState
          isError
          icon={TriangleAlert}
          title={failure.message}
          message={failure.advice}
          action={{ label: 'Try again', onPress: () => setFailure(null) }}
        />
      ) : (
        <LoadingState label="Finding the page" />
      )}
    </Screen>
  );
}
