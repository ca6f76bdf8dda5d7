import { parseFont } from './fonts.ts';

const REFERENCE_SIZE = 1000;
const MEASURES = [
  'width',
  'actualBoundingBoxLeft',
  'actualBoundingBoxRight',
  'actualBoundingBoxAscent',
  'actualBoundingBoxDescent',
  'fontBoundingBoxAscent',
  'fontBoundingBoxDescent',
] as const;

/** Some systems round advances to whole pixels, which moves line breaks. This makes the page's canvases measure large and scale down. */
export function measureTextPrecisely(): void {
  const ruler = document.createElement('canvas').getContext('2d')!;
  const measureLarge = ruler.measureText.bind(ruler);
  let rulerFont = '';
  let last = { key: '', metrics: {} as TextMetrics };
  for (const { prototype } of [CanvasRenderingContext2D, OffscreenCanvasRenderingContext2D]) {
    const native = prototype.measureText;
    prototype.measureText = function (this: CanvasRenderingContext2D, text: string) {
      const { font } = this;
      // The Office renderer tells whether a font has loaded from probes that must stay untouched.
      if (!text || font.includes('sentinel')) return native.call(this, text);
      const { fontKerning, textAlign, textBaseline, letterSpacing } = this;
      // Text is mostly measured just before it is drawn, which measures it again.
      const key = `${text}\n${fontKerning}${textAlign}${textBaseline}${letterSpacing}`;
      if (font === rulerFont && key === last.key) return last.metrics;
      const { size, at } = parseFont(font);
      if (font !== rulerFont) ruler.font = at(REFERENCE_SIZE);
      rulerFont = font;
      Object.assign(ruler, { fontKerning, textAlign, textBaseline });
      const large = measureLarge(text);
      const metrics = {} as Record<(typeof MEASURES)[number], number>;
      for (const name of MEASURES) metrics[name] = (large[name] * size) / REFERENCE_SIZE;
      metrics.width += (parseFloat(letterSpacing) || 0) * [...text].length;
      last = { key, metrics: metrics as TextMetrics };
      return last.metrics;
    };
  }
}
