import type { Progress, WorkOptions } from './async.ts';
import { AppError, toFailure, type Failure } from './errors.ts';
import type { InputOf, OutputOf } from './ports/engine.ts';

export type RpcMessage = { id: number } & (
  | { kind: 'call'; name: string; input: unknown }
  | { kind: 'cancel' }
  | { kind: 'progress'; progress: Progress }
  | { kind: 'result'; result?: unknown }
  | { kind: 'failure'; failure: Failure }
);

export type RpcHandlers<Calls> = {
  [Name in keyof Calls]: (
    input: InputOf<Calls[Name]>,
    work: Required<WorkOptions>,
  ) => Promise<OutputOf<Calls[Name]>> | OutputOf<Calls[Name]>;
};

export interface Peer<Remote> {
  /** Cancelling asks the other side to stop; the call still ends with that side's answer. */
  call<Name extends keyof Remote & string>(
    name: Name,
    input: InputOf<Remote[Name]>,
    options?: WorkOptions,
  ): Promise<OutputOf<Remote[Name]>>;
  receive(message: RpcMessage): void;
  /** The other side is gone: calls to it reject with `error`, and calls from it are cancelled. */
  close(error: Error): void;
}

interface Waiting {
  resolve(result: never): void;
  reject(error: Error): void;
  onProgress: WorkOptions['onProgress'];
}

/** Typed calls in both directions over anything that carries messages. */
export function createPeer<Remote, Local>(
  post: (message: RpcMessage) => void,
  handlers: RpcHandlers<Local>,
): Peer<Remote> {
  const waiting = new Map<number, Waiting>();
  const serving = new Map<number, AbortController>();
  let lastId = 0;
  let closedWith: Error | undefined;
  const send = (message: RpcMessage) => closedWith || post(message);

  async function serve(id: number, name: string, input: unknown) {
    const controller = new AbortController();
    serving.set(id, controller);
    try {
      if (!Object.hasOwn(handlers, name)) throw new Error(`No call is named ${name}`);
      const result = await handlers[name as keyof Local](input as never, {
        signal: controller.signal,
        onProgress: (progress) => send({ id, kind: 'progress', progress }),
      });
      send({ id, kind: 'result', result });
    } catch (error) {
      send({ id, kind: 'failure', failure: toFailure(error) });
    } finally {
      serving.delete(id);
    }
  }

  return {
    async call(name, input, { signal, onProgress } = {}) {
      if (closedWith) throw closedWith;
      if (signal?.aborted) throw new AppError('common.cancelled');
      const id = ++lastId;
      const cancel = () => send({ id, kind: 'cancel' });
      signal?.addEventListener('abort', cancel);
      try {
        return await new Promise<never>((resolve, reject) => {
          waiting.set(id, { resolve, reject, onProgress });
          send({ id, kind: 'call', name, input });
        });
      } finally {
        waiting.delete(id);
        signal?.removeEventListener('abort', cancel);
      }
    },
    receive(message) {
      if (closedWith) return;
      switch (message.kind) {
        case 'call':
          return void serve(message.id, message.name, message.input);
        case 'cancel':
          return serving.get(message.id)?.abort();
        case 'progress':
          return waiting.get(message.id)?.onProgress?.(message.progress);
        case 'result':
          return waiting.get(message.id)?.resolve(message.result as never);
        case 'failure':
          return waiting.get(message.id)?.reject(new AppError(message.failure.code, message.failure.details));
      }
    },
    close(error) {
      closedWith = error;
      for (const call of waiting.values()) call.reject(error);
      for (const controller of serving.values()) controller.abort();
    },
  };
}
