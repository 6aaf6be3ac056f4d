import type { Database, SqlValue } from '../../services/database';

// Table and column names come from the app's code. Values are always bound as parameters.

const ROWS_PER_STATEMENT = 50;

export type Row = Record<string, SqlValue>;

function splitIntoChunks<Item>(items: readonly Item[]): Item[][] {
  return Array.from({ length: Math.ceil(items.length / ROWS_PER_STATEMENT) }, (_, index) =>
    items.slice(index * ROWS_PER_STATEMENT, (index + 1) * ROWS_PER_STATEMENT),
  );
}

function formatPlaceholders(count: number): string {
  return `(${Array(count).fill('?').join(', ')})`;
}

/** Inserts `rows`, which have the same columns, replacing any row with the same key. */
export async function replaceRows(database: Database, table: string, rows: readonly Row[]) {
  const columns = Object.keys(rows[0] ?? {});
  for (const chunk of splitIntoChunks(rows)) {
    const values = chunk.map(() => formatPlaceholders(columns.length)).join(', ');
    await database.runAsync(
      `INSERT OR REPLACE INTO ${table} (${columns.join(', ')}) VALUES ${values}`,
      chunk.flatMap((row) => columns.map((column) => row[column] ?? null)),
    );
  }
}

export async function deleteRows(
  database: Database,
  table: string,
  column: string,
  values: readonly string[],
) {
  for (const chunk of splitIntoChunks(values)) {
    const placeholders = formatPlaceholders(chunk.length);
    await database.runAsync(`DELETE FROM ${table} WHERE ${column} IN ${placeholders}`, chunk);
  }
}

export async function runInTransaction(database: Database, update: () => Promise<void>) {
  await database.execAsync('BEGIN');
  try {
    await update();
    await database.execAsync('COMMIT');
  } catch (error) {
    // After some errors, such as a full disk, SQLite has already rolled back and this one fails.
    await database.execAsync('ROLLBACK').catch(() => undefined);
    throw error;
  }
}
