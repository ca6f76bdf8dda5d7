import { CFB } from '@e965/xlsx';
import {
  breaksElement,
  element,
  escapeXml,
  fontElement,
  type CellLook,
  type SheetLook,
  type WorkbookLook,
} from './sheet-look.ts';

/** Record numbers of [MS-XLS]. */
const RECORD = {
  begin: 0x809,
  end: 0x0a,
  sheet: 0x85,
  font: 0x31,
  format: 0xe0,
  palette: 0x92,
  drawing: 0xec,
  row: 0x208,
  columns: 0x7d,
  defaultColumn: 0x55,
  header: 0x14,
  footer: 0x15,
  leftMargin: 0x26,
  setup: 0xa1,
  flags: 0x81,
  rowBreaks: 0x1b,
  columnBreaks: 0x1a,
  window: 0x23e,
  numbers: 0xbd,
  blanks: 0xbe,
};
const SINGLE_CELLS = new Set([0x06, 0xd6, 0xfd, 0x201, 0x203, 0x204, 0x205, 0x27e]);
const BIFF8 = 0x600;
const LINES =
  'none thin medium dashed dotted thick double hair mediumDashed dashDot mediumDashDot dashDotDot mediumDashDotDot slantDashDot'.split(
    ' ',
  );
const ACROSS = 'general left center right fill justify centerContinuous distributed'.split(' ');
const DOWN = 'top center bottom justify distributed'.split(' ');
const FIXED_COLOURS = '000000 FFFFFF FF0000 00FF00 0000FF FFFF00 FF00FF 00FFFF'.split(' ');

const u16 = (data: DataView, at: number) => data.getUint16(at, true);
const bits = (value: number, from: number, count: number) => (value >>> from) & ((1 << count) - 1);
const times = <T>(count: number, make: (index: number) => T) =>
  Array.from({ length: count }, (_, index) => make(index));
const colour = (name: string, index: number) => (index < 64 ? `<${name} indexed="${index}"/>` : '');

/** `at` is the flag that says whether characters take one byte or two. */
const text = (data: DataView, at: number, count: number) =>
  String.fromCharCode(
    ...times(count, (index) =>
      data.getUint8(at) & 1 ? u16(data, at + 1 + 2 * index) : data.getUint8(at + 1 + index),
    ),
  );

/** The records of the substream at `start` by number, without those of the charts inside it. */
function recordsAt(stream: Uint8Array, start: number) {
  const whole = new DataView(stream.buffer);
  const records = new Map<number, DataView[]>();
  for (let at = start, depth = 0; at + 4 <= stream.length; at += 4 + u16(whole, at + 2)) {
    const type = u16(whole, at);
    if (type === RECORD.begin) depth++;
    if (type === RECORD.end && --depth === 0) break;
    if (depth !== 1) continue;
    if (!records.has(type)) records.set(type, []);
    records.get(type)!.push(new DataView(stream.buffer, at + 4, u16(whole, at + 2)));
  }
  return (type: number) => records.get(type) ?? [];
}
type Records = ReturnType<typeof recordsAt>;

const readFont = (data: DataView) =>
  fontElement({
    name: text(data, 15, data.getUint8(14)),
    size: u16(data, 0) / 20,
    colour: colour('color', u16(data, 4)),
    b: u16(data, 6) >= 600,
    i: !!(u16(data, 2) & 2),
    strike: !!(u16(data, 2) & 8),
    u: data.getUint8(10) > 0,
  });

function readFormat(data: DataView, fonts: string[]): CellLook {
  const [lines, more, fill, placing] = [
    data.getUint32(10, true),
    data.getUint32(14, true),
    u16(data, 18),
    data.getUint8(6),
  ];
  const colours = [bits(lines, 16, 7), bits(lines, 23, 7), bits(more, 0, 7), bits(more, 7, 7)];
  const sides = ['left', 'right', 'top', 'bottom'].map((side, at) => {
    const line = bits(lines, at * 4, 4);
    return line ? element(side, { style: LINES[line] }, colour('color', colours[at]!)) : '';
  });
  const pattern = bits(more, 26, 6);
  // No font has the number 4.
  const font = u16(data, 0) > 4 ? u16(data, 0) - 1 : u16(data, 0);
  return {
    font: fonts[font] ?? fonts[0]!,
    fill: pattern
      ? element(
          'patternFill',
          { patternType: pattern === 1 ? 'solid' : 'lightGray' },
          colour('fgColor', bits(fill, 0, 7)) + colour('bgColor', bits(fill, 7, 7)),
        )
      : '',
    border: sides.join(''),
    alignment: element('alignment', {
      horizontal: ACROSS[bits(placing, 0, 3)],
      wrapText: bits(placing, 3, 1),
      vertical: DOWN[bits(placing, 4, 3)],
      textRotation: data.getUint8(7),
      indent: bits(data.getUint8(8), 0, 4),
    }),
  };
}

