import { read, utils, write, type WorkBook, type WorkSheet } from '@e965/xlsx';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import type { Bytes } from '../../context.ts';
import { readOdsLook } from './ods-look.ts';
import { parseXml, readPart } from './package.ts';
import type { WorkbookLook } from './sheet-look.ts';
import { createStyledParts } from './styled-parts.ts';
import { readXlsLook } from './xls-look.ts';

const WIDEST_COLUMN = 60;

/** Gives columns of unknown width room for their text, which would otherwise be cut or shown as ###. */
function widenColumns(sheet: WorkSheet) {
  const widths: number[] = [];
  const rows = sheet['!data'] ?? [];
  // The writer fails on a missing row.
  for (let row = utils.decode_range(sheet['!ref'] ?? 'A1').e.r; row >= 0; row--)
    (rows[row] ??= []).forEach((cell, column) => {
      if (cell) widths[column] = Math.max(widths[column] ?? 0, utils.format_cell(cell).length);
    });
  const columns = (sheet['!cols'] ??= []);
  widths.forEach(
    (width, column) => (columns[column] ??= { wch: Math.min(WIDEST_COLUMN, Math.max(8, width + 2)) }),
  );
}

const writeXlsx = (workbook: WorkBook) =>
  new Uint8Array(write(workbook, { type: 'array', bookType: 'xlsx' }) as ArrayBuffer);

/** Also gives the workbook the print ranges and hidden sheets that its reader missed. Null for xlsb. */
function readLook(file: Bytes, workbook: WorkBook): WorkbookLook | null {
  if (file[0] === 0xd0) return readXlsLook(file);
  const parts =
    file[0] === 0x50 ? [readPart(file, 'styles.xml'), readPart(file, 'content.xml')] : [strFromU8(file)];
  if (!parts.at(-1)?.includes('office:spreadsheet')) return null;
  const look = readOdsLook(parts.map(parseXml));
  const Names = workbook.SheetNames.flatMap((sheet, Sheet) =>
    ['Print_Area', 'Print_Titles'].map((name) => ({
      Name: `_xlnm.${name}`,
      Sheet,
      Ref: look.names
        .filter((item) => item.sheet === sheet && item.name === name)
        .map(({ range }) => `'${sheet.replaceAll("'", "''")}'!${range}`)
        .join(),
    })),
  ).filter(({ Ref }) => Ref);
  const Sheets = workbook.SheetNames.map((name) => ({
    Hidden: look.hidden.includes(name) ? (1 as const) : (0 as const),
  }));
  workbook.Workbook = { ...workbook.Workbook, Names, Sheets };
  return look;
}

/** An xls, xlsb or OpenDocument workbook as xlsx. `partlyShown` says that drawings or styles were left behind. */
export function toXlsx(file: Bytes): { bytes: Bytes; partlyShown: boolean } {
  const workbook = read(file, {
    cellNF: true,
    cellStyles: file[0] === 0x50,
    cellFormula: false,
    dense: true,
  });
  // The reader takes the data table inside each flat OpenDocument chart for a sheet.
  workbook.SheetNames = workbook.SheetNames.filter((name) => name !== 'local-table');
  const look = readLook(file, workbook);
  if (!look || !workbook.SheetNames.every((name) => look.sheets.has(name))) {
    Object.values(workbook.Sheets).forEach(widenColumns);
    return { bytes: writeXlsx(workbook), partlyShown: true };
  }
  const parts = unzipSync(
    writeXlsx({ ...workbook, Sheets: Object.fromEntries(workbook.SheetNames.map((name) => [name, {}])) }),
  );
  const styled = createStyledParts(look);
  workbook.SheetNames.forEach((name, at) => {
    parts[`xl/worksheets/sheet${at + 1}.xml`] = strToU8(
      styled.sheet(workbook.Sheets[name]!, look.sheets.get(name)!),
    );
  });
  parts['xl/styles.xml'] = strToU8(styled.styles());
  return { bytes: zipSync(parts, { level: 0 }) as Bytes, partlyShown: look.hasDrawings };
}
