import { v4 as createUuid } from 'uuid';

/** Random access to a file. Synchronous, like the phone's file handles. */
export interface ByteSource {
  readonly size: number;
  /** Returns fewer than `length` bytes at the end of the file. The caller must not modify them. */
  read(offset: number, length: number): Uint8Array;
  close(): void;
}

/** Sequential output to a file. Both methods fail with `notEnoughSpace` on a full disk. */
export interface ByteSink {
  /** The caller may reuse `bytes` after this call returns. */
  write(bytes: Uint8Array): void;
  close(): Promise<void>;
}

/**
 * - `documents`: the user's PDFs, visible in the device's Files area.
 * - `private`: the database and signatures.
 * - `cache`: thumbnails; the system may purge it.
 * - `temporary`: work in progress, on the same volume as `documents`; emptied at launch.
 */
export const DIRECTORY_NAMES = ['documents', 'private', 'cache', 'temporary'] as const;

export type DirectoryName = (typeof DIRECTORY_NAMES)[number];

export interface FileInfo {
  name: string;
  uri: string;
  sizeBytes: number;
  /** Milliseconds since the epoch. */
  modifiedAt: number;
}

/**
 * Every `uri` can be loaded by `Image` and `ImageCodec`. The reading methods and `delete` also
 * accept the URIs that the pickers, the camera and `ImageCodec` return.
 */
export interface FileSystem {
  getUri(directory: DirectoryName, fileName: string): string;
  listFiles(directory: DirectoryName): Promise<FileInfo[]>;
  /** Resolves to null if the file does not exist. */
  getInfo(uri: string): Promise<FileInfo | null>;
  /** Fails with `fileMissing` if the file does not exist, as do `readBytes` and `copy`. */
  openSource(uri: string): Promise<ByteSource>;
  readBytes(uri: string): Promise<Uint8Array>;
  /** Creates or truncates the file. */
  createSink(uri: string): Promise<ByteSink>;
  writeBytes(uri: string, bytes: Uint8Array): Promise<void>;
  writeBase64(uri: string, base64: string): Promise<void>;
  copy(sourceUri: string, destinationUri: string): Promise<void>;
  /** Moves a file atomically, replacing `destinationUri` if it exists. */
  replace(sourceUri: string, destinationUri: string): Promise<void>;
  /** Succeeds if the file does not exist. */
  delete(uri: string): Promise<void>;
  /** Empties `temporary` and deletes what the pickers, the camera and `ImageCodec` left behind. */
  clearTemporaryFiles(): Promise<void>;
}

export function createMemorySource(bytes: Uint8Array): ByteSource {
  return {
    size: bytes.length,
    read: (offset, length) => bytes.subarray(offset, offset + length),
    close() {},
  };
}

/** Opens the file at `uri`, and closes it whether or not `read` succeeds. */
export async function withSource<Result>(
  fileSystem: FileSystem,
  uri: string,
  read: (source: ByteSource) => Promise<Result>,
): Promise<Result> {
  const source = await fileSystem.openSource(uri);
  try {
    return await read(source);
  } finally {
    source.close();
  }
}

/** Creates the file at `uri`, and closes it whether or not `write` succeeds. */
export async function withSink(
  fileSystem: FileSystem,
  uri: string,
  write: (sink: ByteSink) => Promise<void>,
): Promise<void> {
  const sink = await fileSystem.createSink(uri);
  try {
    await write(sink);
  } finally {
    await sink.close();
  }
}

/** Runs `write`, and deletes what it left at `uri` if it fails or is cancelled. */
export async function writeOrDiscard(
  fileSystem: FileSystem,
  uri: string,
  write: () => Promise<void>,
): Promise<void> {
  try {
    await write();
  } catch (error) {
    await fileSystem.delete(uri);
    throw error;
  }
}

/** Runs `write` on a temporary file, then moves it to `uri`. A failure leaves `uri` unchanged. */
export function writeAtomically(
  fileSystem: FileSystem,
  uri: string,
  write: (temporaryUri: string) => Promise<void>,
): Promise<void> {
  const temporaryUri = fileSystem.getUri('temporary', createUuid());
  return writeOrDiscard(fileSystem, temporaryUri, async () => {
    await write(temporaryUri);
    await fileSystem.replace(temporaryUri, uri);
  });
}
