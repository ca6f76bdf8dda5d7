import { POINTS_PER_INCH } from '@wireless-printing/core/geometry';
import type { HtmlRenderer } from '@wireless-printing/core/ports/html-renderer';
import type { Chromium } from './chromium.ts';
import type { NodeFiles } from './files.ts';

const inches = (points: number) => `${points / POINTS_PER_INCH}in`;

export function createNodeHtmlRenderer(files: NodeFiles, chromium: Chromium): HtmlRenderer {
  return {
    async renderHtml({ path, outputPath, paper, margins }) {
      const page = await (await chromium.browser()).newPage({ javaScriptEnabled: false, offline: true });
      try {
        await page.route('**', (route) => route.abort());
        await page.setContent(await files.readText(path));
        await page.pdf({
          path: await files.prepare(outputPath),
          width: inches(paper.width),
          height: inches(paper.height),
          margin: Object.fromEntries(Object.entries(margins).map(([edge, points]) => [edge, inches(points)])),
          printBackground: true,
        });
      } finally {
        await page.close();
      }
    },
  };
}
