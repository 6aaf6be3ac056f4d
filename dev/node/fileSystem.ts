import * as fs from 'node:fs';
import * as path from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';

import { AppError } from '../../src/core/errors';
import { DIRECTORY_NAMES, type FileInfo, type FileSystem } from '../../src/services/fileSystem';

function translateErrors<Result>(access: () => Result): Result {
  try {
    return access();
  } catch (error) {
    const { code, message } = error as NodeJS.ErrnoException;
    if (code === 'ENOENT') throw new AppError('fileMissing', message, { cause: error });
    if (code === 'ENOSPC') throw new AppError('notEnoughSpace', message, { cause: error });
    throw error;
  }
}

function readInfo(filePath: string): FileInfo | null {
  const stats = fs.statSync(filePath, { throwIfNoEntry: false });
  if (!stats?.isFile()) return null;
  return {
    name: path.basename(filePath),
    uri: pathToFileURL(filePath).href,
    sizeBytes: stats.size,
    modifiedAt: Math.floor(stats.mtimeMs),
  };
}

/** Creates the app's directories under `rootDirectory`. URIs are `file://` URLs. */
export function createNodeFileSystem(rootDirectory: string): FileSystem {
  for (const name of DIRECTORY_NAMES) {
    fs.mkdirSync(path.join(rootDirectory, name), { recursive: true });
  }
  const listPaths = (directory: string) =>
    fs
      .readdirSync(path.join(rootDirectory, directory))
      .map((name) => path.join(rootDirectory, directory, name));

  return {
    getUri: (directory, name) => pathToFileURL(path.join(rootDirectory, directory, name)).href,
    listFiles: async (directory) => listPaths(directory).flatMap((file) => readInfo(file) ?? []),
    getInfo: async (uri) => readInfo(fileURLToPath(uri)),
    async openSource(uri) {
      const descriptor = translateErrors(() => fs.openSync(fileURLToPath(uri), 'r'));
      const { size } = fs.fstatSync(descriptor);
      return {
        size,
        read(offset, length) {
          const bytes = new Uint8Array(Math.max(0, Math.min(length, size - offset)));
          return bytes.subarray(0, fs.readSync(descriptor, bytes, 0, bytes.length, offset));
        },
        close: () => fs.closeSync(descriptor),
      };
    },
    readBytes: async (uri) =>
      new Uint8Array(translateErrors(() => fs.readFileSync(fileURLToPath(uri)))),
    async createSink(uri) {
      const descriptor = translateErrors(() => fs.openSync(fileURLToPath(uri), 'w'));
      return {
        write: (bytes) => translateErrors(() => fs.writeFileSync(descriptor, bytes)),
        close: async () => translateErrors(() => fs.closeSync(descriptor)),
      };
    },
    writeBytes: async (uri, bytes) =>
      translateErrors(() => fs.writeFileSync(fileURLToPath(uri), bytes)),
    writeBase64: async (uri, base64) =>
      translateErrors(() => fs.writeFileSync(fileURLToPath(uri), base64, 'base64')),
    copy: async (sourceUri, destinationUri) =>
      translateErrors(() =>
        fs.copyFileSync(fileURLToPath(sourceUri), fileURLToPath(destinationUri)),
      ),
    replace: async (sourceUri, destinationUri) =>
      translateErrors(() => fs.renameSync(fileURLToPath(sourceUri), fileURLToPath(destinationUri))),
    delete: async (uri) => fs.rmSync(fileURLToPath(uri), { force: true }),
    async clearTemporaryFiles() {
      for (const filePath of listPaths('temporary')) fs.rmSync(filePath, { recursive: true });
    },
  };
}
