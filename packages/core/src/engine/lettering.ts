import type { EngineModule } from '../ports/engine.ts';

export interface LetteringCalls {
  /** Writes a PDF with one page for each line, shaped by the web engine and just large enough for it. */
  shape(input: { lines: { text: string; colour: string }[]; outputPath: string }): null;
}

export const letteringModule: EngineModule<LetteringCalls> = { name: 'lettering', place: 'page' };
