import type { FormatId } from '../convert/formats.ts';
import type { EngineModule } from '../ports/engine.ts';
import type { IncomingFile } from '../ports/files.ts';

export interface RecogniseCalls {
  /** By content; the name only tells kinds of plain text apart. Rejects what is empty, too large or unknown. */
  recognise(input: IncomingFile): FormatId;
}

export const recogniseModule: EngineModule<RecogniseCalls> = { name: 'recognise', place: 'worker' };
