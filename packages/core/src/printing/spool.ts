import type { JobTicket } from './capabilities.ts';

export interface SpoolPart {
  path: string;
  size: number;
  /** How many sides of the job are whole once this part has gone. */
  sidesDone: number;
}

/** A job's document as files on disk, drawn ahead of the printer. Joined in order, the parts are the document. */
export interface Spool {
  ticket: JobTicket;
  /** Waits for a part to be drawn; null after the last. Parts stay on disk, so they can be asked for again. */
  part(index: number): Promise<SpoolPart | null>;
  /** Stops drawing and removes the parts. */
  dispose(): Promise<void>;
}
