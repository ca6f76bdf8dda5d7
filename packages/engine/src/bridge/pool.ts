import { throwIfCancelled, unlessCancelled } from '@wireless-printing/core/async';
import { AppError, hasCode } from '@wireless-printing/core/errors';
import type { Peer } from '@wireless-printing/core/rpc';
import type { RunCall } from './calls.ts';
import type { CallRequest, EngineCalls } from './protocol.ts';

/** How long a cancelled call may go on before its worker is ended. */
const CANCEL_GRACE_MS = 1500;
const RANKS = { high: 0, normal: 1, low: 2 };

export interface PoolWorker {
  peer: Peer<EngineCalls>;
  end(): void;
}

/** Runs each call on a worker of its own, starting workers as they are needed. */
export function createWorkerPool(size: number, spawn: (died: () => void) => PoolWorker) {
  const workers = new Set<PoolWorker>();
  // The last used is taken first, because it has its code and its document loaded.
  let idle: PoolWorker[] = [];
  let waiting: { priority: CallRequest['priority']; start(): void }[] = [];
  const running = { high: 0, normal: 0, low: 0 };

  function end(worker: PoolWorker, error = new AppError('common.engineStopped')) {
    workers.delete(worker);
    idle = idle.filter((other) => other !== worker);
    worker.peer.close(error);
    worker.end();
  }

  function take(): PoolWorker {
    const worker: PoolWorker = idle.pop() ?? spawn(() => end(worker));
    workers.add(worker);
    return worker;
  }

  function admit() {
    const [next] = waiting;
    if (!next || running.high + running.normal + running.low >= size) return;
    // Work behind the scenes always leaves a worker free for what the user waits on.
    if (next.priority === 'low' && running.low >= Math.max(1, size - 1)) return;
    waiting.shift();
    running[next.priority]++;
    next.start();
    admit();
  }

  const run: RunCall = async (request, work) => {
    const { priority } = request;
    throwIfCancelled(work.signal);
    const ticket = { priority, start: () => undefined as void };
    const turn = new Promise<void>((start) => (ticket.start = start));
    const place = waiting.findLastIndex((other) => RANKS[other.priority] <= RANKS[priority]);
    waiting.splice(place + 1, 0, ticket);
    admit();
    try {
      await unlessCancelled(turn, work.signal);
      return await runOn(take(), request, work);
    } finally {
      if (waiting.includes(ticket)) waiting = waiting.filter((other) => other !== ticket);
      else running[priority]--;
      admit();
    }
  };

  async function runOn(worker: PoolWorker, ...[request, work]: Parameters<RunCall>) {
    let timer: ReturnType<typeof setTimeout> | undefined;
    const endSoon = () =>
      (timer = setTimeout(() => end(worker, new AppError('common.cancelled')), CANCEL_GRACE_MS));
    work.signal?.addEventListener('abort', endSoon);
    try {
      return await worker.peer.call('run', request, work);
    } catch (error) {
      // WebAssembly that has trapped or run out of memory cannot be trusted with another call.
      if (hasCode(error, 'common.unexpected', 'common.engineStopped')) end(worker);
      throw error;
    } finally {
      clearTimeout(timer);
      work.signal?.removeEventListener('abort', endSoon);
      if (workers.has(worker)) idle.push(worker);
    }
  }

  return { run, stop: () => [...workers].forEach((worker) => end(worker, new AppError('common.cancelled'))) };
}
