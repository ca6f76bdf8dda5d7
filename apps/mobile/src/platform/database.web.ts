import type { Database } from '@wireless-printing/core/ports/database';
import { host } from './host.web';

export const database: Database = {
  query: async (...input) => (await host.call('query', input)) as never[],
  commit: (...input) => host.call('commit', input),
};
