export type SharedFileType = 'pdf' | 'png' | 'jpeg' | 'zip';

export interface SharedFile {
  uri: string;
  type: SharedFileType;
  /** Marks a temporary export of a protected PDF. Sharing may move it, to delete it sooner. */
  isDecrypted?: boolean;
}

/**
 * The system's share and print dialogs. Each method resolves once the system no longer needs the
 * file, whether the user completed or dismissed the dialog.
 */
export interface Sharing {
  shareFile(file: SharedFile): Promise<void>;
  /** The PDF must not be encrypted: Android's print framework crashes the app on one. */
  printPdf(uri: string): Promise<void>;
}
