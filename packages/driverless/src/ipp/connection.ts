import { throwIfCancelled, unlessCancelled } from '@wireless-printing/core/async';
import { AppError, hasCode } from '@wireless-printing/core/errors';
import type { Socket, Sockets } from '@wireless-printing/core/ports/sockets';
import type { Spool, SpoolPart } from '@wireless-printing/core/printing/spool';
import { toUri, type Endpoint } from '../address.ts';
import { concat, utf8 } from '../bytes.ts';
import { readReply } from '../http.ts';
import { decodeMessage, encodeMessage } from './codec.ts';
import {
  GROUPS,
  STATUS,
  toAttributes,
  type AttributeList,
  type Attributes,
  type Message,
} from './message.ts';

const CONNECT_TIMEOUT_MS = 10_000;
const REPLY_TIMEOUT_MS = 20_000;
/** A printer may hold its answer, or stop reading, while it prints or waits for paper. */
const DOCUMENT_TIMEOUT_MS = 10 * 60_000;
const VERSIONS = [0x0200, 0x0101, 0x0100];
const UPGRADE_REQUIRED = 426;

export interface Request {
  operation: number;
  /** Operation attributes, after those that every request has. */
  attributes?: AttributeList;
  jobId?: number;
  job?: Attributes;
  document?: { spool: Spool; onSides?(sides: number): void };
  signal?: AbortSignal;
}

export type Connection = ReturnType<typeof createConnection>;

/** Requests to one printer, each on a socket of its own, remembering which dialect it speaks. */
export function createConnection(sockets: Sockets, start: Endpoint, pin: string | null | 'first use') {
  const endpoint = { ...start };
  const learnt = { version: 0, oldHttp: false, pin };
  let requestId = 0;

  async function connect() {
    const { host, port, tls } = endpoint;
    const socket = await sockets
      .connect({ host: host.replace(/^\[|\]$/g, ''), port, tls, timeoutMs: CONNECT_TIMEOUT_MS })
      .catch((error: unknown) => {
        throw hasCode(error, 'network.refused', 'network.timedOut', 'network.unreachable')
          ? new AppError('printers.noAnswer', { host })
          : error;
      });
    if (!tls) return socket;
    if (learnt.pin === 'first use') learnt.pin = socket.certificateSha256;
    if (learnt.pin && learnt.pin === socket.certificateSha256) return socket;
    socket.close();
    throw new AppError('printers.certificateChanged');
  }

  function encode({ operation, attributes, jobId, job }: Request) {
    const operationGroup = toAttributes({
      'attributes-charset': ['charset', 'utf-8'],
      'attributes-natural-language': ['language', 'en'],
      'printer-uri': ['uri', toUri(endpoint)],
      'job-id': jobId !== undefined && ['integer', jobId],
      // Letters alone: some printers fail on anything else.
      'requesting-user-name': ['name', 'phone'],
      ...attributes,
    });
    const groups = [
      { tag: GROUPS.operation, attributes: operationGroup },
      ...(job ? [{ tag: GROUPS.job, attributes: job }] : []),
    ];
    return encodeMessage({
      version: VERSIONS[learnt.version]!,
      code: operation,
      requestId: ++requestId,
      groups,
    });
  }

  async function send(socket: Socket, request: Request, progressed: () => void) {
    const { document } = request;
    const message = encode(request);
    const chunked = document && !learnt.oldHttp;
    let length = message.length;
    const nextPart = async (index: number): Promise<SpoolPart | null> =>
      (await document?.spool.part(index)) ?? null;
    for (let index = 0, part; !chunked && (part = await nextPart(index)); index++) length += part.size;

    const { path, host, port } = endpoint;
    const framing = chunked ? 'Transfer-Encoding: chunked' : `Content-Length: ${length}`;
    const head = `POST ${path} HTTP/1.1\r\nHost: ${host}:${port}\r\nContent-Type: application/ipp\r\n${framing}\r\n\r\n`;
    await socket.write(concat([utf8(chunked ? `${head}${message.length.toString(16)}\r\n` : head), message]));
    for (let index = 0, part; (part = await nextPart(index)); index++) {
      if (chunked) await socket.write(utf8(`\r\n${part.size.toString(16)}\r\n`));
      await socket.sendFile(part.path, 0, part.size);
      document?.onSides?.(part.sidesDone);
      progressed();
    }
    if (chunked) await socket.write(utf8('\r\n0\r\n\r\n'));
  }

  async function exchange(request: Request) {
    throwIfCancelled(request.signal);
    const socket = await connect();
    let timer: ReturnType<typeof setTimeout> | undefined;
    const restartTimer = () => {
      clearTimeout(timer);
      timer = setTimeout(() => socket.close(), request.document ? DOCUMENT_TIMEOUT_MS : REPLY_TIMEOUT_MS);
    };
    try {
      throwIfCancelled(request.signal);
      restartTimer();
      // Read while writing: a printer that refuses a job answers early and stops listening.
      const reply = readReply(socket);
      const sending = send(socket, request, restartTimer).catch((error: unknown) => {
        if (!hasCode(error, 'network.closed')) throw error;
      });
      return await unlessCancelled(Promise.race([reply, sending.then(() => reply)]), request.signal);
    } finally {
      clearTimeout(timer);
      socket.close();
    }
  }

  /** Only a request without a document is ever repeated here. */
  async function request(what: Request): Promise<Message> {
    const reply = await exchange(what);
    learnt.oldHttp = reply.old;
    if (reply.status === UPGRADE_REQUIRED && !endpoint.tls && !what.document) {
      Object.assign(endpoint, { tls: true });
      learnt.pin ??= 'first use';
      return request(what);
    }
    if (reply.status === 401 || reply.status === 403) throw new AppError('printers.passwordNeeded');
    if (reply.status !== 200)
      throw new AppError(what.document ? 'printers.dropped' : 'printers.notDriverless');
    const message = decodeMessage(reply.body);
    const tooNew =
      message.code === STATUS.versionNotSupported ||
      (message.code === STATUS.badRequest && requestId === learnt.version + 1);
    if (!tooNew || what.document || learnt.version === VERSIONS.length - 1) return message;
    learnt.version++;
    return request(what);
  }

  return {
    request,
    address: () => ({ uri: toUri(endpoint), certificateSha256: endpoint.tls ? learnt.pin : null }),
  };
}