function readPrinting(records: Records): string {
  const [setup] = records(RECORD.setup);
  const [left, right, top, bottom] = times(4, (side) =>
    records(RECORD.leftMargin + side)[0]?.getFloat64(0, true),
  );
  const band = (name: string, [data]: DataView[]) =>
    data?.byteLength ? element(name, {}, escapeXml(text(data, 2, u16(data, 0)))) : '';
  const breaks = ([data]: DataView[]) =>
    data ? times(u16(data, 0), (index) => u16(data, 2 + 6 * index)) : [];
  // With this flag set, the paper, scale and orientation hold no meaning.
  const chosen =
    setup && !(u16(setup, 10) & 4)
      ? {
          paperSize: u16(setup, 0),
          scale: u16(setup, 2),
          orientation: u16(setup, 10) & 0x42 ? 'portrait' : 'landscape',
        }
      : {};
  return [
    element('pageMargins', {
      left,
      right,
      top,
      bottom,
      header: setup?.getFloat64(16, true),
      footer: setup?.getFloat64(24, true),
    }),
    element('pageSetup', { ...chosen, fitToHeight: setup && u16(setup, 8) }),
    element(
      'headerFooter',
      {},
      band('oddHeader', records(RECORD.header)) + band('oddFooter', records(RECORD.footer)),
    ),
    breaksElement('rowBreaks', breaks(records(RECORD.rowBreaks))),
    breaksElement('colBreaks', breaks(records(RECORD.columnBreaks))),
  ].join('');
}

function readSheet(records: Records, formats: CellLook[]): SheetLook {
  const cells: SheetLook['cells'] = [];
  const mark = (data: DataView, step: number, format: number) =>
    ((cells[u16(data, 0)] ??= [])[u16(data, 2) + step] = formats[format]);
  for (const type of SINGLE_CELLS) for (const data of records(type)) mark(data, 0, u16(data, 4));
  for (const [type, size] of [
    [RECORD.numbers, 6],
    [RECORD.blanks, 2],
  ] as const)
    for (const data of records(type))
      times((data.byteLength - 6) / size, (step) => mark(data, step, u16(data, 4 + step * size)));
  const rows: string[] = [];
  for (const data of records(RECORD.row))
    rows[u16(data, 0)] =
      `ht="${bits(u16(data, 6), 0, 15) / 20}" hidden="${bits(u16(data, 12), 5, 1)}" customHeight="${bits(u16(data, 12), 6, 1)}"`;
  const columns = records(RECORD.columns).map((data) =>
    element('col', {
      min: u16(data, 0) + 1,
      max: u16(data, 2) + 1,
      width: u16(data, 4) / 256,
      hidden: u16(data, 8) & 1,
      customWidth: 1,
    }),
  );
  const word = (type: number) => records(type).map((data) => u16(data, 0))[0];
  const before = [
    element('sheetPr', {}, element('pageSetUpPr', { fitToPage: bits(word(RECORD.flags) ?? 0, 8, 1) })),
    element(
      'sheetViews',
      {},
      element('sheetView', { rightToLeft: bits(word(RECORD.window) ?? 0, 6, 1), workbookViewId: 0 }),
    ),
    element('sheetFormatPr', { baseColWidth: word(RECORD.defaultColumn), defaultRowHeight: 12.75 }),
    columns.length ? element('cols', {}, columns.join('')) : '',
  ];
  return { cells, rows, before: before.join(''), after: readPrinting(records) };
}

/** Null for workbooks older than Excel 97. */
export function readXlsLook(file: Uint8Array): WorkbookLook | null {
  const entry = CFB.find(CFB.read(file, { type: 'array' }), 'Workbook') as {
    content: ArrayLike<number>;
  } | null;
  const stream = Uint8Array.from(entry?.content ?? []);
  const globals = recordsAt(stream, 0);
  if (!globals(RECORD.begin).some((data) => u16(data, 0) === BIFF8)) return null;
  const fonts = globals(RECORD.font).map(readFont);
  const formats = globals(RECORD.format).map((data) => readFormat(data, fonts));
  if (!formats[0]) return null;
  const own = globals(RECORD.palette).flatMap((data) =>
    times(u16(data, 0), (index) => (data.getUint32(2 + 4 * index) >>> 8).toString(16).padStart(6, '0')),
  );
  const palette = [...FIXED_COLOURS, ...own].map((rgb) => `<rgbColor rgb="FF${rgb}"/>`).join('');
  const sheets = globals(RECORD.sheet).map((data) => ({
    name: text(data, 7, data.getUint8(6)),
    records: recordsAt(stream, data.getUint32(0, true)),
  }));
  return {
    normal: formats[0],
    sheets: new Map(sheets.map(({ name, records }) => [name, readSheet(records, formats)])),
    palette: own.length ? `<colors><indexedColors>${palette}</indexedColors></colors>` : '',
    hasDrawings: sheets.some(({ records }) => records(RECORD.drawing).length > 0),
  };
}
