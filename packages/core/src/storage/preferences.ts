import type { z } from 'zod';
import type { Database } from '../ports/database.ts';

export interface Preference<T> {
  /** Null until it has been set. */
  get(): Promise<T | null>;
  set(value: T | null): Promise<void>;
}

/** One validated value, kept under a key. */
export function createPreference<T>(database: Database, key: string, schema: z.ZodType<T>): Preference<T> {
  return {
    async get() {
      const [row] = await database.query<{ data: string }>('SELECT data FROM preferences WHERE key = ?', [
        key,
      ]);
      return row ? schema.nullable().parse(JSON.parse(row.data)) : null;
    },
    set: (value) =>
      database.commit([
        ['INSERT OR REPLACE INTO preferences (key, data) VALUES (?, ?)', [key, JSON.stringify(value)]],
      ]),
  };
}
