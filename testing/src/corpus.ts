import { existsSync, readFileSync } from 'node:fs';
import { join, resolve } from 'node:path';

const CORPUS = resolve(process.env.CORPUS ?? join(import.meta.dirname, '../../../shared/corpus'));

/** For `describe.skipIf(!hasCorpus)`. */
export const hasCorpus = existsSync(CORPUS);
if (!hasCorpus) console.warn('Skipping what needs the corpus: set CORPUS to its folder.');

export const corpusPath = (...parts: string[]) => join(CORPUS, ...parts);

/** The rows of `files/MANIFEST.tsv`; none without the corpus. */
export function corpusFiles() {
  if (!hasCorpus) return [];
  const [header = [], ...rows] = readFileSync(corpusPath('files/MANIFEST.tsv'), 'utf8')
    .split('\n')
    .filter(Boolean)
    .map((line) => line.split('\t'));
  return rows.map((row) => {
    const field = (name: string) => row[header.indexOf(name)] || undefined;
    const name = field('file')!;
    return {
      name,
      path: corpusPath('files', name),
      password: field('password'),
      pages: Number(field('reference_pages')) || undefined,
    };
  });
}
