import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';

import type { OpenDatabase } from '../services/database';
import { getDirectoryUri } from './directories';

/** expo-sqlite's default directory is inside the one that the Files area shows on iOS. */
export const openDeviceDatabase: OpenDatabase = async (fileName, options) => {
  const directoryUri = getDirectoryUri('private');
  if (options?.discardExisting) await deleteDatabaseAsync(fileName, directoryUri);
  return openDatabaseAsync(fileName, {}, directoryUri);
};
