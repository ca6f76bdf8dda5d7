import { utils } from '@e965/xlsx';
import {
  breaksElement,
  element,
  fontElement,
  type CellLook,
  type SheetLook,
  type WorkbookLook,
} from './sheet-look.ts';

const POINTS: Record<string, number> = { in: 72, cm: 72 / 2.54, mm: 72 / 25.4, pt: 1, pc: 12, px: 0.75 };
const ACROSS: Record<string, string> = {
  start: 'left',
  left: 'left',
  center: 'center',
  end: 'right',
  right: 'right',
  justify: 'justify',
};
const DOWN: Record<string, string> = { top: 'top', middle: 'center' };
/** Empty rows and columns that repeat more than this are padding out to the sheet's edge. */
const MAX_REPEAT = 256;
const MAX_ROWS = 1_048_576;
const MAX_INHERITANCE = 20;
/** Column widths are counted in digits of this font, each 7 pixels wide. */
const NORMAL_FONT = '<font><sz val="11"/><name val="Calibri"/></font>';
const POINTS_PER_DIGIT = 5.25;

function points(length: string | undefined): number | undefined {
  const [, amount, unit] = /([\d.]+)(in|cm|mm|pt|pc|px)/.exec(length ?? '') ?? [];
  return unit ? Number(amount) * POINTS[unit]! : undefined;
}
function colour(name: string, source: string | undefined): string {
  const rgb = /#([\da-f]{6})/i.exec(source ?? '')?.[1];
  return rgb ? `<${name} rgb="FF${rgb}"/>` : '';
}
const within = (parent: Document | Element, name: string) => [...parent.getElementsByTagName(name)];
type Style = Record<string, string | undefined>;

/** Gives a style's properties, with those that it inherits. */
function createStyles(parts: Document[]) {
  const named = new Map<string, Element>();
  for (const kind of ['style:default-style', 'style:style', 'style:page-layout', 'style:master-page'])
    for (const style of parts.flatMap((part) => within(part, kind)))
      named.set(
        `${style.getAttribute('style:family') ?? kind}/${style.getAttribute('style:name') ?? ''}`,
        style,
      );
  const known = new Map<string, Style>();
  return function styleOf(family: string, name: string | null | undefined, depth = 0): Style {
    const key = `${family}/${name ?? ''}`;
    const style = named.get(key);
    if (!style || depth > MAX_INHERITANCE) return name ? styleOf(family, '') : {};
    if (!known.has(key)) {
      const own = [style, ...style.children].flatMap((holder) =>
        [...holder.attributes].map(({ localName, value }) => [localName, value] as const),
      );
      known.set(key, {
        ...(name ? styleOf(family, style.getAttribute('style:parent-style-name'), depth + 1) : {}),
        ...Object.fromEntries(own),
      });
    }
    return known.get(key)!;
  };
}

function cellLook(style: Style): CellLook {
  const drawn = (name: string) => (style[name] ?? 'none') !== 'none';
  const background = colour('fgColor', style['background-color']);
  const sides = ['left', 'right', 'top', 'bottom'].map((side) => {
    const line = style[`border-${side}`] ?? style.border;
    const width = points(line);
    if (!line || width === undefined) return '';
    return element(
      side,
      {
        style:
          /double|dashed|dotted/.exec(line)?.[0] ?? (width > 2 ? 'thick' : width > 1 ? 'medium' : 'thin'),
      },
      colour('color', line),
    );
  });
  return {
    font: fontElement({
      name: style['font-name']?.replace(/\d+$/, '') ?? 'Arial',
      size: points(style['font-size']) ?? 10,
      colour: colour('color', style.color),
      b: /bold|[6-9]00/.test(style['font-weight'] ?? ''),
      i: style['font-style'] === 'italic',
      strike: drawn('text-line-through-style'),
      u: drawn('text-underline-style'),
    }),
    fill: background && element('patternFill', { patternType: 'solid' }, background),
    border: sides.join(''),
    alignment: element('alignment', {
      horizontal: ACROSS[style['text-align'] ?? ''],
      vertical: DOWN[style['vertical-align'] ?? ''],
      wrapText: Number(style['wrap-option'] === 'wrap'),
    }),
  };
}

const repeats = (item: Element, what: string) =>
  Number(item.getAttribute(`table:number-${what}-repeated`) ?? 1);
const isHidden = (item: Element) =>
  Number((item.getAttribute('table:visibility') ?? 'visible') !== 'visible');

