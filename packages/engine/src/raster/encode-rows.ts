import type { Band } from './draw-side.ts';

const MAX_RUN = 128;
const MAX_REPEATS = 256;

let packed = new Uint8Array(256 * 1024);

export interface Flip {
  x: boolean;
  y: boolean;
}

function sameRows(words: Int32Array, a: number, b: number, count: number): boolean {
  for (let index = 0; index < count; index++) if (words[a + index] !== words[b + index]) return false;
  return true;
}

/** Packs one row into `out`, and gives the next free place. Colour pixels are RGBX words. */
function packRow(row: Uint8Array | Int32Array, color: boolean, out: Uint8Array, at: number): number {
  const { length } = row;
  for (let x = 0; x < length;) {
    const limit = Math.min(length, x + MAX_RUN);
    const first = row[x]!;
    let end = x + 1;
    while (end < limit && row[end] === first) end++;
    const repeated = end - x > 1;
    if (!repeated) while (end < limit && (end + 1 === length || row[end] !== row[end + 1])) end++;
    out[at++] = repeated || end - x === 1 ? end - x - 1 : 257 - (end - x);
    for (let index = x, last = repeated ? x + 1 : end; index < last; index++) {
      const pixel = row[index]!;
      out[at++] = pixel;
      if (color) {
        out[at++] = pixel >> 8;
        out[at++] = pixel >> 16;
      }
    }
    x = end;
  }
  return at;
}

/** The run-length coding that URF and PWG share. Mirrors the band in place if asked to. */
export function encodeRows(
  { pixels, rows, stride }: Band,
  width: number,
  gray: boolean,
  flip: Flip,
  write: (bytes: Uint8Array) => void,
): void {
  const words = new Int32Array(pixels.buffer, pixels.byteOffset, pixels.length / 4);
  const wordsPerRow = stride / 4;
  const worstRow = width * 4 + 1;
  if (packed.length < worstRow * 2) packed = new Uint8Array(worstRow * 2);
  const out = packed;
  const startOf = (row: number) => (flip.y ? rows - 1 - row : row) * wordsPerRow;
  let at = 0;
  for (let row = 0; row < rows;) {
    const start = startOf(row);
    let repeats = 1;
    while (
      repeats < MAX_REPEATS &&
      row + repeats < rows &&
      sameRows(words, start, startOf(row + repeats), wordsPerRow)
    )
      repeats++;
    const line = gray ? pixels.subarray(start * 4, start * 4 + width) : words.subarray(start, start + width);
    if (flip.x) line.reverse();
    out[at] = repeats - 1;
    at = packRow(line, !gray, out, at + 1);
    row += repeats;
    if (row === rows || at > out.length - worstRow) {
      write(out.subarray(0, at));
      at = 0;
    }
  }
}
