/** Line height and baseline of typed text, in font sizes. */
export const LINE_HEIGHT = 1.2;
export const BASELINE = 0.95;

/** Whether Helvetica, which every PDF reader has, holds all of it. */
export const isPlainText = (text: string): boolean => /^[\n\x20-\x7e\xa0-\xff€‘’“”–—…•ŒœŠšŽžŸ™]*$/.test(text);

export const linesOf = (text: string): string[] => text.replace(/\t/g, ' ').split(/\r\n?|\n/);

/** Decided by the first letter. */
export const isRightToLeft = (text: string): boolean =>
  /^\P{L}*[\p{Script=Arabic}\p{Script=Hebrew}]/u.test(text);

export const BLACK = '#000000';
