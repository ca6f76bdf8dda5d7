import { unlessCancelled } from '../async.ts';
import { textModule } from '../engine/text.ts';
import { evenMargins, mmToPoints } from '../geometry.ts';
import type { Converter } from './converter.ts';

const MARGINS = evenMargins(mmToPoints(15));

export const convertText =
  (layout: 'plain' | 'table'): Converter =>
  async ({ engine, htmlRenderer, path, folder, outputPath, paper, work }) => {
    const page = `${folder}/page.html`;
    await engine.call(
      textModule,
      'toHtml',
      { path, layout, width: paper.width - MARGINS.left - MARGINS.right, outputPath: page },
      work,
    );
    await unlessCancelled(
      htmlRenderer.renderHtml({ path: page, outputPath, paper, margins: MARGINS }),
      work.signal,
    );
    return [];
  };
