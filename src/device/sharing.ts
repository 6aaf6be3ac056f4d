import { Directory, File, Paths } from 'expo-file-system';
import { printAsync } from 'expo-print';
import { shareAsync, type SharingOptions } from 'expo-sharing';
import { AppState, Platform } from 'react-native';
import { v4 as createUuid } from 'uuid';

import type { SharedFile, SharedFileType, Sharing } from '../services/sharing';
import { getDirectoryUri, SHARED_COPIES_CACHE_NAME } from './directories';

const SHARED_COPY_LIFETIME_MS = 10 * 60_000;

const SHARING_OPTIONS: Record<SharedFileType, SharingOptions> = {
  pdf: { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' },
  png: { mimeType: 'image/png', UTI: 'public.png' },
  jpeg: { mimeType: 'image/jpeg', UTI: 'public.jpeg' },
  zip: { mimeType: 'application/zip', UTI: 'public.zip-archive' },
};

/** Returns the URI of a copy with the same name, which a timer or the next launch deletes. */
async function createSharedCopy(uri: string): Promise<string> {
  const directory = new Directory(Paths.cache, SHARED_COPIES_CACHE_NAME, createUuid());
  directory.create({ intermediates: true });
  setTimeout(() => directory.exists && directory.delete(), SHARED_COPY_LIFETIME_MS);
  const copy = new File(directory.uri.replace(/\/$/, '') + uri.slice(uri.lastIndexOf('/')));
  await new File(uri).copy(copy);
  return copy.uri;
}

/**
 * The caller deletes a temporary file when the dialog closes, but on Android a target such as
 * Bluetooth or an upload reads it later.
 */
async function openShareDialog({ uri, type }: SharedFile): Promise<void> {
  const needsCopy = Platform.OS === 'android' && uri.startsWith(getDirectoryUri('temporary'));
  await shareAsync(needsCopy ? await createSharedCopy(uri) : uri, SHARING_OPTIONS[type]);
}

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
    shareFile: (file) =>
      (pendingShare ??= openShareDialog(file).finally(() => {
        pendingShare = undefined;
      })),
    printPdf: Platform.OS === 'android' ? printOnAndroid : printOnIos,
  };
}
