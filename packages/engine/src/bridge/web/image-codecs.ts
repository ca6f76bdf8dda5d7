import { AppError } from '@wireless-printing/core/errors';
import type { ImageCodecs } from '../../context.ts';

function createCanvas(width: number, height: number) {
  const context = new OffscreenCanvas(width, height).getContext('2d', { willReadFrequently: true });
  if (!context) throw new AppError('common.engineStopped');
  return context;
}

export const webImageCodecs: ImageCodecs = {
  async decode(bytes, { maxSide = Infinity } = {}) {
    const picture = await createImageBitmap(new Blob([bytes])).catch(() => {
      throw new AppError('common.damaged');
    });
    const scale = Math.min(1, maxSide / Math.max(picture.width, picture.height));
    const width = Math.max(1, Math.round(picture.width * scale));
    const height = Math.max(1, Math.round(picture.height * scale));
    const context = createCanvas(width, height);
    context.fillStyle = 'white';
    context.fillRect(0, 0, width, height);
    context.imageSmoothingQuality = 'high';
    context.drawImage(picture, 0, 0, width, height);
    picture.close();
    const { data } = context.getImageData(0, 0, width, height);
    // WebKit frees a canvas late, and limits how much of them a page may hold.
    context.canvas.width = 0;
    return { width, height, data };
  },

  async encodeJpeg({ width, height, data }, quality) {
    const context = createCanvas(width, height);
    context.putImageData(new ImageData(data, width, height), 0, 0);
    const blob = await context.canvas.convertToBlob({ type: 'image/jpeg', quality });
    context.canvas.width = 0;
    return new Uint8Array(await blob.arrayBuffer());
  },
};
