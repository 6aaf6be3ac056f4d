import { Directory, File, Paths } from 'expo-file-system';

import type { DocumentStorage as NativeDocumentStorage } from '../../modules/document-storage';

function readRecord({ name, size, modificationTime }: File) {
  return { name, sizeBytes: size, modifiedAt: modificationTime ?? 0 };
}

/** Stands in for the native module, on top of the in-memory mock that expo-file-system ships. */
export const DocumentStorage: typeof NativeDocumentStorage = {
  prepareDirectories() {
    const createDirectory = (parent: Directory, name: string) => {
      const directory = new Directory(parent, name);
      directory.create({ idempotent: true });
      return directory.uri;
    };
    return {
      documents: createDirectory(Paths.document, 'documents'),
      private: createDirectory(Paths.document, 'Application Support'),
      temporary: createDirectory(Paths.document, 'temporary'),
      cache: createDirectory(Paths.cache, 'library'),
    };
  },
  listFiles: async (directoryUri) =>
    new Directory(directoryUri)
      .list()
      .filter((entry) => entry instanceof File)
      .map(readRecord),
  getFile: async (uri) => (new File(uri).exists ? readRecord(new File(uri)) : null),
  replaceFile: jest.fn((sourceUri: string, destinationUri: string) =>
    new File(sourceUri).move(new File(destinationUri), { overwrite: true }),
  ),
  takeOpenedUrls: jest.fn(() => []),
  describeOpenedFile: jest.fn(),
  copyOpenedFile: jest.fn(),
  scheduleExportDeletion: jest.fn(),
};
