import type { Sockets } from '@wireless-printing/core/ports/sockets';
import { expect, test } from 'vitest';
import { endpointsOf } from '../src/address.ts';
import { encodeMessage } from '../src/ipp/codec.ts';
import { createConnection } from '../src/ipp/connection.ts';
import { OPERATIONS } from '../src/ipp/message.ts';

const OK = encodeMessage({ version: 0x200, code: 0, requestId: 1, groups: [] });

/** Answers each connection with the next status line, and keeps what was written. */
function scripted(...statusLines: string[]) {
  const connections: { tls: boolean; written: string }[] = [];
  const sockets: Sockets = {
    async connect({ tls }) {
      const connection = { tls, written: '' };
      const head = `${statusLines[connections.push(connection) - 1]}\r\nContent-Length: ${OK.length}\r\n\r\n`;
      return {
        certificateSha256: tls ? 'abc' : null,
        write: async (bytes) => void (connection.written += Buffer.from(bytes).toString('latin1')),
        sendFile: async (_path, _offset, length) => void (connection.written += 'x'.repeat(length)),
        read: () => new Promise((resolve) => setImmediate(resolve, Buffer.concat([Buffer.from(head), OK]))),
        receiveFile: async () => 0,
        close: () => undefined,
      };
    },
  };
  return { connections, connection: createConnection(sockets, endpointsOf('printer.local')[0], null) };
}

test('a printer that answers 426 is spoken to over TLS, and its certificate is pinned', async () => {
  const { connection, connections } = scripted('HTTP/1.1 426 Upgrade Required', 'HTTP/1.1 200 OK');
  await connection.request({ operation: OPERATIONS.getPrinterAttributes });
  expect(connections.map(({ tls }) => tls)).toEqual([false, true]);
  expect(connection.address()).toEqual({
    uri: 'ipps://printer.local:631/ipp/print',
    certificateSha256: 'abc',
  });
});

test('an HTTP/1.0 printer gets the document with its length, not in chunks', async () => {
  const { connection, connections } = scripted('HTTP/1.0 200 OK', 'HTTP/1.0 200 OK');
  const spool: any = {
    part: async (index: number) => (index < 3 ? { path: 'part', size: 100, sidesDone: index + 1 } : null),
  };
  await connection.request({ operation: OPERATIONS.getPrinterAttributes });
  await connection.request({ operation: OPERATIONS.printJob, document: { spool } });
  const [, length, body] = /Content-Length: (\d+)\r\n\r\n(.*)/s.exec(connections[1].written)!;
  expect([body.length, body.endsWith('x'.repeat(300))]).toEqual([Number(length), true]);
});
