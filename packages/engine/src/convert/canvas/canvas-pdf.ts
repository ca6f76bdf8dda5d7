import { PDFDocument, PDFName } from '@cantoo/pdf-lib';
import { AppError } from '@wireless-printing/core/errors';
import type { Size } from '@wireless-printing/core/geometry';
import { MAX_PAGES } from '@wireless-printing/core/limits';
import type { EngineContext } from '../../context.ts';
import { measureTextPrecisely } from './measure.ts';
import { numbers } from './path.ts';
import { createRecorder, type Recorder } from './recorder.ts';
import { createResources } from './resources.ts';
import { createTextWriter } from './text.ts';

export interface Placement {
  drawing: Recorder;
  /** Points to a canvas pixel. */
  scale: number;
  /** Where the top left corner goes, in points from the page's top left. */
  x?: number;
  y?: number;
  /** The part of the canvas to show, in its pixels. */
  crop?: Size & { x: number; y: number };
}

/** A vector PDF made from canvas drawings. It needs a DOM, so it belongs in a `page` module. */
export async function createCanvasPdf(engine: Pick<EngineContext, 'asset' | 'once'>) {
  await engine.once('precise-text', async () => measureTextPrecisely());
  const pdf = await PDFDocument.create({ updateMetadata: false });
  const resources = createResources(pdf);
  const text = createTextWriter(pdf, resources, engine);
  return {
    families: text.families,
    pageCount: () => pdf.getPageCount(),
    startDrawing: () => createRecorder(resources, text),
    async addPage({ width, height }: Size, placements: Placement[]) {
      if (pdf.getPageCount() >= MAX_PAGES) throw new AppError('common.tooManyPages', { limit: MAX_PAGES });
      let content = '';
      for (const { drawing, scale, x = 0, y = 0, crop } of placements) {
        const matrix = numbers(
          scale,
          0,
          0,
          -scale,
          x - (crop?.x ?? 0) * scale,
          height - y + (crop?.y ?? 0) * scale,
        );
        const clip = crop ? `${numbers(crop.x, crop.y, crop.width, crop.height)} re W n` : '';
        content += `q ${matrix} cm ${clip}\n${await drawing.operators()} Q\n`;
      }
      const { node } = pdf.addPage([width, height]);
      node.set(PDFName.of('Resources'), resources.ref);
      node.set(PDFName.of('Contents'), pdf.context.register(pdf.context.flateStream(content)));
    },
    save() {
      text.finish();
      return pdf.save({ objectsPerTick: Infinity });
    },
  };
}
export type CanvasPdf = Awaited<ReturnType<typeof createCanvasPdf>>;
