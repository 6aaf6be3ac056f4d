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
export type DirectoryName = 'documents' | 'private' | 'cache' | 'temporary';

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
  copy(sourceUri: string, destinationUri: string): Promise<void>;
  /** Moves a file atomically, replacing `destinationUri` if it exists. */
  replace(sourceUri: string, destinationUri: string): Promise<void>;
  /** Succeeds if the file does not exist. */
  delete(uri: string): Promise<void>;
}
