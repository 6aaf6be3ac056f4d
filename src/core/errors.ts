/** Failures that have their own message for the user; see `documents/errorMessages.ts`. */
export type ErrorCode =
  | 'cancelled'
  | 'notEnoughSpace'
  | 'fileMissing'
  | 'fileChanged'
  | 'fileUnreadable'
  | 'emptyFile'
  | 'notPdf'
  | 'damagedPdf'
  | 'tooComplex'
  | 'passwordRequired'
  | 'incorrectPassword'
  | 'unsupportedEncryption'
  | 'fileTooLarge'
  | 'exportTooLarge'
  | 'tooManyPages'
  | 'tooManyImages'
  | 'tooManyWords'
  | 'invalidName'
  | 'emptyText'
  | 'unsupportedCharacters'
  | 'unreadableImage'
  | 'noPagesLeft'
  | 'alreadyOptimized'
  | 'xfaOnlyForm'
  | 'rendererUnavailable'
  | 'recognitionFailed';

interface AppErrorOptions {
  /** The file name or characters that the user's message names. */
  subject?: string;
  cause?: unknown;
}

/** An expected failure. `message` is technical; the user's text is derived from `code`. */
export class AppError extends Error {
  readonly code: ErrorCode;
  readonly subject: string | undefined;

  constructor(code: ErrorCode, message: string, { subject, cause }: AppErrorOptions = {}) {
    super(message, { cause });
    this.name = 'AppError';
    this.code = code;
    this.subject = subject;
  }
}

export function hasErrorCode(error: unknown, ...codes: ErrorCode[]): error is AppError {
  return error instanceof AppError && codes.includes(error.code);
}
