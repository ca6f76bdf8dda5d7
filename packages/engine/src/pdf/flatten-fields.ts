import { withPage, type PdfDocument } from './document.ts';
import { readFloats } from './pdfium.ts';

const WIDGET = 20;
const AS_DISPLAYED = 0;

/** Turns a page's form values into plain content, since a field loses its form when its page is copied. */
export function flattenFields(document: PdfDocument, index: number): void {
  const { pdfium } = document;
  withPage(document, index, (page) => {
    const hasField = Array.from({ length: pdfium.FPDFPage_GetAnnotCount(page) }, (_, position) => {
      const annotation = pdfium.FPDFPage_GetAnnot(page, position);
      const subtype = pdfium.FPDFAnnot_GetSubtype(annotation);
      pdfium.FPDFPage_CloseAnnot(annotation);
      return subtype;
    }).includes(WIDGET);
    if (!hasField) return;
    // Flattening takes a page that inherits its boxes for US Letter, so they are written on the page first.
    const [left = 0, top = 0, right = 0, bottom = 0] = readFloats(pdfium, 4, (box) =>
      pdfium.FPDF_GetPageBoundingBox(page, box),
    );
    pdfium.FPDFPage_SetMediaBox(page, left, bottom, right, top);
    pdfium.FPDFPage_SetCropBox(page, left, bottom, right, top);
    pdfium.FPDFPage_Flatten(page, AS_DISPLAYED);
  });
}
