import type { WorkOptions } from '../async.ts';

/** A group of engine calls that loads as one bundle. Inputs and results are JSON; bulk goes by path. */
export interface EngineModule<Calls> {
  name: string;
  /** `page` modules have a DOM. `worker` modules run in parallel, and in Node. */
  place: 'worker' | 'page';
  /** Never set: it carries the type. */
  calls?: Calls;
}

export type InputOf<Call> = Call extends (input: infer Input) => unknown ? Input : never;
export type OutputOf<Call> = Call extends (input: never) => infer Output ? Output : never;

export interface CallOptions extends WorkOptions {
  /** Which waiting call goes first. Default `normal`. */
  priority?: 'high' | 'normal' | 'low';
}

export interface Engine {
  /** How many worker calls run at once. */
  readonly concurrency: number;
  /** Calls keep no state between them, so one that the engine dies under is simply run again. */
  call<Calls, Name extends keyof Calls & string>(
    module: EngineModule<Calls>,
    name: Name,
    input: InputOf<Calls[Name]>,
    options?: CallOptions,
  ): Promise<OutputOf<Calls[Name]>>;
}
