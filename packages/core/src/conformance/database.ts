import type { Database } from '../ports/database.ts';
import { expectEqual, expectRejection, type Suite } from './suite.ts';

/** Works in a temporary table, so that the suite is safe on a database in use. */
const withTable =
  (create: string, check: (database: Database) => Promise<void>) => async (database: Database) => {
    await database.commit([[create]]);
    try {
      await check(database);
    } finally {
      await database.commit([['DROP TABLE temp.trial']]);
    }
  };
const PLAIN = 'CREATE TEMP TABLE trial (id INTEGER PRIMARY KEY, value)';

export const databaseSuite: Suite<Database> = {
  'gives back text, numbers and null as bound': withTable(PLAIN, async (database) => {
    const values = ["it's 印刷'); --", 2 ** 40, 1.5, null];
    await database.commit(values.map((value) => ['INSERT INTO trial (value) VALUES (?)', [value]]));
    const rows = await database.query<{ value: unknown }>('SELECT value FROM trial ORDER BY id LIMIT ?', [9]);
    expectEqual(
      rows.map((row) => row.value),
      values,
    );
  }),
  'commits all statements or none': withTable(PLAIN, async (database) => {
    const insert = ['INSERT INTO trial (id) VALUES (1)'] as const;
    await expectRejection(database.commit([insert, insert]));
    expectEqual(await database.query('SELECT id FROM trial'), []);
  }),
  'searches with FTS5': withTable('CREATE VIRTUAL TABLE temp.trial USING fts5 (words)', async (database) => {
    await database.commit([["INSERT INTO trial (words) VALUES ('signed lease')"]]);
    expectEqual(await database.query("SELECT words FROM trial WHERE trial MATCH 'lea*'"), [
      { words: 'signed lease' },
    ]);
  }),
  'enforces foreign keys and overwrites what it deletes': async (database) => {
    expectEqual(await database.query('PRAGMA foreign_keys'), [{ foreign_keys: 1 }]);
    expectEqual(await database.query('PRAGMA secure_delete'), [{ secure_delete: 1 }]);
  },
};
