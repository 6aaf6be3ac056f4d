import * as fs from 'node:fs';
import * as path from 'node:path';

import initializeSqlJs from 'sql.js';

import type { OpenDatabase } from '../../src/services/database';

/**
 * SQLite through sql.js, which works in memory. The database's image is written to
 * `directory` after each committed transaction, so that restarts and the file's bytes are testable.
 */
export function createNodeDatabaseOpener(directory: string): OpenDatabase {
  return async (fileName, options) => {
    const filePath = path.join(directory, fileName);
    if (options?.discardExisting) fs.rmSync(filePath, { force: true });
    const { Database } = await initializeSqlJs();
    const database = new Database(fs.existsSync(filePath) ? fs.readFileSync(filePath) : null);

    function persistDatabase() {
      const secureDelete = database.exec('PRAGMA secure_delete')[0]?.values[0]?.[0];
      fs.writeFileSync(filePath, database.export());
      // `export` reopens the connection, which resets its settings.
      database.exec(`PRAGMA secure_delete = ${Number(secureDelete)}`);
    }

    return {
      async execAsync(sql) {
        database.exec(sql);
        if (sql === 'COMMIT') persistDatabase();
      },
      runAsync: async (sql, parameters) => database.run(sql, parameters),
      async getAllAsync<Row>(sql: string, parameters: (string | number | null)[]) {
        const statement = database.prepare(sql, parameters);
        try {
          const rows: Row[] = [];
          while (statement.step()) rows.push(statement.getAsObject() as Row);
          return rows;
        } finally {
          statement.free();
        }
      },
      closeAsync: async () => database.close(),
    };
  };
}
