import { AppError } from '@wireless-printing/core/errors';
import type { Size } from '@wireless-printing/core/geometry';
import type { Side } from '@wireless-printing/core/printing/layout';
import type { EngineContext } from '../context.ts';
import { pageSize, savePdf, type PdfDocument } from './document.ts';
import { flattenForPrint } from './flatten.ts';

const FILL_WINDING = 2;

/** White laid over a sheet in this mode takes its colour away and leaves its text as text. */
function grayFilter({ pdfium }: PdfDocument, { width, height }: Size): number {
  const filter = pdfium.FPDFPageObj_CreateNewRect(0, 0, width, height);
  pdfium.FPDFPageObj_SetFillColor(filter, 255, 255, 255, 255);
  pdfium.FPDFPath_SetDrawMode(filter, FILL_WINDING, false);
  pdfium.FPDFPageObj_SetBlendMode(filter, 'Saturation');
  return filter;
}

/** Draws the source's pages onto new sheets. Each page is stored once, however many copies show it. */
export async function composePdf(
  context: EngineContext,
  source: PdfDocument,
  { sides, paper, gray, outputPath }: { sides: Side[]; paper: Size; gray: boolean; outputPath: string },
): Promise<void> {
  const { pdfium } = source;
  const handle = pdfium.FPDF_CreateNewDocument();
  const stored = new Map<number, number>();

  function storedPage(page: number) {
    if (!stored.has(page)) {
      flattenForPrint(source, page);
      const xObject = pdfium.FPDF_NewXObjectFromPage(handle, source.handle, page);
      if (!xObject) throw new AppError('common.damaged');
      stored.set(page, xObject);
    }
    return stored.get(page)!;
  }

  try {
    for (const [index, { placed, landscape }] of sides.entries()) {
      await context.checkpoint({ done: index, total: sides.length });
      const sheet = pdfium.FPDFPage_New(handle, index, paper.width, paper.height);
      if (placed) {
        const { x, y, width, height } = placed.rect;
        const scale = width / pageSize(source, placed.page).width;
        const object = pdfium.FPDF_NewFormObjectFromXObject(storedPage(placed.page));
        if (landscape) pdfium.FPDFPageObj_Transform(object, 0, scale, -scale, 0, y + height, x);
        else pdfium.FPDFPageObj_Transform(object, scale, 0, 0, scale, x, paper.height - y - height);
        pdfium.FPDFPage_InsertObject(sheet, object);
      }
      if (gray) pdfium.FPDFPage_InsertObject(sheet, grayFilter(source, paper));
      pdfium.FPDFPage_GenerateContent(sheet);
      pdfium.FPDF_ClosePage(sheet);
    }
    await savePdf(context, { pdfium, handle }, outputPath);
  } finally {
    for (const xObject of stored.values()) pdfium.FPDF_CloseXObject(xObject);
    pdfium.FPDF_CloseDocument(handle);
  }
}
