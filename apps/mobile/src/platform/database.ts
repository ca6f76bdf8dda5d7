import { open } from '@op-engineering/op-sqlite';
import { createTurns } from '@wireless-printing/core/async';
import type { Database, SqlValue } from '@wireless-printing/core/ports/database';
import Device from '../../modules/specs/NativeDevice';

const connection = open({ name: 'library.sqlite', location: Device.dataFolder() });
connection.executeSync('PRAGMA foreign_keys = ON');
connection.executeSync('PRAGMA secure_delete = ON');

// There is one connection, so a query that did not wait would see half of a transaction.
const inTurn = createTurns();

export const database: Database = {
  query: <Row>(sql: string, parameters: readonly SqlValue[] = []) =>
    inTurn(async () => (await connection.execute(sql, [...parameters])).rows as Row[]),
  commit: (statements) =>
    inTurn(() =>
      connection.transaction(async (transaction) => {
        for (const [sql, parameters = []] of statements) await transaction.execute(sql, [...parameters]);
      }),
    ),
};
