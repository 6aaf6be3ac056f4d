import { DocumentStorage } from '../../modules/document-storage';
import type { DirectoryName } from '../services/fileSystem';

/** The cache subdirectory of the exports that other apps may still read. Kotlin names it too. */
export const SHARED_COPIES_CACHE_NAME = 'SharedCopies';

let directoryUris: Record<DirectoryName, string> | undefined;

/** Returns a `file://` URI without a trailing slash. The first call creates the directories. */
export function getDirectoryUri(directory: DirectoryName): string {
  directoryUris ??= DocumentStorage.prepareDirectories();
  return directoryUris[directory].replace(/\/$/, '');
}

/** expo-file-system's own path joining leaves `[`, `]` and `|` unescaped, which Android rejects. */
export function getFileUri(directory: DirectoryName, fileName: string): string {
  return `${getDirectoryUri(directory)}/${encodeURIComponent(fileName)}`;
}
