export type Sections = Record<'left' | 'center' | 'right', string>;
const SECTIONS: Record<string, keyof Sections> = { L: 'left', C: 'center', R: 'right' };

/** Splits a sheet's header or footer into its three parts, filling `&P` and the like from `fields` and dropping font codes. */
export function expandHeader(source: string, fields: Record<string, string | number>): Sections {
  const sections = { left: '', center: '', right: '' };
  let section: keyof Sections = 'center';
  for (const [whole, code] of source.matchAll(/&("[^"]*"|K[\da-fA-F+-]{6}|\d+|.)|[^&]+/g)) {
    if (code === undefined) sections[section] += whole;
    else if (code in SECTIONS) section = SECTIONS[code]!;
    else sections[section] += code === '&' ? code : (fields[code] ?? '');
  }
  return sections;
}
