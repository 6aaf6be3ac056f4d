import { AppError } from '../../src/core/errors';
import {
  DIRECTORY_NAMES,
  type DirectoryName,
  type FileInfo,
  type FileSystem,
} from '../../src/services/fileSystem';
import { throwIfDiskIsFull, waitWhileDiskIs } from './diskState';

const URI_PREFIX = `${location.origin}/opfs/`;
/** Chromium stages each write in a sibling file with this extension. */
const SWAP_FILE_EXTENSION = '.crswap';

/** TypeScript's DOM library lacks `move`. */
interface FileHandle extends FileSystemFileHandle {
  move(directory: FileSystemDirectoryHandle, name: string): Promise<void>;
}

async function startServiceWorker(): Promise<void> {
  const { serviceWorker } = navigator;
  if (serviceWorker.controller) return;
  await serviceWorker.register('/opfs-service-worker.js');
  const registration = await serviceWorker.ready;
  await new Promise((resolve) => {
    serviceWorker.addEventListener('controllerchange', resolve, { once: true });
    registration.active?.postMessage('claim');
  });
}

async function openDirectory(directoryName: string): Promise<FileSystemDirectoryHandle> {
  const root = await navigator.storage.getDirectory();
  return root.getDirectoryHandle(directoryName, { create: true });
}

async function resolveUri(uri: string) {
  const [directoryName = '', encodedName = ''] = uri.slice(URI_PREFIX.length).split('/');
  return { directory: await openDirectory(directoryName), name: decodeURIComponent(encodedName) };
}

function ignoreMissingFile(error: unknown): null {
  if (error instanceof DOMException && error.name === 'NotFoundError') return null;
  throw error;
}

function getUri(directory: DirectoryName, fileName: string): string {
  return `${URI_PREFIX}${directory}/${encodeURIComponent(fileName)}`;
}

async function findFile(uri: string): Promise<File | null> {
  if (!uri.startsWith(URI_PREFIX)) {
    const response = await fetch(uri).catch(() => null);
    return response && new File([await response.blob()], '');
  }
  const { directory, name } = await resolveUri(uri);
  return directory
    .getFileHandle(name)
    .then((handle) => handle.getFile())
    .catch(ignoreMissingFile);
}

async function getFile(uri: string): Promise<File> {
  const file = await findFile(uri);
  if (!file) throw new AppError('fileMissing', `uri ${uri} does not exist`);
  return file;
}

async function readBytes(uri: string): Promise<Uint8Array> {
  await waitWhileDiskIs('stalled-reads');
  return new Uint8Array(await (await getFile(uri)).arrayBuffer());
}

function describeFile(file: File, uri: string): FileInfo {
  return { name: file.name, uri, sizeBytes: file.size, modifiedAt: file.lastModified };
}

async function getInfo(uri: string): Promise<FileInfo | null> {
  const file = await findFile(uri);
  return file && describeFile(file, uri);
}

async function listFiles(directoryName: DirectoryName): Promise<FileInfo[]> {
  if (directoryName === 'documents') await waitWhileDiskIs('stalled-reads');
  const infos: FileInfo[] = [];
  for await (const handle of (await openDirectory(directoryName)).values()) {
    if (handle.kind !== 'file' || handle.name.endsWith(SWAP_FILE_EXTENSION)) continue;
    const file = await (handle as FileHandle).getFile().catch(ignoreMissingFile);
    if (file) infos.push(describeFile(file, getUri(directoryName, file.name)));
  }
  return infos;
}

async function deleteFile(uri: string): Promise<void> {
  if (!uri.startsWith(URI_PREFIX)) return URL.revokeObjectURL(uri);
  const { directory, name } = await resolveUri(uri);
  await directory.removeEntry(name).catch(ignoreMissingFile);
}

async function writeBlob(uri: string, blob: Blob): Promise<void> {
  await waitWhileDiskIs('stalled');
  throwIfDiskIsFull();
  const { directory, name } = await resolveUri(uri);
  const stream = await (await directory.getFileHandle(name, { create: true })).createWritable();
  await stream.write(blob);
  await stream.close();
}

/** Stores the app's directories in the browser's origin private file system. */
export async function createPreviewFileSystem(): Promise<FileSystem> {
  await Promise.all([startServiceWorker(), ...DIRECTORY_NAMES.map(openDirectory)]);
  return {
    getUri,
    listFiles,
    getInfo,
    readBytes,
    delete: deleteFile,
    // The main thread has no synchronous file access, so sources and sinks buffer the whole file.
    async openSource(uri) {
      const bytes = await readBytes(uri);
      return {
        size: bytes.length,
        read: (offset, length) => bytes.subarray(offset, offset + length),
        close() {},
      };
    },
    async createSink(uri) {
      const chunks: BlobPart[] = [];
      return {
        write(bytes) {
          throwIfDiskIsFull();
          chunks.push(bytes.slice());
        },
        close: () => writeBlob(uri, new Blob(chunks)),
      };
    },
    writeBytes: (uri, bytes) => writeBlob(uri, new Blob([bytes.slice()])),
    writeBase64: async (uri, base64) => writeBlob(uri, await getFile(`data:;base64,${base64}`)),
    copy: async (sourceUri, destinationUri) => writeBlob(destinationUri, await getFile(sourceUri)),
    async replace(sourceUri, destinationUri) {
      await getFile(sourceUri);
      const source = await resolveUri(sourceUri);
      const destination = await resolveUri(destinationUri);
      const handle = (await source.directory.getFileHandle(source.name)) as FileHandle;
      await handle.move(destination.directory, destination.name);
    },
    async clearTemporaryFiles() {
      await Promise.all((await listFiles('temporary')).map(({ uri }) => deleteFile(uri)));
    },
  };
}
