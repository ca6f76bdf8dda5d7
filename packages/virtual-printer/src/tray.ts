import { strings, type Attributes } from '@wireless-printing/driverless/ipp/message';
import { checkRasterPage } from './check-job.ts';
import { readRaster } from './read-raster.ts';

const PICTURE_WIDTH = 1000;

export interface TrayJob {
  id: number;
  name: string;
  format: string;
  attributes: Attributes;
  /** A JPEG of each side that the document holds. */
  pictures: Buffer[];
}

export type DrawPdf = (pdf: Buffer, width: number) => Promise<Buffer[]>;

/** Checks a document and draws its sides. Throws if the printer could not print it. */
export async function drawDocument(
  document: Buffer,
  format: string,
  job: Attributes,
  printer: Attributes,
  drawPdf?: DrawPdf,
): Promise<Buffer[]> {
  const sharp = (await import('sharp')).default;
  if (format === 'jpeg') return [await sharp(document).resize(PICTURE_WIDTH).jpeg().toBuffer()];
  if (format !== 'urf' && format !== 'pwg') {
    if (!document.subarray(0, 1024).includes('%PDF') || !document.includes('%%EOF'))
      throw new Error('Not a whole PDF');
    return drawPdf?.(document, PICTURE_WIDTH) ?? [];
  }
  const pictures = [];
  for (const page of readRaster(document, format)) {
    checkRasterPage(page, format, job, printer);
    const { width, height, channels } = page;
    pictures.push(
      await sharp(page.pixels, { raw: { width, height, channels } })
        .resize(PICTURE_WIDTH)
        .jpeg({ quality: 90 })
        .toBuffer(),
    );
  }
  if (pictures.length === 0 || (format === 'urf' && document.readUInt32BE(8) !== pictures.length))
    throw new Error('Pages are missing');
  return pictures;
}

const escapeHtml = (text: string) => text.replace(/[&<>"]/g, (character) => `&#${character.charCodeAt(0)};`);

export function trayPage(jobs: TrayJob[]): string {
  const sections = jobs.toReversed().map(({ id, name, format, attributes, pictures }) => {
    const facts = [
      format.toUpperCase(),
      ...['sides', 'print-color-mode'].flatMap((key) => strings(attributes, key)),
    ];
    const images = pictures.map((_, index) => `<img src="/tray/${id}/${index}" alt="Side ${index + 1}">`);
    return `<h2>${escapeHtml(name)}</h2><p>${escapeHtml(facts.join(' · '))}</p>${images.join('')}`;
  });
  return `<!doctype html><html lang="en"><meta charset="utf-8"><meta name="viewport" content="width=device-width"><title>Tray</title>
<style>body{font:15px system-ui;background:#f4f5f8;color:#161922;margin:24px}img{width:260px;margin:0 16px 16px 0;box-shadow:0 1px 6px #0004}</style>
<h1>Virtual printer’s tray</h1>${sections.join('') || '<p>Nothing has been printed yet.</p>'}</html>`;
}
