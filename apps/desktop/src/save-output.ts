import { open, rename, rm } from 'node:fs/promises';
import { createReadStream } from 'node:fs';
import { newId } from '@wireless-printing/core/ids';

/** Joins files into one that appears whole or not at all. */
export async function saveOutput(
  target: string,
  sources: AsyncIterable<string> | Iterable<string>,
): Promise<void> {
  const part = `${target}.${newId()}.part`;
  const file = await open(part, 'wx');
  try {
    for await (const source of sources)
      await file.writeFile(createReadStream(source, { highWaterMark: 1 << 18 }));
    await file.close();
    await rename(part, target);
  } finally {
    await file.close();
    await rm(part, { force: true });
  }
}
