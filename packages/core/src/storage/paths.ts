import { newId } from '../ids.ts';
import type { Files } from '../ports/files.ts';

/** Swept at launch. */
export const TEMPORARY_FOLDER = 'tmp';

export const temporaryPath = (extension: string): string => `${TEMPORARY_FOLDER}/${newId()}.${extension}`;

/** Lends `work` a folder that is removed afterwards, however the work ends. */
export async function withTemporaryFolder<T>(files: Files, work: (folder: string) => Promise<T>): Promise<T> {
  const folder = `${TEMPORARY_FOLDER}/${newId()}`;
  try {
    return await work(folder);
  } finally {
    await files.remove(folder);
  }
}

export const extensionOf = (path: string): string => /\.([a-z0-9]+)$/i.exec(path)?.[1]?.toLowerCase() ?? '';

/** Whether a path stays inside the data folder on every system. */
export const isContainedPath = (path: string): boolean =>
  path.split('/').every((part) => part !== '' && part !== '.' && part !== '..' && !/[\\:\0]/.test(part));
