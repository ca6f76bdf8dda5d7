export type SqlValue = string | number | null;
export type Statement = readonly [sql: string, parameters?: readonly SqlValue[]];

/** SQLite with FTS5 and foreign keys on. */
export interface Database {
  query<Row>(sql: string, parameters?: readonly SqlValue[]): Promise<Row[]>;
  /** Runs the statements as one transaction: all of them or none. */
  commit(statements: readonly Statement[]): Promise<void>;
}
