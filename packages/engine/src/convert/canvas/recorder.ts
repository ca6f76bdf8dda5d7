import { concat, createPath, numbers, type Path } from './path.ts';
import { pixellessCanvas, scratchCanvas, type Resources } from './resources.ts';
import type { TextWriter } from './text.ts';

/** Pictures keep no more pixels than the canvas would show, so draw at printing resolution. */
const MAX_PICTURE_SIDE = 4000;
const MAX_GRADIENT_SIDE = 400;
type Style = CanvasRenderingContext2D['fillStyle'];
type Source = CanvasImageSource & { width: number; height: number };

/** A canvas that keeps its state like any other, but turns what is painted on it into PDF operators. */
export function createRecorder(resources: Resources, text: TextWriter) {
  const real = pixellessCanvas();
  const { canvas } = real;
  // Fonts and pictures are embedded asynchronously, after the drawing has finished.
  const steps: (string | (() => Promise<string>))[] = [];
  const firstStops = new WeakMap<object, string>();
  const path = createPath(() => real.getTransform());
  let depth = 0;
  const baselines = new Map<string, number>();

  function ink(style: Style): string {
    let colour = style;
    if (typeof colour !== 'string') {
      real.save();
      real.fillStyle = firstStops.get(colour) ?? 'black';
      colour = real.fillStyle as string;
      real.restore();
    }
    const parts = colour.startsWith('#')
      ? colour.match(/\w\w/g)!.map((pair) => parseInt(pair, 16))
      : colour.match(/[\d.]+/g)!.map(Number);
    const rgb = numbers(...parts.slice(0, 3).map((part) => part / 255));
    return `${resources.opacity((parts[3] ?? 1) * real.globalAlpha)} ${rgb} rg ${rgb} RG`;
  }
  const pen = () =>
    `${numbers(real.lineWidth)} w ${['butt', 'round', 'square'].indexOf(real.lineCap)} J ${['miter', 'round', 'bevel'].indexOf(real.lineJoin)} j ` +
    `[${numbers(...real.getLineDash())}] ${numbers(real.lineDashOffset)} d`;

  function place(
    picture: CanvasRenderingContext2D,
    setup: string,
    x: number,
    y: number,
    width: number,
    height: number,
  ) {
    const start = `q ${resources.opacity(real.globalAlpha)} ${setup} ${numbers(width, 0, 0, -height, x, y + height)} cm`;
    steps.push(async () => `${start} ${resources.name('XObject', await resources.picture(picture))} Do Q`);
  }

  function fill(shape: Path, rule?: CanvasFillRule) {
    const outline = shape.operators();
    const star = rule === 'evenodd' ? '*' : '';
    const style = real.fillStyle;
    if (!outline) return;
    if (typeof style === 'string') return void steps.push(`q ${ink(style)} ${outline} f${star} Q`);
    const { left, top, right, bottom } = shape.bounds();
    const [width, height] = [right - left, bottom - top];
    if (!(width > 0 && height > 0)) return;
    const scale = Math.min(
      2,
      (style instanceof CanvasGradient ? MAX_GRADIENT_SIDE : MAX_PICTURE_SIDE) / Math.max(width, height),
    );
    const paint = scratchCanvas(width * scale, height * scale);
    paint.rect(0, 0, paint.canvas.width, paint.canvas.height);
    paint.setTransform(
      new DOMMatrix()
        .scale(paint.canvas.width / width, paint.canvas.height / height)
        .translate(-left, -top)
        .multiply(real.getTransform()),
    );
    paint.fillStyle = style;
    paint.fill();
    place(paint, `${outline} W${star} n`, left, top, width, height);
  }

  function stroke(shape: Path) {
    const matrix = real.getTransform();
    const outline = shape.operators(matrix.inverse());
    if (outline) steps.push(`q ${ink(real.strokeStyle)} ${concat(matrix)} ${pen()} ${outline} S Q`);
  }

  function box(...rectangle: [number, number, number, number]) {
    const shape = createPath(() => real.getTransform());
    shape.methods.rect(...rectangle);
    return shape;
  }

  function write(paint: string, words: string, x: number, y: number, maxWidth = Infinity) {
    if (!words) return;
    const { font, textAlign, textBaseline, direction } = real;
    const metrics = real.measureText(words);
    const width = Math.min(metrics.width, maxWidth);
    const start = direction === 'rtl' ? 1 : 0;
    const left = x - width * { left: 0, center: 0.5, right: 1, start, end: 1 - start }[textAlign];
    let baseline = y;
    if (textBaseline !== 'alphabetic') {
      const key = textBaseline + font;
      if (!baselines.has(key)) {
        real.textBaseline = 'alphabetic';
        baselines.set(key, real.measureText(words).fontBoundingBoxAscent - metrics.fontBoundingBoxAscent);
        real.textBaseline = textBaseline;
      }
      baseline += baselines.get(key)!;
    }
    const { a, b, c, d, e, f } = real.getTransform();
    const setup = `q ${paint} ${numbers(a, b, -c, -d, a * left + c * baseline + e, b * left + d * baseline + f)} cm`;
    const spacing = parseFloat(real.letterSpacing) || 0;
    steps.push(async () => `${setup} ${await text.show(words, font, width, spacing)} Q`);
  }

  function drawImage(source: Source, ...given: number[]) {
    const whole = [0, 0, source.width, source.height];
    const all = given.length === 8 ? given : [...whole, ...given, source.width, source.height];
    const [sx = 0, sy = 0, sw = 0, sh = 0, x = 0, y = 0, width = 0, height = 0] = all;
    if (!sw || !sh || !width || !height) return;
    const matrix = real.getTransform();
    const shown = Math.max(
      Math.abs((width * Math.hypot(matrix.a, matrix.b)) / sw),
      Math.abs((height * Math.hypot(matrix.c, matrix.d)) / sh),
    );
    const scale = Math.min(
      source instanceof HTMLImageElement ? Infinity : 1,
      shown,
      MAX_PICTURE_SIDE / Math.max(sw, sh),
    );
    const copy = scratchCanvas(sw * scale, sh * scale);
    copy.imageSmoothingQuality = 'high';
    copy.drawImage(source, sx, sy, sw, sh, 0, 0, copy.canvas.width, copy.canvas.height);
    place(copy, concat(matrix), x, y, width, height);
  }

  function noteFirstStop(gradient: CanvasGradient) {
    const add = gradient.addColorStop.bind(gradient);
    gradient.addColorStop = (offset, colour) => {
      if (!firstStops.has(gradient)) firstStops.set(gradient, colour);
      add(offset, colour);
    };
    return gradient;
  }

  const { save, restore, createLinearGradient, createRadialGradient } = CanvasRenderingContext2D.prototype;
  Object.assign(real, path.methods, {
    drawImage,
    save() {
      save.call(real);
      depth++;
      steps.push('q');
    },
    restore() {
      restore.call(real);
      if (depth === 0) return;
      depth--;
      steps.push('Q');
    },
    clip: (rule?: CanvasFillRule) =>
      steps.push(`${path.operators() || '0 0 0 0 re'} W${rule === 'evenodd' ? '*' : ''} n`),
    fill: (rule?: CanvasFillRule) => fill(path, rule),
    stroke: () => stroke(path),
    fillRect: (...rectangle: Parameters<typeof box>) => fill(box(...rectangle)),
    strokeRect: (...rectangle: Parameters<typeof box>) => stroke(box(...rectangle)),
    fillText: (words: string, x: number, y: number, maxWidth?: number) =>
      write(ink(real.fillStyle), words, x, y, maxWidth),
    strokeText: (words: string, x: number, y: number, maxWidth?: number) =>
      write(`${ink(real.strokeStyle)} ${pen()} 1 Tr`, words, x, y, maxWidth),
    createLinearGradient: (...given: Parameters<typeof createLinearGradient>) =>
      noteFirstStop(createLinearGradient.apply(real, given)),
    createRadialGradient: (...given: Parameters<typeof createRadialGradient>) =>
      noteFirstStop(createRadialGradient.apply(real, given)),
  });

  return {
    canvas,
    context: real,
    /** In canvas pixels, with y pointing down. */
    async operators(): Promise<string> {
      const parts: string[] = [];
      for (const step of steps) parts.push(typeof step === 'string' ? step : await step());
      return parts.join('\n') + ' Q'.repeat(depth);
    },
  };
}
export type Recorder = ReturnType<typeof createRecorder>;
