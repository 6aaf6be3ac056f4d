import { printAsync } from 'expo-print';
import { shareAsync, type SharingOptions } from 'expo-sharing';
import { AppState, Platform } from 'react-native';

import type { SharedFileType, Sharing } from '../services/sharing';

const SHARING_OPTIONS: Record<SharedFileType, SharingOptions> = {
  pdf: { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' },
  png: { mimeType: 'image/png', UTI: 'public.png' },
  jpeg: { mimeType: 'image/jpeg', UTI: 'public.jpeg' },
  zip: { mimeType: 'application/zip', UTI: 'public.zip-archive' },
};

/** iOS reports a dismissed dialog as an error. */
async function printOnIos(uri: string): Promise<void> {
  try {
    await printAsync({ uri });
  } catch (error) {
    if ((error as { code?: string }).code !== 'ERR_PRINT_INCOMPLETE') throw error;
  }
}

/**
 * Android resolves as its dialog opens and reads the file later, crashing if it is gone. The dialog
 * is another activity, so the app becomes active again only once it has closed.
 */
async function printOnAndroid(uri: string): Promise<void> {
  let onActive = () => {};
  const dialogClosed = new Promise<void>((resolve) => (onActive = resolve));
  const subscription = AppState.addEventListener('change', (state) => {
    if (state === 'active') onActive();
  });
  try {
    await printAsync({ uri });
    await dialogClosed;
  } finally {
    subscription.remove();
  }
}

export function createDeviceSharing(): Sharing {
  let pendingShare: Promise<void> | undefined;
  return {
    // Android throws on a second request while one is pending, so a double tap joins the first.
    shareFile: ({ uri, type }) =>
      (pendingShare ??= shareAsync(uri, SHARING_OPTIONS[type]).finally(() => {
        pendingShare = undefined;
      })),
    printPdf: Platform.OS === 'android' ? printOnAndroid : printOnIos,
  };
}
