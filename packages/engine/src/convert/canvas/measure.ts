import { parseFont } from './fonts.ts';

const REFERENCE_SIZE = 1000;

/** Everything but the width is dear to work out and seldom read, so it waits until it is. */
class ScaledMetrics {
  readonly width: number;
  readonly #large: TextMetrics;
  readonly #scale: number;
  constructor(large: TextMetrics, scale: number, spacing: number) {
    this.#large = large;
    this.#scale = scale;
    this.width = large.width * scale + spacing;
  }
  get actualBoundingBoxLeft() {
    return this.#large.actualBoundingBoxLeft * this.#scale;
  }
  get actualBoundingBoxRight() {
    return this.#large.actualBoundingBoxRight * this.#scale;
  }
  get actualBoundingBoxAscent() {
    return this.#large.actualBoundingBoxAscent * this.#scale;
  }
  get actualBoundingBoxDescent() {
    return this.#large.actualBoundingBoxDescent * this.#scale;
  }
  get fontBoundingBoxAscent() {
    return this.#large.fontBoundingBoxAscent * this.#scale;
  }
  get fontBoundingBoxDescent() {
    return this.#large.fontBoundingBoxDescent * this.#scale;
  }
}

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
      const spacing = parseFloat(letterSpacing) || 0;
      const metrics = new ScaledMetrics(
        measureLarge(text),
        size / REFERENCE_SIZE,
        spacing && spacing * [...text].length,
      );
      last = { key, metrics: metrics as unknown as TextMetrics };
      return last.metrics;
    };
  }
}
