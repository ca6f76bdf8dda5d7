import type { EngineModule } from '../ports/engine.ts';

export interface TextCalls {
  /** Writes a self-contained page that shows a text file as typed, or a delimited one as a table. */
  toHtml(input: { path: string; layout: 'plain' | 'table'; width: number; outputPath: string }): null;
}

export const textModule: EngineModule<TextCalls> = { name: 'text', place: 'worker' };
