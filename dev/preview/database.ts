import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';

import { AppError } from '../../src/core/errors';
import type { OpenDatabase } from '../../src/services/database';

/** In a browser, expo-sqlite keeps its files in its own part of the origin private file system. */
export const openPreviewDatabase: OpenDatabase = async (fileName, options) => {
  if (new URLSearchParams(location.search).get('database') === 'full') {
    throw new AppError('notEnoughSpace', 'the database=full query parameter is set');
  }
  if (options?.discardExisting) await deleteDatabaseAsync(fileName);
  return openDatabaseAsync(fileName);
};
