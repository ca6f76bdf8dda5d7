import { PDFDocument, rgb, StandardFonts } from '@cantoo/pdf-lib';
import sharp from 'sharp';

/** A PDF whose pages say "Page N" in large type under a red bar, with `text` below. */
export async function numberedPdf(
  pageCount: number,
  { width = 595.28, height = 841.89, text = '', password = '' } = {},
) {
  const document = await PDFDocument.create();
  const font = await document.embedFont(StandardFonts.Helvetica);
  for (let number = 1; number <= pageCount; number++) {
    const page = document.addPage([width, height]);
    const x = width * 0.1;
    page.drawRectangle({
      x,
      y: height * 0.86,
      width: width * 0.5,
      height: height * 0.05,
      color: rgb(0.85, 0.1, 0.1),
    });
    page.drawText(`Page ${number}`, { x, y: height * 0.68, size: Math.min(width, height) / 7, font });
    page.drawText(text, { x, y: height * 0.58, size: 12, lineHeight: 16, maxWidth: width * 0.8, font });
  }
  if (password) document.encrypt({ userPassword: password, ownerPassword: `${password}-owner` });
  return Buffer.from(await document.save());
}

/** A drawn landscape, with its sun at the top left so that any turn or mirroring shows. */
export function photo(width = 1600, height = 1200, format: 'jpeg' | 'png' = 'jpeg') {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}" viewBox="0 0 400 300" preserveAspectRatio="none">
    <linearGradient id="sky" x2="0" y2="1"><stop stop-color="#2f7fd8"/><stop offset="1" stop-color="#cfe8ff"/></linearGradient>
    <rect width="400" height="300" fill="url(#sky)"/><circle cx="70" cy="60" r="32" fill="#ffd23c"/>
    <path d="M0 230 130 120 220 200 300 140 400 220V300H0Z" fill="#56657d"/><path d="M0 250Q200 200 400 260V300H0Z" fill="#3d9443"/></svg>`;
  return sharp(Buffer.from(svg)).removeAlpha().toFormat(format).toBuffer();
}
