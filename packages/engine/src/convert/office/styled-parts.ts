import { utils, type CellObject, type WorkSheet } from '@e965/xlsx';
import { element, escapeXml, type CellLook, type SheetLook, type WorkbookLook } from './sheet-look.ts';

const NAMESPACE = 'http://schemas.openxmlformats.org/spreadsheetml/2006/main';
const FIRST_OWN_FORMAT = 164;

function valueOf(cell: CellObject | undefined): [type: string, content: string] {
  if (cell?.v === undefined) return ['n', ''];
  if (cell.t === 'n') return ['n', `<v>${Number(cell.v)}</v>`];
  const text = cell.t === 's' ? String(cell.v) : utils.format_cell(cell);
  return ['inlineStr', `<is><t xml:space="preserve">${escapeXml(text)}</t></is>`];
}

/** Writes the sheets of an xlsx package, and then the styles that they used. */
export function createStyledParts({ normal, palette }: WorkbookLook) {
  const used: { look: CellLook; format: string }[] = [];
  const numbered = new Map<CellLook, Map<string, number>>();
  function styleNumber(look = normal, format = 'General') {
    if (!numbered.has(look)) numbered.set(look, new Map());
    const formats = numbered.get(look)!;
    if (!formats.has(format)) formats.set(format, used.push({ look, format }) - 1);
    return formats.get(format)!;
  }
  styleNumber();

  return {
    sheet(sheet: WorkSheet, look: SheetLook): string {
      const data = sheet['!data'] ?? [];
      const { r: lastRow, c: lastColumn } = utils.decode_range(sheet['!ref'] ?? 'A1').e;
      const rows: string[] = [];
      for (let r = 0; r <= lastRow; r++) {
        let cells = '';
        for (
          let c = 0;
          c <= Math.min(lastColumn, Math.max(data[r]?.length ?? 0, look.cells[r]?.length ?? 0));
          c++
        ) {
          const [cell, style] = [data[r]?.[c], look.cells[r]?.[c]];
          const [type, content] = valueOf(cell);
          if (!content && !style?.fill && !style?.border) continue;
          cells += `<c r="${utils.encode_cell({ r, c })}" s="${styleNumber(style, cell?.z?.toString())}" t="${type}">${content}</c>`;
        }
        if (cells || look.rows[r]) rows.push(`<row r="${r + 1}" ${look.rows[r] ?? ''}>${cells}</row>`);
      }
      const merges = (sheet['!merges'] ?? [])
        .map((range) => `<mergeCell ref="${utils.encode_range(range)}"/>`)
        .join('');
      return `<worksheet xmlns="${NAMESPACE}">${look.before}<sheetData>${rows.join('')}</sheetData>${merges && element('mergeCells', {}, merges)}${look.after}</worksheet>`;
    },
    styles(): string {
      const list = (name: string, each: (style: (typeof used)[number], at: number) => string, start = '') =>
        element(name, {}, start + used.map(each).join(''));
      // The first two fills are reserved.
      const empty = '<fill><patternFill patternType="none"/></fill>';
      const applied = {
        xfId: 0,
        applyNumberFormat: 1,
        applyFont: 1,
        applyFill: 1,
        applyBorder: 1,
        applyAlignment: 1,
      };
      return element(
        'styleSheet',
        { xmlns: NAMESPACE },
        [
          list('numFmts', ({ format }, at) =>
            element('numFmt', { numFmtId: FIRST_OWN_FORMAT + at, formatCode: format }),
          ),
          list('fonts', ({ look }) => look.font),
          list('fills', ({ look }) => (look.fill ? `<fill>${look.fill}</fill>` : empty), empty + empty),
          list('borders', ({ look }) => `<border>${look.border}</border>`),
          '<cellStyleXfs><xf numFmtId="0" fontId="0" fillId="0" borderId="0"/></cellStyleXfs>',
          list('cellXfs', ({ look, format }, at) =>
            element(
              'xf',
              {
                numFmtId: format === 'General' ? 0 : FIRST_OWN_FORMAT + at,
                fontId: at,
                fillId: at + 2,
                borderId: at,
                ...applied,
              },
              look.alignment,
            ),
          ),
          palette,
        ].join(''),
      );
    },
  };
}
