import { AppError } from '@wireless-printing/core/errors';
import type { Socket } from '@wireless-printing/core/ports/sockets';
import { concat, textOf } from './bytes.ts';

const MAX_REPLY_BYTES = 4 * 1024 * 1024;
const MAX_LINE_BYTES = 16 * 1024;
const READ_BYTES = 64 * 1024;
const NEWLINE = 10;

export interface HttpReply {
  status: number;
  /** The server speaks HTTP/1.0, and so takes no chunked body. */
  old: boolean;
  body: Uint8Array;
}

function createReader(socket: Socket) {
  let buffer: Uint8Array = new Uint8Array();
  let received = 0;
  async function fill(): Promise<boolean> {
    const bytes = await socket.read(READ_BYTES);
    if (!bytes) return false;
    if ((received += bytes.length) > MAX_REPLY_BYTES) throw new AppError('printers.badReply');
    buffer = concat([buffer, bytes]);
    return true;
  }
  async function fillOrFail() {
    if (!(await fill())) throw new AppError('network.closed');
  }
  async function take(length: number) {
    if (!(length >= 0 && length <= MAX_REPLY_BYTES)) throw new AppError('printers.badReply');
    while (buffer.length < length) await fillOrFail();
    const taken = buffer.subarray(0, length);
    buffer = buffer.subarray(length);
    return taken;
  }
  return {
    take,
    async line() {
      while (!buffer.includes(NEWLINE)) {
        if (buffer.length > MAX_LINE_BYTES) throw new AppError('printers.badReply');
        await fillOrFail();
      }
      return textOf(await take(buffer.indexOf(NEWLINE) + 1)).trim();
    },
    async rest() {
      while (await fill());
      return buffer;
    },
  };
}

/** Reads one reply, skipping interim ones. */
export async function readReply(socket: Socket): Promise<HttpReply> {
  const reader = createReader(socket);
  for (;;) {
    const [, minor, code] = /^HTTP\/1\.(\d) +(\d{3})/.exec(await reader.line()) ?? [];
    if (!code) throw new AppError('printers.badReply');
    const headers = new Map<string, string>();
    for (let line = await reader.line(); line; line = await reader.line()) {
      const [name = '', value = ''] = line.toLowerCase().split(':');
      headers.set(name, value.trim());
    }
    const reply = { status: Number(code), old: minor === '0' };
    if (reply.status < 200) continue;
    if (reply.status !== 200) return { ...reply, body: new Uint8Array() };
    if (!headers.get('transfer-encoding')?.includes('chunked')) {
      const length = headers.get('content-length');
      return { ...reply, body: await (length ? reader.take(Number(length)) : reader.rest()) };
    }
    const chunks = [];
    for (let size = parseInt(await reader.line(), 16); size !== 0; size = parseInt(await reader.line(), 16)) {
      chunks.push(await reader.take(size));
      await reader.line();
    }
    return { ...reply, body: concat(chunks) };
  }
}
