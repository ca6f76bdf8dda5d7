import { AppError } from '@wireless-printing/core/errors';
import type { Rect, Size } from '@wireless-printing/core/geometry';
import type { Side } from '@wireless-printing/core/printing/layout';
import { withPage, type PdfDocument } from '../pdf/document.ts';
import { allocate, heap } from '../pdf/pdfium.ts';

const BITMAP_FORMATS = { gray: 1, rgbx: 3 };
const AS_PRINTED = 0x01 | 0x800;
const RGB_ORDER = 0x10;
/** Smoothing triples a text page's bytes, and at a printer's resolution cannot be seen. */
const NO_TEXT_SMOOTHING = 0x1000;
const ANTICLOCKWISE = 3;
/** Few bands, because PDFium may decode a page's photos again for each. */
const BAND_BYTES = 40 * 1024 * 1024;

/** Allocated once: a new band for each page would fragment the heap, which never shrinks. */
let bandMemory: number | undefined;

export interface Canvas extends Size {
  /** Pixels for each point. */
  scale: number;
  gray: boolean;
  /** Turns a landscape side onto the paper, and leaves text unsmoothed. */
  forPrinter: boolean;
  bottomUp?: boolean;
}

/** Rows of gray or RGBX pixels in PDFium's memory, valid until the receiver returns. */
export interface Band {
  pixels: Uint8Array<ArrayBuffer>;
  rows: number;
  stride: number;
}

function toPixels(rect: Rect, { scale, height }: Canvas, turn: boolean): [number, number, number, number] {
  const [x, y] = [Math.round(rect.x * scale), Math.round(rect.y * scale)];
  const [across, down] = [Math.round(rect.width * scale), Math.round(rect.height * scale)];
  return turn ? [y, height - x - across, down, across] : [x, y, across, down];
}

/** Draws one side in bands. Preview and the raster both come from here, so they cannot differ. */
export function drawSide(
  document: PdfDocument,
  side: Side,
  canvas: Canvas,
  receive: (band: Band) => void,
): void {
  const { pdfium, form } = document;
  const { width, height, gray, forPrinter } = canvas;
  const stride = 4 * (gray ? Math.ceil(width / 4) : width);
  const bandRows = Math.min(height, Math.floor(BAND_BYTES / stride));
  const start = (bandMemory ??= allocate(pdfium, BAND_BYTES));
  const bitmap = pdfium.FPDFBitmap_CreateEx(
    width,
    bandRows,
    BITMAP_FORMATS[gray ? 'gray' : 'rgbx'],
    start,
    stride,
  );
  if (!bitmap) throw new AppError('common.engineStopped');

  const tops = Array.from({ length: Math.ceil(height / bandRows) }, (_, band) => band * bandRows);
  const flags = AS_PRINTED | (gray ? 0 : RGB_ORDER) | (forPrinter ? NO_TEXT_SMOOTHING : 0);

  function eachBand(paint?: (top: number) => void) {
    for (const top of canvas.bottomUp ? tops.toReversed() : tops) {
      const rows = Math.min(bandRows, height - top);
      heap(pdfium).fill(255, start, start + rows * stride);
      paint?.(top);
      receive({ pixels: heap(pdfium).subarray(start, start + rows * stride), rows, stride });
    }
  }

  try {
    if (!side.placed) return eachBand();
    const turn = forPrinter && side.landscape;
    const [x, y, across, down] = toPixels(side.placed.rect, canvas, turn);
    const rotation = turn ? ANTICLOCKWISE : 0;
    withPage(document, side.placed.page, (page) =>
      eachBand((top) => {
        pdfium.FPDF_RenderPageBitmap(bitmap, page, x, y - top, across, down, rotation, flags);
        pdfium.FPDF_FFLDraw(form, bitmap, page, x, y - top, across, down, rotation, flags);
      }),
    );
  } finally {
    pdfium.FPDFBitmap_Destroy(bitmap);
  }
}
