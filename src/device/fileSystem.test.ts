import { Directory, File, Paths } from 'expo-file-system';

import { DocumentStorage } from '../../modules/document-storage';
import { createDeviceFileSystem } from './fileSystem';

jest.mock('../../modules/document-storage', () =>
  jest.requireActual('../../test/documents/mockDocumentStorage'),
);

const fileSystem = createDeviceFileSystem();
const BYTES = Uint8Array.of(1, 2, 3, 4, 5);

async function writeFile(directory, fileName, bytes = BYTES) {
  const uri = fileSystem.getUri(directory, fileName);
  await fileSystem.writeBytes(uri, bytes);
  return uri;
}

function failWrites(availableBytes) {
  const writeBytes = () => {
    throw new Error('Die Datei konnte nicht gesichert werden.');
  };
  jest.spyOn(File.prototype, 'open').mockReturnValueOnce({ writeBytes, close() {} });
  jest.spyOn(Paths, 'availableDiskSpace', 'get').mockReturnValueOnce(availableBytes);
}

test('escapes the characters that java.net.URI rejects', async () => {
  const name = 'a [1] | 5% #2 🎉.pdf';
  const uri = await writeFile('documents', name);
  expect(new File(uri).uri).toMatch(/\/a%20%5B1%5D%20%7C%205%25%20%232%20%F0%9F%8E%89\.pdf$/);
  expect(await fileSystem.listFiles('documents')).toContainEqual(
    expect.objectContaining({ name, uri, sizeBytes: 5 }),
  );
});

test('reads ranges, and fewer bytes at the end of the file', async () => {
  const source = await fileSystem.openSource(await writeFile('temporary', 'ranges'));
  const ranges = [source.read(1, 2), source.read(3, 10), source.read(9, 1)];
  expect(ranges.map((bytes) => [...bytes])).toEqual([[2, 3], [4, 5], []]);
});

test('truncates a file that is written again', async () => {
  await writeFile('temporary', 'again');
  const uri = await writeFile('temporary', 'again', Uint8Array.of(9));
  expect([...(await fileSystem.readBytes(uri))]).toEqual([9]);
});

test('decodes base64 into a cache directory that the system has purged', async () => {
  const uri = fileSystem.getUri('cache', 'image.jpg');
  new Directory(Paths.cache, 'library').delete();
  expect(await fileSystem.listFiles('cache')).toEqual([]);
  await fileSystem.writeBase64(uri, 'AQID');
  expect([...(await fileSystem.readBytes(uri))]).toEqual([1, 2, 3]);
});

test('replaces through the native atomic rename', async () => {
  const [sourceUri, destinationUri] = [
    await writeFile('temporary', 'new'),
    await writeFile('documents', 'old'),
  ];
  await fileSystem.replace(sourceUri, destinationUri);
  expect(DocumentStorage.replaceFile).toHaveBeenLastCalledWith(sourceUri, destinationUri);
});

test.each(['openSource', 'readBytes', 'copy', 'replace'])(
  '%s reports a missing file and changes nothing',
  async (method) => {
    const destinationUri = await writeFile('documents', 'kept');
    const result = fileSystem[method](fileSystem.getUri('temporary', 'absent'), destinationUri);
    await expect(result).rejects.toMatchObject({ code: 'fileMissing' });
    expect(await fileSystem.getInfo(destinationUri)).toMatchObject({ sizeBytes: 5 });
  },
);

test('deletes a missing file without an error', async () => {
  await expect(
    fileSystem.delete(fileSystem.getUri('temporary', 'absent')),
  ).resolves.toBeUndefined();
});

test('recognizes a full disk by the free space, in any language', async () => {
  failWrites(4096);
  await expect(writeFile('temporary', 'full')).rejects.toMatchObject({ code: 'notEnoughSpace' });
});

test('passes on a write error when there is space', async () => {
  failWrites(10_000_000_000);
  await expect(writeFile('temporary', 'failed')).rejects.toThrow('Die Datei');
});

test("clears temporary files and the pickers' copies, and nothing else", async () => {
  const photo = new File(Paths.cache, 'ImagePicker', 'photo.jpg');
  photo.create({ intermediates: true });
  const uris = [
    await writeFile('temporary', 'a [1]'),
    await writeFile('cache', 'b'),
    await writeFile('private', 'c'),
  ];
  await fileSystem.clearTemporaryFiles();
  expect([photo.uri, ...uris].map((uri) => new File(uri).exists)).toEqual([
    false,
    false,
    true,
    true,
  ]);
});
