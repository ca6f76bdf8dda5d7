export interface RasterPage {
  width: number;
  height: number;
  channels: 1 | 3;
  resolution: number;
  pixels: Buffer;
}

const MAX_PAGE_BYTES = 512 * 1024 * 1024;
const LAYOUTS = {
  urf: { magic: 'UNIRAST\0', start: 12, header: 32, width: 12, height: 16, resolution: 20, depth: 0 },
  pwg: { magic: 'RaS2', start: 4, header: 1796, width: 372, height: 376, resolution: 276, depth: 391 },
};

/** Reads URF or PWG raster, sharing no code with the writer. Throws on anything cut or overrunning. */
export function* readRaster(data: Buffer, format: keyof typeof LAYOUTS): Generator<RasterPage> {
  const layout = LAYOUTS[format];
  if (data.toString('latin1', 0, layout.magic.length) !== layout.magic) throw new Error('Not a raster');
  for (let at = layout.start; at < data.length;) {
    const field = (offset: number) => data.readUInt32BE(at + offset);
    const [width, height, resolution] = [field(layout.width), field(layout.height), field(layout.resolution)];
    const channels = data[at + layout.depth] === 8 ? 1 : 3;
    const rowBytes = width * channels;
    if (!rowBytes || !height || rowBytes * height > MAX_PAGE_BYTES) throw new Error('Impossible page size');
    const pixels = Buffer.allocUnsafe(rowBytes * height);
    at += layout.header;
    for (let row = 0; row < pixels.length;) {
      const rowsEnd = row + (data.readUInt8(at++) + 1) * rowBytes;
      for (let x = row; x < row + rowBytes;) {
        const code = data.readUInt8(at++);
        const length = (code < 128 ? code + 1 : 257 - code) * channels;
        const stored = code < 128 ? channels : length;
        if (x + length > row + rowBytes || at + stored > data.length)
          throw new Error('A run overruns its row');
        for (let index = 0; index < length; index++) pixels[x++] = data[at + (index % stored)]!;
        at += stored;
      }
      pixels.fill(pixels.subarray(row, row + rowBytes), row + rowBytes, rowsEnd);
      row = rowsEnd;
    }
    yield { width, height, channels, resolution, pixels };
  }
}
