import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';

import { openDeviceDatabase } from './database';

jest.mock('../../modules/document-storage', () =>
  jest.requireActual('../../test/documents/mockDocumentStorage'),
);
jest.mock('expo-sqlite', () => ({ deleteDatabaseAsync: jest.fn(), openDatabaseAsync: jest.fn() }));

const PRIVATE_DIRECTORY_URI = 'file:///mock/document/Application%20Support';

test('opens the file by the URI of the private directory', async () => {
  await openDeviceDatabase('index.db');
  expect(openDatabaseAsync).toHaveBeenCalledWith('index.db', {}, PRIVATE_DIRECTORY_URI);
  expect(deleteDatabaseAsync).not.toHaveBeenCalled();
});

test('discards the existing file on request', async () => {
  await openDeviceDatabase('index.db', { discardExisting: true });
  expect(deleteDatabaseAsync).toHaveBeenCalledWith('index.db', PRIVATE_DIRECTORY_URI);
});
