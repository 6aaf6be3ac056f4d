import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { ToastHost } from '../components/Toast';
import type { Services } from '../services';
import { ServicesContext } from '../services/context';
import { useColors } from '../theme';
import { ErrorBoundary } from './ErrorBoundary';
import { LibraryProvider } from './LibraryProvider';
import { Navigation } from './Navigation';

/** The root component. The entry point supplies `services` and the safe-area context. */
export function App({ services }: { services: Services }) {
  const { background } = useColors();

  useEffect(() => {
    void setBackgroundColorAsync(background);
  }, [background]);

  return (
    <GestureHandlerRootView style={{ flex: 1, backgroundColor: background }}>
      <KeyboardProvider>
        <ServicesContext value={services}>
          <StatusBar style="auto" />
          <services.RendererHost />
          <LibraryProvider>
            <ErrorBoundary>
              <Navigation />
            </ErrorBoundary>
          </LibraryProvider>
          <ToastHost />
        </ServicesContext>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
