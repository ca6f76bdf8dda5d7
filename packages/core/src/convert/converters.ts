import type { Converter } from './converter.ts';
import type { FormatId } from './formats.ts';

/** How each format becomes a PDF. PDFs and pictures have no line: `convertToPdf` takes them in runs. */
export const CONVERTERS: Partial<Record<FormatId, Converter>> = {
  // Office

  // Text, mail and archives
};
