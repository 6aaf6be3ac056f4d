import { Directory, File, FileMode, Paths } from 'expo-file-system';

import { DocumentStorage } from '../../modules/document-storage';
import { AppError } from '../core/errors';
import type { ByteSink, ByteSource, FileSystem } from '../services/fileSystem';
import { getDirectoryUri, getFileUri, SHARED_COPIES_CACHE_NAME } from './directories';

/** File systems refuse writes while they still report some free space. */
const RESERVED_BYTES = 50_000_000;
/** The cache subdirectories in which Expo's modules leave the files that they return. */
const MODULE_CACHE_NAMES = ['Camera', 'DocumentPicker', 'ImageManipulator', 'ImagePicker'];

/** A full disk has no error code of its own, and iOS translates the message. */
function classifyWriteError(error: unknown, byteCount: number): unknown {
  const availableBytes = Paths.availableDiskSpace;
  if (availableBytes >= byteCount + RESERVED_BYTES) return error;
  const message = `byteCount ${byteCount} does not fit in availableDiskSpace ${availableBytes}`;
  return new AppError('notEnoughSpace', message, { cause: error });
}

function runWrite<Result>(byteCount: number, write: () => Result): Result {
  try {
    return write();
  } catch (error) {
    throw classifyWriteError(error, byteCount);
  }
}

function getExistingFile(uri: string): File {
  const file = new File(uri);
  if (!file.exists) throw new AppError('fileMissing', `uri ${uri} does not exist`);
  return file;
}

/** The system can purge the cache directory while the app runs. */
function prepareDestination(uri: string): File {
  const directory = new Directory(uri.slice(0, uri.lastIndexOf('/')));
  if (!directory.exists) directory.create({ intermediates: true });
  return new File(uri);
}

async function openSource(uri: string): Promise<ByteSource> {
  const handle = getExistingFile(uri).open(FileMode.ReadOnly);
  const size = handle.size ?? 0;
  return {
    size,
    read(offset, length) {
      if (offset >= size || length === 0) return new Uint8Array(0);
      handle.offset = offset;
      return handle.readBytes(Math.min(length, size - offset));
    },
    close: () => handle.close(),
  };
}

/** Uses a handle, because `File.write` can ignore a short write on Android. */
async function createSink(uri: string): Promise<ByteSink> {
  const handle = runWrite(0, () => {
    const file = prepareDestination(uri);
    file.create({ overwrite: true });
    return file.open(FileMode.WriteOnly);
  });
  return {
    write: (bytes) => runWrite(bytes.length, () => handle.writeBytes(bytes)),
    close: async () => runWrite(0, () => handle.close()),
  };
}

export function createDeviceFileSystem(): FileSystem {
  return {
    getUri: getFileUri,
    openSource,
    createSink,
    async listFiles(directory) {
      const directoryUri = getDirectoryUri(directory);
      if (!new Directory(directoryUri).exists) return [];
      const records = await DocumentStorage.listFiles(directoryUri);
      return records.map((record) => ({ ...record, uri: getFileUri(directory, record.name) }));
    },
    async getInfo(uri) {
      const record = await DocumentStorage.getFile(uri);
      return record && { ...record, uri };
    },
    readBytes: async (uri) => getExistingFile(uri).bytes(),
    async writeBytes(uri, bytes) {
      const sink = await createSink(uri);
      try {
        sink.write(bytes);
      } finally {
        await sink.close();
      }
    },
    writeBase64: async (uri, base64) =>
      runWrite(base64.length, () => prepareDestination(uri).write(base64, { encoding: 'base64' })),
    async copy(sourceUri, destinationUri) {
      const source = getExistingFile(sourceUri);
      try {
        await source.copy(prepareDestination(destinationUri), { overwrite: true });
      } catch (error) {
        throw classifyWriteError(error, source.size);
      }
    },
    // `File.move` deletes the destination first, so a crash could lose the document.
    async replace(sourceUri, destinationUri) {
      getExistingFile(sourceUri);
      try {
        prepareDestination(destinationUri);
        await DocumentStorage.replaceFile(sourceUri, destinationUri);
      } catch (error) {
        throw classifyWriteError(error, 0);
      }
    },
    async delete(uri) {
      const file = new File(uri);
      if (file.exists) file.delete();
    },
    async clearTemporaryFiles() {
      for (const name of [...MODULE_CACHE_NAMES, SHARED_COPIES_CACHE_NAME]) {
        const directory = new Directory(Paths.cache, name);
        if (directory.exists) directory.delete();
      }
      // The directory itself stays, because it carries the backup exclusion.
      for (const { name } of await DocumentStorage.listFiles(getDirectoryUri('temporary'))) {
        new File(getFileUri('temporary', name)).delete();
      }
    },
  };
}
