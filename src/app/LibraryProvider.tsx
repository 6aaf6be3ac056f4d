import { hide as hideSplashScreen } from 'expo-splash-screen';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { type ReactNode, useEffect, useState } from 'react';

import { EmptyState } from '../components/EmptyState';
import { Screen } from '../components/Screen';
import { describeError } from '../documents/errorMessages';
import { LibraryContext } from '../documents/hooks';
import { createDocumentLibrary, type DocumentLibrary } from '../documents/library';
import { loadSettings } from '../documents/settings';
import { useAppStateChange } from '../features/useAppStateChange';
import { useServices } from '../services/context';

/** Opens the library and the settings behind the splash screen, and rescans on each foreground. */
export function LibraryProvider({ children }: { children: ReactNode }) {
  const services = useServices();
  const [library, setLibrary] = useState<DocumentLibrary>();
  const [failure, setFailure] = useState<{ error: unknown }>();

  useEffect(() => {
    if (failure) return;
    Promise.all([createDocumentLibrary(services), loadSettings()])
      .then(([openedLibrary]) => setLibrary(openedLibrary))
      .catch((error: unknown) => {
        console.error(error);
        setFailure({ error });
      })
      .finally(hideSplashScreen);
  }, [services, failure]);

  useEffect(() => void library?.refresh(), [library]);
  useAppStateChange('active', () => void library?.refresh());

  if (failure) {
    const { message, advice } = describeError(failure.error);
    return (
      <Screen>
        <EmptyState
          isError
          icon={TriangleAlert}
          title={message}
          message={advice}
          action={{ label: 'Try again', onPress: () => setFailure(undefined) }}
        />
      </Screen>
    );
  }
  return library ? <LibraryContext value={library}>{children}</LibraryContext> : null;
}
