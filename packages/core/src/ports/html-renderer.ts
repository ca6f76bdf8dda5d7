import type { Margins, Size } from '../geometry.ts';

export interface RenderRequest {
  path: string;
  outputPath: string;
  /** In points. */
  paper: Size;
  margins: Margins;
}

/** The system's own renderer. */
export interface HtmlRenderer {
  /** Paginates a self-contained UTF-8 HTML file with scripts, network and file access off. */
  renderHtml(request: RenderRequest): Promise<void>;
  /** Lays out a file that the system itself can open, such as iWork on iOS. Absent elsewhere. */
  renderDocument?(request: RenderRequest): Promise<void>;
}
