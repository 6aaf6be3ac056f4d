export type DictationFailure =
  'permissionDenied' | 'languageUnavailable' | 'microphoneUnavailable' | 'interrupted';

export type DictationEvent =
  /** Replaces the text of the segment in progress. */
  | { type: 'partial'; text: string }
  /** Completes the segment in progress. `text` is empty if the recognizer has no final version. */
  | { type: 'final'; text: string }
  /** Input level from 0 to 1. */
  | { type: 'level'; level: number }
  /** The last event of every session, whether or not `stop` was called. */
  | { type: 'end'; failure?: DictationFailure };

export type ModelDownloadResult = 'installed' | 'requested';

/** On-device speech recognition. Locales are BCP 47 tags. */
export interface Dictation {
  /** False if this phone cannot recognize any language offline. */
  isSupported(): boolean;
  listLocales(): Promise<string[]>;
  isOfflineAvailable(locale: string): Promise<boolean>;
  /** Asks the system to install a language. Absent where the system offers no such request. */
  downloadModel?: (locale: string) => Promise<ModelDownloadResult>;
  /** Asks for permission if needed. A session that cannot start emits `end` with its failure. */
  start(locale: string): Promise<void>;
  stop(): void;
  /** Returns the function that unsubscribes `listener`. */
  subscribe(listener: (event: DictationEvent) => void): () => void;
}
