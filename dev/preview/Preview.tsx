import { Suspense, use } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { SafeAreaFrameContext, SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { App } from '../../src/app/App';
import type { Size } from '../../src/core/geometry';
import { createThemedStyles } from '../../src/theme';
import { createPreviewServices } from './services';

const PHONE_SIZE = { width: 390, height: 844 };
const MAX_UNFRAMED_WIDTH = 500;
const MAX_SMALL_PHONE_SIZE = { width: 375, height: 667 };

const servicesPromise = createPreviewServices();

/** A wide, short window stands for a notched phone whose keyboard covers the bottom inset. */
function getInsets({ width, height }: Size) {
  const top = width > MAX_SMALL_PHONE_SIZE.width ? 47 : 20;
  const bottom = height > MAX_SMALL_PHONE_SIZE.height ? 34 : 0;
  return { top, right: 0, bottom, left: 0 };
}

function PreviewApp() {
  return <App services={use(servicesPromise)} />;
}

/** Shows the app with a phone's safe-area insets, and in a phone-sized frame on a wide window. */
export function Preview() {
  const styles = useStyles();
  const window = useWindowDimensions();
  const isFramed = window.width > MAX_UNFRAMED_WIDTH;
  const size = isFramed
    ? { width: PHONE_SIZE.width, height: Math.min(PHONE_SIZE.height, window.height) }
    : { width: window.width, height: window.height };
  return (
    <View style={styles.window}>
      <View style={[styles.phone, size, isFramed && styles.framedPhone]}>
        <SafeAreaFrameContext value={{ x: 0, y: 0, ...size }}>
          <SafeAreaInsetsContext value={getInsets(size)}>
            <Suspense>
              <PreviewApp />
            </Suspense>
          </SafeAreaInsetsContext>
        </SafeAreaFrameContext>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  window: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.viewerBackground,
  },
  phone: { overflow: 'hidden', backgroundColor: colors.background },
  framedPhone: { borderRadius: 40 },
}));
