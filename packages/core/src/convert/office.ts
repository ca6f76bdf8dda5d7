import { officeModule, type OfficeKind } from '../engine/office.ts';
import { hasCode } from '../errors.ts';
import type { ConversionNote } from '../model/document.ts';
import type { Converter } from './converter.ts';

export const convertOffice =
  (kind: OfficeKind): Converter =>
  async ({ engine, path, name, outputPath, paper, password, work }) => {
    const result = await engine.call(
      officeModule,
      'convert',
      { path, kind, outputPath, paper, password },
      work,
    );
    const notes: ConversionNote[] = [];
    if (result.replacedFonts.length) notes.push({ code: 'fontReplaced', names: result.replacedFonts });
    if (result.valuesOnly) notes.push({ code: 'partlyShown', names: [name] });
    return notes;
  };

/** A locked file does not show its kind, so each reader tries it until one takes it. */
export const convertLockedOffice: Converter = async (conversion) => {
  for (const kind of ['docx', 'xlsx'] as const) {
    try {
      return await convertOffice(kind)(conversion);
    } catch (error) {
      if (!hasCode(error, 'common.damaged')) throw error;
    }
  }
  return convertOffice('pptx')(conversion);
};
