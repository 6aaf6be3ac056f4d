import { Directory, File, Paths } from 'expo-file-system';
import { printAsync } from 'expo-print';
import { shareAsync, type SharingOptions } from 'expo-sharing';
import { AppState, Platform } from 'react-native';
import { v4 as createUuid } from 'uuid';

import { DocumentStorage } from '../../modules/document-storage';
import type { SharedFile, SharedFileType, Sharing } from '../services/sharing';
import { getDirectoryUri, SHARED_COPIES_CACHE_NAME } from './directories';

/** These two count from the closing of the dialog. */
const DELETION_DELAY_MS = 10 * 60_000;
const DECRYPTED_DELETION_DELAY_MS = 60_000;
/** Counts from the opening of the dialog, whether or not the user returns to the app. */
const DECRYPTED_MAX_LIFETIME_MS = 10 * 60_000;

const SHARING_OPTIONS: Record<SharedFileType, SharingOptions> = {
  pdf: { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' },
  png: { mimeType: 'image/png', UTI: 'public.png' },
  jpeg: { mimeType: 'image/jpeg', UTI: 'public.jpeg' },
  zip: { mimeType: 'application/zip', UTI: 'public.zip-archive' },
};

/**
 * The caller deletes a temporary file when the dialog closes, but on Android a target such as
 * Bluetooth or an upload opens it later. So the file moves to the cache and is deleted from there.
 */
async function shareTemporaryFile({ uri, type, isDecrypted }: SharedFile): Promise<void> {
  const directoryName = createUuid();
  const directory = new Directory(Paths.cache, SHARED_COPIES_CACHE_NAME, directoryName);
  const sharedUri = directory.uri.replace(/\/$/, '') + uri.slice(uri.lastIndexOf('/'));
  // JavaScript's timers stop in the background and end with the process; a system alarm does not.
  if (isDecrypted) DocumentStorage.scheduleExportDeletion(directoryName, DECRYPTED_MAX_LIFETIME_MS);
  try {
    directory.create({ intermediates: true });
    await new File(uri).move(new File(sharedUri));
    await shareAsync(sharedUri, SHARING_OPTIONS[type]);
  } finally {
    const delayMs = isDecrypted ? DECRYPTED_DELETION_DELAY_MS : DELETION_DELAY_MS;
    setTimeout(() => directory.exists && directory.delete(), delayMs);
  }
}

function openShareDialog(file: SharedFile): Promise<void> {
  return Platform.OS === 'android' && file.uri.startsWith(getDirectoryUri('temporary'))
    ? shareTemporaryFile(file)
    : shareAsync(file.uri, SHARING_OPTIONS[file.type]);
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
