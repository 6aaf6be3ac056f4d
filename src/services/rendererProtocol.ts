import type { ErrorCode } from '../core/errors';
import type { FontName } from './assetLoader';

/** The page reads a bundled font as the file with this prefix and the font's name. */
export const FONT_URI_PREFIX = 'font:';

export function parseFontUri(uri: string): FontName | undefined {
  return uri.startsWith(FONT_URI_PREFIX)
    ? (uri.slice(FONT_URI_PREFIX.length) as FontName)
    : undefined;
}

/** Sent with every call, so that a restarted worker can reopen the document. */
export interface DocumentReference {
  id: number;
  uri: string;
  password?: string;
}

export interface WorkerRequest {
  name: string;
  params: unknown;
  documentReference?: DocumentReference;
}

/** Errors cross the bridge as data, because serialization drops an `AppError`'s code. */
export type WorkerResponse = { result: unknown } | { error: { code?: ErrorCode; message: string } };

/** What the renderer's page and its worker offer to the app. */
export interface WorkerFunctions {
  execute(request: WorkerRequest): Promise<WorkerResponse>;
  closeDocument(documentId: number): Promise<void>;
}

export interface FileChunk {
  base64: string;
  fileSize: number;
}

/** What the app offers to the renderer's page. */
export interface HostFunctions {
  reportReady(): void;
  /** The worker cannot continue, and the page must be reloaded. */
  reportCrash(): void;
  /** Resolves to null if the file cannot be read. */
  readFileChunk(uri: string, offset: number): Promise<FileChunk | null>;
}
