import { fitScale, turned, type Margins, type Rect, type Size } from '../geometry.ts';
import type { PrintSettings } from '../model/print-settings.ts';

export interface SourcePage extends Size {
  /** Where the picture lies on a page made from one. It is then the picture that is laid out. */
  picture?: Rect;
}

/** One side of a sheet, as its reader holds it. A landscape side is turned anticlockwise onto the paper. */
export interface Side {
  landscape: boolean;
  /** Null for a side left blank. `rect` is where the whole page lands, and may overhang. */
  placed: { page: number; rect: Rect } | null;
}

export const sideSize = (paper: Size, { landscape }: Pick<Side, 'landscape'>): Size =>
  landscape ? turned(paper) : paper;

/** Pictures fit the printable area, or fill the paper. Pages keep their true size unless the paper is smaller. */
export function layOut(
  source: SourcePage,
  page: number,
  paper: Size,
  margins: Margins,
  { orientation, borderless }: Pick<PrintSettings, 'orientation' | 'borderless'>,
): Side {
  const content = source.picture ?? { x: 0, y: 0, width: source.width, height: source.height };
  const paperIsWide = paper.width > paper.height;
  const wide = orientation === 'auto' ? content.width > content.height : orientation === 'landscape';
  const landscape = wide !== paperIsWide;
  const sheet = sideSize(paper, { landscape });
  const printable = sideSize(
    {
      width: paper.width - 2 * Math.max(margins.left, margins.right),
      height: paper.height - 2 * Math.max(margins.top, margins.bottom),
    },
    { landscape },
  );

  let scale = fitScale(content, printable);
  if (borderless) scale = source.picture ? 1 / fitScale(sheet, content) : fitScale(content, sheet);
  else if (!source.picture && fitScale(content, sheet) > 0.995) scale = 1;

  const rect = {
    x: sheet.width / 2 - (content.x + content.width / 2) * scale,
    y: sheet.height / 2 - (content.y + content.height / 2) * scale,
    width: source.width * scale,
    height: source.height * scale,
  };
  return { landscape, placed: { page, rect } };
}
