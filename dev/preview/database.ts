import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';

import type { OpenDatabase } from '../../src/services/database';
import { throwIfDiskIsFull } from './diskState';

/** In a browser, expo-sqlite keeps its files in its own part of the origin private file system. */
export const openPreviewDatabase: OpenDatabase = async (fileName, options) => {
  throwIfDiskIsFull();
  if (options?.discardExisting) await deleteDatabaseAsync(fileName);
  return openDatabaseAsync(fileName);
};
