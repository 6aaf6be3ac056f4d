export type SqlValue = string | number | null;

/** The part of expo-sqlite's database that the app uses. */
export interface Database {
  execAsync(sql: string): Promise<void>;
  runAsync(sql: string, parameters: SqlValue[]): Promise<unknown>;
  getAllAsync<Row>(sql: string, parameters: SqlValue[]): Promise<Row[]>;
  closeAsync(): Promise<void>;
}

export interface OpenDatabaseOptions {
  /** Deletes the existing file first. Its connection must be closed. */
  discardExisting?: boolean;
}

/** Opens or creates a SQLite file outside the directory that the Files area shows. */
export type OpenDatabase = (fileName: string, options?: OpenDatabaseOptions) => Promise<Database>;
