/** A file from outside the app. */
export interface ExternalFile {
  /** The file name that the user knows. */
  name: string;
  /** A copy that the app owns and deletes after use; null if the original could not be read. */
  uri: string | null;
}

export type IncomingFile =
  | ({ origin: 'external' } & ExternalFile)
  /** The user opened one of the app's own documents from the Files area. */
  | { origin: 'documents'; name: string };

/** PDFs that other apps hand over with "Open with Sheaf". */
export interface IncomingFiles {
  /** Also delivers the file that launched the app. Returns the function that unsubscribes. */
  subscribe(listener: (file: IncomingFile) => void): () => void;
}
