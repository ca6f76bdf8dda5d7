import type { Size } from '../geometry.ts';
import type { EngineModule } from '../ports/engine.ts';

/** Macro, template and show forms go by their family. `workbook` is xls, xlt, xlsb, ods or fods; `locked` is a locked docx, pptx or xlsx. */
export type OfficeKind = 'docx' | 'pptx' | 'xlsx' | 'workbook' | 'locked';

export interface OfficeResult {
  pageCount: number;
  /** Fonts with no bundled font of the same widths, so lines may break elsewhere. */
  replacedFonts: string[];
  /** A workbook's charts, pictures or styles were left out. */
  partlyShown: boolean;
}

/** A locked file rejects with `common.passwordNeeded` or `common.passwordWrong`. */
export interface OfficeCalls {
  /** `paper` is for spreadsheets that name none. */
  convert(input: {
    path: string;
    kind: OfficeKind;
    outputPath: string;
    paper: Size;
    password?: string;
  }): OfficeResult;
}

export const officeModule: EngineModule<OfficeCalls> = { name: 'office', place: 'page' };
