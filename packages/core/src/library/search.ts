// Scripts written without spaces are indexed a character at a time, and searched as phrases.
const UNSPACED = /[\u3040-\u30ff\u3400-\u9fff\uf900-\ufaff]/g;

export const toIndexedText = (text: string): string => text.normalize('NFKC').replace(UNSPACED, ' $& ');

/** An FTS5 query for documents that hold a word starting with each typed word. All of it stays text. */
export const toMatchQuery = (typed: string): string =>
  typed
    .split(/[\s"\0]+/)
    .filter(Boolean)
    .map((word) => `"${toIndexedText(word).replaceAll('"', ' ')}"*`)
    .join(' ');

/** Sorts without regard to case or accents, and "Scan 2" before "Scan 10". */
export const toSortTitle = (title: string): string =>
  title
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .replace(/\d+/g, (digits) => digits.padStart(12, '0'));
