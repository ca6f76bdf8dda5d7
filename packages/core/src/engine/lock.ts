import type { EngineModule } from '../ports/engine.ts';

export interface LockCalls {
  /** Copies a PDF, encrypted with AES-256. */
  lock(input: { path: string; password: string; outputPath: string }): null;
}

export const lockModule: EngineModule<LockCalls> = { name: 'lock', place: 'worker' };
