import { readFile } from 'node:fs/promises';
import type { NodeFiles } from './files.ts';

/** Stands in for a phone's own decoder. libheif is LGPL, so it is installed beside the command and never bundled. */
export async function convertHeicToJpeg(
  files: NodeFiles,
  path: string,
  outputPath: string,
  maxSide: number,
): Promise<void> {
  const [{ default: decode }, { default: sharp }] = await Promise.all([
    import('heic-decode'),
    import('sharp'),
  ]);
  const { width, height, data } = await decode({ buffer: await readFile(files.resolve(path)) });
  await sharp(data, { raw: { width, height, channels: 4 } })
    .resize({ width: maxSide, height: maxSide, fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg({ quality: 92 })
    .toFile(await files.prepare(outputPath));
}
