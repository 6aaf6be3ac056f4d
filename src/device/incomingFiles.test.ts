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

const emitUrl = (url) => Linking.addEventListener.mock.lastCall[1]({ url });

async function receiveUrls({ launchUrl, laterUrl }, incomingFiles = createDeviceIncomingFiles()) {
  const files = [];
  if (launchUrl) DocumentStorage.takeOpenedUrls.mockReturnValueOnce([launchUrl]);
  incomingFiles.subscribe((file) => files.push(file));
  if (laterUrl) {
    DocumentStorage.takeOpenedUrls.mockReturnValueOnce([laterUrl]);
    emitUrl(laterUrl);
  }
  await flushPromises();
  return files;
}

beforeEach(() => {
  jest.spyOn(Linking, 'addEventListener');
  DocumentStorage.describeOpenedFile.mockResolvedValue({ name: 'Lease.pdf', isInDocuments: false });
  DocumentStorage.copyOpenedFile.mockReset();
});

test.each(['launchUrl', 'laterUrl'])('copies the file of a %s', async (kind) => {
  expect(await receiveUrls({ [kind]: OPENED_URL })).toEqual([
    { origin: 'external', name: 'Lease.pdf', uri: COPY_URI },
  ]);
  expect(DocumentStorage.copyOpenedFile).toHaveBeenCalledWith(OPENED_URL, COPY_URI);
});

test("does not copy one of the app's own documents", async () => {
  DocumentStorage.describeOpenedFile.mockResolvedValue({ name: 'Lease.pdf', isInDocuments: true });
  expect(await receiveUrls({ laterUrl: 'file:///Documents/Lease.pdf' })).toEqual([
    { origin: 'documents', name: 'Lease.pdf' },
  ]);
  expect(DocumentStorage.copyOpenedFile).not.toHaveBeenCalled();
});

test('reports a file that cannot be copied by its name', async () => {
  DocumentStorage.copyOpenedFile.mockRejectedValue(new Error('permission denied'));
  expect(await receiveUrls({ laterUrl: OPENED_URL })).toEqual([
    { origin: 'external', name: 'Lease.pdf', uri: null },
  ]);
});

test('ignores a link that the native module did not queue', async () => {
  const onFile = jest.fn();
  createDeviceIncomingFiles().subscribe(onFile);
  emitUrl('sheaf://expo-development-client');
  await flushPromises();
  expect(onFile).not.toHaveBeenCalled();
});

test('delivers the launch file of an activity that is created after the first one', async () => {
  const incomingFiles = createDeviceIncomingFiles();
  await receiveUrls({}, incomingFiles);
  expect(await receiveUrls({ launchUrl: OPENED_URL }, incomingFiles)).toHaveLength(1);
});
