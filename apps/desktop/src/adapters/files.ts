import { constants } from 'node:fs';
import * as fs from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { pathToFileURL } from 'node:url';
import { AppError } from '@wireless-printing/core/errors';
import type { FileInfo, Files } from '@wireless-printing/core/ports/files';
import { isContainedPath, temporaryPath } from '@wireless-printing/core/storage/paths';

export interface NodeFiles extends Files {
  readonly root: string;
  /** The absolute path. Refuses any path that would leave the data folder. */
  resolve(path: string): string;
  /** The same, with its folder made. */
  prepare(path: string): Promise<string>;
}

export function resolveInside(root: string, path: string): string {
  if (!isContainedPath(path)) throw new AppError('library.outsideFolder');
  return join(root, path);
}

export const isMissing = (error: unknown): boolean =>
  ['ENOENT', 'ENOTDIR'].includes((error as NodeJS.ErrnoException).code ?? '');

const ifMissing =
  <T>(value: T) =>
  (error: unknown) => {
    if (isMissing(error)) return value;
    throw error;
  };

export const statFile = (absolutePath: string): Promise<FileInfo | null> =>
  fs.stat(absolutePath).then(({ size, mtimeMs }) => ({ size, modifiedAt: mtimeMs }), ifMissing(null));

export async function readRange(absolutePath: string, offset: number, length: number): Promise<Buffer> {
  const file = await fs.open(absolutePath);
  try {
    const room = Math.max(0, Math.min(length, (await file.stat()).size - offset));
    const { buffer, bytesRead } = await file.read(Buffer.allocUnsafe(room), 0, room, offset);
    return buffer.subarray(0, bytesRead);
  } finally {
    await file.close();
  }
}

export function createNodeFiles(root: string): NodeFiles {
  const resolve = (path: string) => resolveInside(root, path);
  async function prepare(path: string) {
    await fs.mkdir(dirname(resolve(path)), { recursive: true, mode: 0o700 });
    return resolve(path);
  }
  const move = async (from: string, to: string) => {
    await fs.access(resolve(from));
    await fs.rename(resolve(from), await prepare(to));
  };
  async function writeWhole(path: string, write: (absolutePath: string) => Promise<void>) {
    const part = temporaryPath('part');
    try {
      await write(await prepare(part));
      await move(part, path);
    } catch (error) {
      await fs.rm(resolve(part), { force: true });
      throw error;
    }
  }

  return {
    root,
    resolve,
    prepare,
    move,
    stat: async (path) => statFile(resolve(path)),
    async list(folder) {
      const entries = await fs.readdir(resolve(folder), { withFileTypes: true }).catch(ifMissing([]));
      return Promise.all(
        entries.map(async (entry) => ({
          name: entry.name,
          isFolder: entry.isDirectory(),
          size: entry.isDirectory() ? 0 : ((await statFile(join(entry.parentPath, entry.name)))?.size ?? 0),
        })),
      );
    },
    readText: async (path) => fs.readFile(resolve(path), 'utf8'),
    writeText: (path, text) => writeWhole(path, (part) => fs.writeFile(part, text)),
    readBase64: async (path, offset, length) =>
      (await readRange(resolve(path), offset, length)).toString('base64'),
    appendBase64: async (path, base64) => fs.appendFile(await prepare(path), base64, 'base64'),
    copy: (from, to) =>
      writeWhole(to, (part) => fs.copyFile(resolve(from), part, constants.COPYFILE_FICLONE)),
    remove: async (path) => fs.rm(resolve(path), { recursive: true, force: true, maxRetries: 3 }),
    uri: (path) => pathToFileURL(resolve(path)).href,
  };
}
