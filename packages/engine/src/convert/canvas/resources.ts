import { PDFName, type PDFDocument, type PDFRef } from '@cantoo/pdf-lib';

export function scratchCanvas(width: number, height: number): CanvasRenderingContext2D {
  const canvas = document.createElement('canvas');
  canvas.width = Math.max(1, Math.ceil(width));
  canvas.height = Math.max(1, Math.ceil(height));
  return canvas.getContext('2d', { willReadFrequently: true })!;
}

/** A canvas of any stated size that holds a single pixel, for drawing that is only listened to. */
export function pixellessCanvas(): CanvasRenderingContext2D {
  const context = scratchCanvas(1, 1);
  for (const side of ['width', 'height', 'clientWidth', 'clientHeight'])
    Object.defineProperty(context.canvas, side, { value: 1, writable: true });
  return context;
}

/** Below this many pixels a picture is likelier a logo or an equation than a photo. */
const LOSSLESS_PIXELS = 250_000;

/** The fonts, pictures and opacities that all pages of a document share. */
export function createResources({ context }: PDFDocument) {
  const kinds = { Font: context.obj({}), XObject: context.obj({}), ExtGState: context.obj({}) };
  const opacities = new Map<number, string>();
  function name(kind: keyof typeof kinds, ref: PDFRef): string {
    kinds[kind].set(PDFName.of(`R${ref.objectNumber}`), ref);
    return `/R${ref.objectNumber}`;
  }
  return {
    ref: context.register(context.obj(kinds)),
    name,
    opacity(alpha: number): string {
      if (alpha >= 1) return '';
      if (!opacities.has(alpha))
        opacities.set(alpha, name('ExtGState', context.register(context.obj({ ca: alpha, CA: alpha }))));
      return `${opacities.get(alpha)} gs`;
    },
    async picture(source: CanvasRenderingContext2D): Promise<PDFRef> {
      const { width, height } = source.canvas;
      const { data } = source.getImageData(0, 0, width, height);
      const alpha = new Uint8Array(width * height).map((_, pixel) => data[pixel * 4 + 3]!);
      const opaque = alpha.every((value) => value === 255);
      const image = {
        Subtype: 'Image',
        Width: width,
        Height: height,
        BitsPerComponent: 8,
        ColorSpace: 'DeviceRGB',
      };
      if (opaque && alpha.length > LOSSLESS_PIXELS) {
        const jpeg = await new Promise<Blob | null>((done) => source.canvas.toBlob(done, 'image/jpeg', 0.9));
        if (!jpeg) throw new Error('A picture could not be encoded');
        return context.register(
          context.stream(new Uint8Array(await jpeg.arrayBuffer()), { ...image, Filter: 'DCTDecode' }),
        );
      }
      const rgb = new Uint8Array(alpha.length * 3).map((_, at) => data[at + Math.floor(at / 3)]!);
      const SMask = opaque
        ? undefined
        : context.register(context.flateStream(alpha, { ...image, ColorSpace: 'DeviceGray' }));
      return context.register(context.flateStream(rgb, { ...image, SMask }));
    },
  };
}
export type Resources = ReturnType<typeof createResources>;
