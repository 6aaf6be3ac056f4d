import { Mutex } from 'async-mutex';

import { AppError } from '../../core/errors';
import type { Database, OpenDatabase, SqlValue } from '../../services/database';
import type { Schema } from './schemas';
import { replaceRows, type Row, runInTransaction } from './statements';

// SQLite's own messages, which every platform passes on untranslated.
// A changed byte in the header or the stored schema gives one of the later ones.
const CORRUPTION_MESSAGE =
  /malformed|not a database|unsupported file format|readonly database|no such (column|table)|no column named/;
const DISK_FULL_MESSAGE = /disk is full/;

/** One SQLite file. Calls run one at a time; a corrupt file is rebuilt and the call repeated. */
export interface Connection {
  query<Result>(sql: string, parameters?: SqlValue[]): Promise<Result[]>;
  /** Runs `update` in a transaction. Fails with `notEnoughSpace` on a full disk. */
  write(update: (database: Database) => Promise<void>): Promise<void>;
}

function hasMessage(error: unknown, pattern: RegExp): boolean {
  return pattern.test(String(error));
}

async function applyMigrations(
  database: Database,
  { fileName, migrations }: Schema,
): Promise<void> {
  // With the default rollback journal, deleted content is gone from every file at commit.
  await database.execAsync('PRAGMA secure_delete = ON');
  const [row] = await database.getAllAsync<{ user_version: number }>('PRAGMA user_version', []);
  const version = row?.user_version ?? 0;
  if (version > migrations.length) {
    throw new Error(`${fileName} has version ${version}, newer than ${migrations.length}`);
  }
  if (version === migrations.length) return;
  await runInTransaction(database, async () => {
    for (const migration of migrations.slice(version)) await database.execAsync(migration);
    await database.execAsync(`PRAGMA user_version = ${migrations.length}`);
  });
}

/** Reads from each end of `table` up to its first unreadable row. */
async function salvageRows(database: Database, table: string): Promise<Row[]> {
  const rows: Row[] = [];
  for (const direction of ['ASC', 'DESC']) {
    const sql = `SELECT * FROM ${table} ORDER BY rowid ${direction} LIMIT 1 OFFSET ?`;
    try {
      for (let offset = 0; ; offset += 1) {
        const [row] = await database.getAllAsync<Row>(sql, [offset]);
        if (!row) return rows;
        rows.push(row);
      }
    } catch (error) {
      if (!hasMessage(error, CORRUPTION_MESSAGE)) throw error;
    }
  }
  return rows;
}

/** A column whose name is corrupt is found by its position. A row that lacks a value is left out. */
async function restoreRows(database: Database, table: string, rows: Row[]): Promise<void> {
  const columns = await database.getAllAsync<{ name: string; notnull: number }>(
    `PRAGMA table_info(${table})`,
    [],
  );
  const names = columns.map(({ name }) => name);
  const restoreRow = (row: Row): Row =>
    Object.fromEntries(
      Object.entries(row).map(([name, value], index) => [
        names.includes(name) ? name : (names[index] ?? name),
        value,
      ]),
    );
  const isComplete = (row: Row) =>
    columns.every(({ name, notnull }) => !notnull || row[name] !== null);
  await replaceRows(database, table, rows.map(restoreRow).filter(isComplete));
}

export async function openConnection(
  openDatabase: OpenDatabase,
  schema: Schema,
): Promise<Connection> {
  const mutex = new Mutex();
  let database = await openDatabase(schema.fileName);

  async function rebuildDatabase(): Promise<void> {
    const rowsByTable = new Map<string, Row[]>();
    for (const table of schema.salvagedTables) {
      rowsByTable.set(table, await salvageRows(database, table));
    }
    await database.closeAsync();
    database = await openDatabase(schema.fileName, { discardExisting: true });
    await applyMigrations(database, schema);
    await runInTransaction(database, async () => {
      for (const [table, rows] of rowsByTable) await restoreRows(database, table, rows);
    });
  }

  function runAccess<Result>(access: () => Promise<Result>): Promise<Result> {
    return mutex.runExclusive(async () => {
      try {
        return await access();
      } catch (error) {
        if (hasMessage(error, DISK_FULL_MESSAGE)) {
          throw new AppError('notEnoughSpace', `${schema.fileName} cannot grow`, { cause: error });
        }
        if (!hasMessage(error, CORRUPTION_MESSAGE)) throw error;
        await rebuildDatabase();
        return access();
      }
    });
  }

  await runAccess(() => applyMigrations(database, schema));
  return {
    query: (sql, parameters = []) => runAccess(() => database.getAllAsync(sql, parameters)),
    write: (update) => runAccess(() => runInTransaction(database, () => update(database))),
  };
}