/** `parts` are the styles and the content, or the one document of a flat file. */
export function readOdsLook(
  parts: Document[],
): WorkbookLook & { names: { sheet: string; name: string; range: string }[]; hidden: string[] } {
  const styleOf = createStyles(parts);
  const looks = new Map<string, CellLook>();
  function lookOf(name: string) {
    if (!looks.has(name)) looks.set(name, cellLook(styleOf('table-cell', name)));
    return looks.get(name)!;
  }
  const names: { sheet: string; name: string; range: string }[] = [];
  const hidden: string[] = [];

  function readSheet(table: Element, sheet: string): SheetLook {
    const own = (name: string) => within(table, name).filter((item) => item.closest('table') === table);
    const styleName = (item: Element) => item.getAttribute('table:style-name');
    const defaults: string[] = [];
    const breaks = { rows: [] as number[], columns: [] as number[] };
    const columns = own('table:table-column')
      .map((column) => {
        const style = styleOf('table-column', styleName(column));
        const min = defaults.length + 1;
        if (style['break-before'] === 'page') breaks.columns.push(defaults.length);
        defaults.push(
          ...Array<string>(Math.min(repeats(column, 'columns'), MAX_REPEAT)).fill(
            column.getAttribute('table:default-cell-style-name') ?? 'Default',
          ),
        );
        const width = points(style['column-width']);
        return width
          ? element('col', {
              min,
              max: defaults.length,
              width: width / POINTS_PER_DIGIT,
              hidden: isHidden(column),
              customWidth: 1,
            })
          : '';
      })
      .join('');

    const cells: SheetLook['cells'] = [];
    const rows: string[] = [];
    const titles: number[] = [];
    let at = 0;
    for (const row of own('table:table-row')) {
      const style = styleOf('table-row', styleName(row));
      const line: CellLook[] = [];
      for (const cell of row.children)
        for (let left = repeats(cell, 'columns'); left > 0 && line.length < MAX_REPEAT; left--)
          line.push(lookOf(styleName(cell) ?? defaults[line.length] ?? 'Default'));
      if (style['break-before'] === 'page') breaks.rows.push(at);
      if (row.parentElement?.localName === 'table-header-rows')
        titles.push(at + 1, at + repeats(row, 'rows'));
      const height = style['use-optimal-row-height'] === 'true' ? undefined : points(style['row-height']);
      for (let copy = 0; copy < Math.min(repeats(row, 'rows'), MAX_REPEAT) && at < MAX_ROWS; copy++) {
        cells[at + copy] = line;
        rows[at + copy] = `hidden="${isHidden(row)}"${height ? ` ht="${height}" customHeight="1"` : ''}`;
      }
      at += repeats(row, 'rows');
    }

    if (titles.length) names.push({ sheet, name: 'Print_Titles', range: `$${titles[0]}:$${titles.at(-1)}` });
    for (const [, from, to] of (table.getAttribute('table:print-ranges') ?? '').matchAll(
      /\.\$?([A-Z]+\$?\d+):[^:]*?\.\$?([A-Z]+\$?\d+)/g,
    ))
      names.push({
        sheet,
        name: 'Print_Area',
        range: utils.encode_range(utils.decode_range(`${from}:${to}`)),
      });
    const style = styleOf('table', styleName(table));
    if (style.display === 'false') hidden.push(sheet);
    const page = styleOf(
      'style:page-layout',
      styleOf('style:master-page', style['master-page-name'])['page-layout-name'],
    );
    const view = element('sheetView', {
      rightToLeft: Number(style['writing-mode'] === 'rl-tb'),
      workbookViewId: 0,
    });
    const fitted = page['scale-to-pages'] ?? page['scale-to-Y'];
    const printing = {
      orientation: page['print-orientation'],
      scale: page['scale-to']?.replace('%', ''),
      fitToHeight: fitted,
    };
    return {
      cells,
      rows,
      before: `<sheetPr><pageSetUpPr fitToPage="${fitted ? 1 : 0}"/></sheetPr><sheetViews>${view}</sheetViews><sheetFormatPr defaultRowHeight="12.8"/>${columns && element('cols', {}, columns)}`,
      after:
        element('pageSetup', printing) +
        breaksElement('rowBreaks', breaks.rows) +
        breaksElement('colBreaks', breaks.columns),
    };
  }

  const tables = parts
    .flatMap((part) => within(part, 'table:table'))
    .filter((table) => table.parentElement?.localName === 'spreadsheet');
  const sheets = new Map(
    tables.map((table) => {
      const name = table.getAttribute('table:name') ?? '';
      return [name, readSheet(table, name)];
    }),
  );
  const hasDrawings = tables.some((table) =>
    ['draw:frame', 'draw:custom-shape'].some((name) => within(table, name).length),
  );
  return {
    normal: { ...lookOf('Default'), font: NORMAL_FONT },
    sheets,
    palette: '',
    hasDrawings,
    names,
    hidden,
  };
}
