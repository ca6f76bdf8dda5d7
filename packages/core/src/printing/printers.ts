import { newId } from '../ids.ts';
import { cleanTitle } from '../library/titles.ts';
import { printerSchema, type Printer } from '../model/printer.ts';
import type { Database } from '../ports/database.ts';
import type { PrinterClient } from '../ports/printer-client.ts';
import { createRecords } from '../storage/records.ts';

export type Printers = ReturnType<typeof createPrinters>;

/** The printers that the user has added. */
export function createPrinters({
  database,
  printerClient,
}: {
  database: Database;
  printerClient: PrinterClient;
}) {
  const records = createRecords(database, 'printers', printerSchema);
  return {
    all: records.all,
    get: records.get,
    forget: records.remove,
    /** Adding a known device again updates its address and its certificate. */
    async add(typed: string): Promise<Printer> {
      const { description, uri, certificateSha256 } = await printerClient.locate(typed);
      const { uuid } = description;
      const known = (await records.all()).find(
        (printer) => printer.uri === uri || (uuid && printer.uuid === uuid),
      );
      const printer = {
        id: known?.id ?? newId(),
        testResult: known?.testResult ?? 'untested',
        name: cleanTitle(description.name),
        lastUsedAt: new Date().toISOString(),
        uri,
        uuid,
        certificateSha256,
      };
      await records.save(printer);
      return printer;
    },
  };
}
