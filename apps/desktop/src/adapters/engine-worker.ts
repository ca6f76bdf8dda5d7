import * as fs from 'node:fs';
import { dirname } from 'node:path';
import { setImmediate } from 'node:timers/promises';
import { pathToFileURL } from 'node:url';
import { parentPort, workerData } from 'node:worker_threads';
import { AppError } from '@wireless-printing/core/errors';
import { createPeer } from '@wireless-printing/core/rpc';
import { temporaryPath } from '@wireless-printing/core/storage/paths';
import { moduleAsset, type EngineCalls } from '@wireless-printing/engine/bridge/protocol';
import {
  createRuntime,
  type LoadedModule,
  type UnfinishedFile,
} from '@wireless-printing/engine/bridge/runtime';
import type { InputFile } from '@wireless-printing/engine/context';
import { builtPath } from '../built.ts';
import { resolveInside } from './files.ts';
import { nodeImageCodecs } from './image-codecs.ts';

const WRITE_BUFFER_BYTES = 256 * 1024;
const MAX_OPEN_FILES = 64;
const resolve = (path: string) => resolveInside(workerData as string, path);

// Closed after each call and opened again on demand, so that no deleted file is held.
const descriptors = new Map<string, number>();

function closeDescriptors() {
  for (const descriptor of descriptors.values()) fs.closeSync(descriptor);
  descriptors.clear();
}

function descriptorOf(path: string) {
  if (!descriptors.has(path)) {
    if (descriptors.size >= MAX_OPEN_FILES) closeDescriptors();
    descriptors.set(path, fs.openSync(path, 'r'));
  }
  return descriptors.get(path)!;
}

function open(path: string): InputFile {
  const stat = fs.statSync(path, { throwIfNoEntry: false });
  if (!stat) throw new AppError('common.missing');
  const readSync = (offset: number, target: Uint8Array) =>
    fs.readSync(descriptorOf(path), target, 0, target.length, offset);
  return {
    size: stat.size,
    identity: JSON.stringify([path, stat.size, stat.mtimeMs]),
    readSync,
    async read(offset = 0, length = stat.size) {
      const bytes = new Uint8Array(Math.max(0, Math.min(length, stat.size - offset)));
      readSync(offset, bytes);
      return bytes;
    },
  };
}

function prepare(path: string) {
  fs.mkdirSync(dirname(path), { recursive: true, mode: 0o700 });
  return path;
}

// Reused, because a worker makes too little other garbage for these to be collected in time.
const spareBuffers: Buffer[] = [];

function create(path: string): UnfinishedFile {
  const part = prepare(resolve(temporaryPath('part')));
  const descriptor = fs.openSync(part, 'w');
  const buffer = spareBuffers.pop() ?? Buffer.allocUnsafeSlow(WRITE_BUFFER_BYTES);
  let buffered = 0;
  let size = 0;
  // Kept for later, because `write` may be called from inside WebAssembly, which an exception would wreck.
  let failure: unknown;

  function put(bytes: Uint8Array) {
    try {
      if (!failure) fs.writeFileSync(descriptor, bytes);
    } catch (error) {
      failure = error;
    }
  }
  function flush() {
    put(buffer.subarray(0, buffered));
    buffered = 0;
  }
  async function drain() {
    if (failure) throw failure;
  }

  return {
    get size() {
      return size;
    },
    write(bytes) {
      size += bytes.length;
      if (buffered + bytes.length > buffer.length) flush();
      if (bytes.length > buffer.length) return put(bytes);
      buffer.set(bytes, buffered);
      buffered += bytes.length;
    },
    drain,
    async close() {
      flush();
      await drain();
      fs.renameSync(part, prepare(resolve(path)));
      fs.closeSync(descriptor);
      spareBuffers.push(buffer);
    },
    async discard() {
      fs.closeSync(descriptor);
      fs.rmSync(part, { force: true });
    },
  };
}

const run = createRuntime({
  open: async (path) => open(resolve(path)),
  create,
  asset: (name) => open(resolveInside(builtPath('engine'), name)).read(),
  images: nodeImageCodecs,
  pause: () => setImmediate(),
  async load(module) {
    const url = pathToFileURL(builtPath(`desktop/engine/${moduleAsset(module)}`));
    return ((await import(url.href)) as { default: LoadedModule }).default;
  },
});

const peer = createPeer<object, EngineCalls>((message) => parentPort?.postMessage(message), {
  run: (request, work) => run(request, work).finally(closeDescriptors),
});
parentPort?.on('message', peer.receive);
