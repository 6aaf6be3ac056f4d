import { Linking } from 'react-native';

import { DocumentStorage } from '../../modules/document-storage';
import { createDeviceIncomingFiles } from './incomingFiles';

jest.mock('../../modules/document-storage', () =>
  jest.requireActual('../../test/documents/mockDocumentStorage'),
);
jest.mock('uuid', () => ({ v4: () => 'copy' }));

const OPENED_URL = 'content://mail/attachment/7';
const COPY_URI = 'file:///mock/document/temporary/copy.pdf';

const flushPromises = () => new Promise((resolve) => setTimeout(resolve));

async function receive(
  { launchUrl = null, laterUrl },
  incomingFiles = createDeviceIncomingFiles(),
) {
  const files = [];
  jest.spyOn(Linking, 'getInitialURL').mockResolvedValue(launchUrl);
  const addEventListener = jest.spyOn(Linking, 'addEventListener');
  incomingFiles.subscribe((file) => files.push(file));
  if (laterUrl) addEventListener.mock.lastCall[1]({ url: laterUrl });
  await flushPromises();
  return files;
}

beforeEach(() => {
  DocumentStorage.describeOpenedFile.mockResolvedValue({ name: 'Lease.pdf', isInDocuments: false });
  DocumentStorage.copyOpenedFile.mockReset();
});

test.each(['launchUrl', 'laterUrl'])('copies the file of a %s', async (kind) => {
  expect(await receive({ [kind]: OPENED_URL })).toEqual([
    { origin: 'external', name: 'Lease.pdf', uri: COPY_URI },
  ]);
  expect(DocumentStorage.copyOpenedFile).toHaveBeenCalledWith(OPENED_URL, COPY_URI);
});

test("does not copy one of the app's own documents", async () => {
  DocumentStorage.describeOpenedFile.mockResolvedValue({ name: 'Lease.pdf', isInDocuments: true });
  expect(await receive({ laterUrl: 'file:///Documents/Lease.pdf' })).toEqual([
    { origin: 'documents', name: 'Lease.pdf' },
  ]);
  expect(DocumentStorage.copyOpenedFile).not.toHaveBeenCalled();
});

test('reports a file that cannot be copied by its name', async () => {
  DocumentStorage.copyOpenedFile.mockRejectedValue(new Error('permission denied'));
  expect(await receive({ laterUrl: OPENED_URL })).toEqual([
    { origin: 'external', name: 'Lease.pdf', uri: null },
  ]);
});

test('ignores links', async () => {
  expect(await receive({ laterUrl: 'sheaf://expo-development-client' })).toEqual([]);
});

test('delivers the launch file to the first subscriber only', async () => {
  const incomingFiles = createDeviceIncomingFiles();
  await receive({ launchUrl: OPENED_URL }, incomingFiles);
  expect(await receive({ launchUrl: OPENED_URL }, incomingFiles)).toEqual([]);
});

test('does not import again when the app is relaunched from Recents', async () => {
  DocumentStorage.isLaunchedFromHistory.mockReturnValueOnce(true);
  expect(await receive({ launchUrl: OPENED_URL })).toEqual([]);
});
