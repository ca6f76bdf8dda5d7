import { read, utils, write, type WorkSheet } from '@e965/xlsx';
import type { Bytes } from '../../context.ts';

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

/** The values, number formats, merges and names of an xls, xlsb or OpenDocument workbook, as xlsx. */
export function toXlsx(bytes: Bytes): Bytes {
  const workbook = read(bytes, { cellNF: true, cellStyles: true, cellFormula: false, dense: true });
  // The reader takes the data table inside each flat OpenDocument chart for a sheet.
  workbook.SheetNames = workbook.SheetNames.filter((name) => name !== 'local-table');
  Object.values(workbook.Sheets).forEach(widenColumns);
  return new Uint8Array(write(workbook, { type: 'array', bookType: 'xlsx' }) as ArrayBuffer);
}
