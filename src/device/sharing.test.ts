import { File } from 'expo-file-system';
import { printAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { AppState, Platform } from 'react-native';

import { DocumentStorage } from '../../modules/document-storage';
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
    const MINUTE_MS = 60_000;
    const fileSystem = createDeviceFileSystem();
    const getTemporaryUri = () => fileSystem.getUri('temporary', 'Lease [1].zip');
    const getSharedFile = () => new File(shareAsync.mock.lastCall[0]);

    async function shareExport(options) {
      const uri = getTemporaryUri();
      await fileSystem.writeBytes(uri, Uint8Array.of(1, 2));
      await createDeviceSharing().shareFile({ uri, type: 'zip', ...options });
    }

    beforeEach(() => jest.useFakeTimers());
    afterEach(() => jest.useRealTimers());

    test('stays readable under its name after the dialog closes', async () => {
      await shareExport();
      expect(getSharedFile().name).toBe('Lease [1].zip');
      expect([...(await getSharedFile().bytes())]).toEqual([1, 2]);
    });

    test('leaves no second copy in the temporary directory', async () => {
      await shareExport();
      expect(await fileSystem.getInfo(getTemporaryUri())).toBeNull();
    });

    test('outlasts a dialog that stays open for an hour', async () => {
      shareAsync.mockImplementationOnce(async () => jest.advanceTimersByTime(60 * MINUTE_MS));
      await shareExport();
      expect(getSharedFile().exists).toBe(true);
    });

    test.each([
      { isDecrypted: false, minuteCount: 10 },
      { isDecrypted: true, minuteCount: 1 },
    ])(
      'with isDecrypted $isDecrypted is deleted $minuteCount min after the dialog closes',
      async ({ isDecrypted, minuteCount }) => {
        await shareExport({ isDecrypted });
        jest.advanceTimersByTime(minuteCount * MINUTE_MS - 1);
        expect(getSharedFile().exists).toBe(true);
        jest.advanceTimersByTime(1);
        expect(getSharedFile().exists).toBe(false);
      },
    );

    test('is given a system alarm for its deletion if it is decrypted', async () => {
      await shareExport({ isDecrypted: true });
      expect(DocumentStorage.scheduleExportDeletion).toHaveBeenCalledWith(
        getSharedFile().parentDirectory.name,
        10 * MINUTE_MS,
      );
    });

    test('is deleted with the temporary files at the next launch', async () => {
      await shareExport();
      await fileSystem.clearTemporaryFiles();
      expect(getSharedFile().exists).toBe(false);
    });
  });
}
