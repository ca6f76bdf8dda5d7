import { AppError, hasCode } from '@wireless-printing/core/errors';
import type { PrinterAddress, PrinterClient } from '@wireless-printing/core/ports/printer-client';
import type { Sockets } from '@wireless-printing/core/ports/sockets';
import { endpointsOf } from './address.ts';
import { createConnection, type Connection } from './ipp/connection.ts';
import { describePrinter } from './ipp/describe.ts';
import { runJob } from './ipp/job.ts';
import { groupOf, GROUPS, OPERATIONS, type Attributes } from './ipp/message.ts';

async function readAttributes(connection: Connection): Promise<Attributes> {
  const ask = async (names: string) => {
    const reply = await connection.request({
      operation: OPERATIONS.getPrinterAttributes,
      attributes: { 'requested-attributes': ['keyword', names] },
    });
    return groupOf(reply, GROUPS.printer);
  };
  // The status is not looked at: the Canon SELPHY gives an error together with good attributes.
  const attributes = await ask('all');
  if (!attributes.has('document-format-supported')) throw new AppError('printers.notDriverless');
  // Asked for alone, because many printers fail when it is asked for together with the rest.
  const database = await ask('media-col-database').catch(() => new Map());
  return new Map([...database, ...attributes]);
}

/** Driverless IPP over a socket port. */
export function createPrinterClient(sockets: Sockets): PrinterClient {
  const connect = ({ uri, certificateSha256 }: PrinterAddress) =>
    createConnection(sockets, endpointsOf(uri)[0], certificateSha256);

  return {
    async locate(typed) {
      for (const endpoint of endpointsOf(typed)) {
        const connection = createConnection(sockets, endpoint, 'first use');
        try {
          const description = describePrinter(await readAttributes(connection));
          return {
            ...connection.address(),
            description: { ...description, name: description.name || endpoint.host },
          };
        } catch (error) {
          if (!hasCode(error, 'printers.notDriverless', 'printers.badReply', 'network.closed')) throw error;
        }
      }
      throw new AppError('printers.notDriverless');
    },
    describe: async (address) => describePrinter(await readAttributes(connect(address))),
    async print(address, spool, options) {
      const connection = connect(address);
      return runJob(connection, await readAttributes(connection), spool, options);
    },
  };
}
