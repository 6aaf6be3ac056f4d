import { File } from 'expo-file-system';
import { printAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { AppState, Platform } from 'react-native';

import { createDeviceFileSystem } from './fileSystem';
import { createDeviceSharing } from './sharing';

jest.mock('../../modules/document-storage', () =>
  jest.requireActual('../../test/documents/mockDocumentStorage'),
);
jest.mock('expo-print', () => ({ printAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn(async () => {}) }));

const FILE = { uri: 'file:///documents/Lease.pdf', type: 'pdf' };

beforeEach(() => jest.clearAllMocks());

test('shares a file with its type', async () => {
  await createDeviceSharing().shareFile(FILE);
  expect(shareAsync).toHaveBeenCalledWith(FILE.uri, {
    mimeType: 'application/pdf',
    UTI: 'com.adobe.pdf',
  });
});

test('opens one dialog for a double tap, and another after it closes', async () => {
  const sharing = createDeviceSharing();
  await Promise.all([sharing.shareFile(FILE), sharing.shareFile(FILE)]);
  expect(shareAsync).toHaveBeenCalledTimes(1);
  await sharing.shareFile(FILE);
  expect(shareAsync).toHaveBeenCalledTimes(2);
});

test('passes on a print failure', async () => {
  printAsync.mockRejectedValueOnce(new Error('no printer'));
  await expect(createDeviceSharing().printPdf(FILE.uri)).rejects.toThrow('no printer');
});

if (Platform.OS === 'ios') {
  test('dismissing the print dialog is not an error', async () => {
    printAsync.mockRejectedValueOnce({ code: 'ERR_PRINT_INCOMPLETE' });
    await expect(createDeviceSharing().printPdf(FILE.uri)).resolves.toBeUndefined();
  });
} else {
  test('printing resolves only after the app returns from the dialog', async () => {
    const onResolved = jest.fn();
    const printing = createDeviceSharing().printPdf(FILE.uri).then(onResolved);
    const [, changeAppState] = AppState.addEventListener.mock.lastCall;
    changeAppState('background');
    await new Promise((resolve) => setTimeout(resolve));
    expect(onResolved).not.toHaveBeenCalled();
    changeAppState('active');
    await printing;
    expect(printAsync).toHaveBeenCalledWith({ uri: FILE.uri });
  });

  describe('a temporary export', () => {
    const fileSystem = createDeviceFileSystem();
    const getSharedFile = () => new File(shareAsync.mock.lastCall[0]);

    beforeEach(async () => {
      jest.useFakeTimers();
      const uri = fileSystem.getUri('temporary', 'Lease [1].zip');
      await fileSystem.writeBytes(uri, Uint8Array.of(1, 2));
      await createDeviceSharing().shareFile({ uri, type: 'zip' });
      await fileSystem.delete(uri);
    });

    afterEach(() => jest.useRealTimers());

    test('stays readable under its name after the caller deletes it', async () => {
      expect(getSharedFile().name).toBe('Lease [1].zip');
      expect([...(await getSharedFile().bytes())]).toEqual([1, 2]);
    });

    test('is deleted after a timeout', () => {
      jest.runOnlyPendingTimers();
      expect(getSharedFile().exists).toBe(false);
    });

    test('is deleted with the temporary files at the next launch', async () => {
      await fileSystem.clearTemporaryFiles();
      expect(getSharedFile().exists).toBe(false);
    });
  });
}
