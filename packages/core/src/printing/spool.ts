import { printModule } from '../engine/print.ts';
import { AppError } from '../errors.ts';
import { newId } from '../ids.ts';
import type { Engine } from '../ports/engine.ts';
import type { Files } from '../ports/files.ts';
import { TEMPORARY_FOLDER } from '../storage/paths.ts';
import type { JobTicket, PrinterCapabilities } from './capabilities.ts';
import type { PrintPlan } from './plan.ts';
import type { PrintSource } from './printable.ts';

const SIDES_AHEAD_PER_WORKER = 4;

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

/** Starts drawing a plan at once, so that the first part is ready by the time the printer is. */
export function spoolPlan(
  { engine, files }: { engine: Engine; files: Files },
  { original, ...source }: PrintSource,
  plan: PrintPlan,
  printer: PrinterCapabilities | null,
): Spool {
  const { ticket, output, sheetBack } = plan;
  const { format, media, duplex } = ticket;
  const folder = `${TEMPORARY_FOLDER}/${newId()}`;
  const controller = new AbortController();
  const work = { signal: controller.signal };
  const partCount = ticket.resolution ? output.length : 1;
  const parts: Promise<SpoolPart>[] = [];

  async function whole(path: string): Promise<SpoolPart> {
    const info = await files.stat(path);
    if (!info) throw new AppError('common.missing');
    return { path, size: info.size, sidesDone: output.length };
  }

  async function draw(index: number): Promise<SpoolPart> {
    const outputPath = `${folder}/${index}.${format}`;
    if (format === 'urf' || format === 'pwg') {
      const support = printer?.[format];
      const gray = Boolean(support?.gray) && (ticket.grayscale || !support?.color);
      const options = {
        format,
        media,
        duplex,
        sheetBack,
        gray,
        resolution: ticket.resolution!,
        sideCount: output.length,
      };
      const { size } = await engine.call(
        printModule,
        'rasterSide',
        { source, side: output[index]!, index, options, outputPath },
        work,
      );
      return { path: outputPath, size, sidesDone: index + 1 };
    }
    if (format === 'jpeg' && original)
      await engine.call(printModule, 'stripJpeg', { path: original.path, outputPath }, work);
    else if (plan.passThrough) return whole(source.path);
    else
      await engine.call(
        printModule,
        'compose',
        { source, sides: output, gray: plan.grayInFile, paper: media.size, outputPath },
        work,
      );
    return whole(outputPath);
  }

  function drawAheadOf(index: number) {
    while (parts.length < Math.min(partCount, index + engine.concurrency * SIDES_AHEAD_PER_WORKER)) {
      const part = draw(parts.length);
      // A failure is reported when that part is asked for.
      part.catch(() => undefined);
      parts.push(part);
    }
  }
  drawAheadOf(0);

  return {
    ticket,
    async part(index) {
      drawAheadOf(index);
      return parts[index] ?? null;
    },
    async dispose() {
      controller.abort();
      await Promise.allSettled(parts);
      await files.remove(folder);
    },
  };
}
