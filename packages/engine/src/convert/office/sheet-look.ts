/** A cell's look, as the SpreadsheetML elements that describe it. */
export interface CellLook {
  font: string;
  fill: string;
  border: string;
  alignment: string;
}

/** What the reader of cell values leaves out of a sheet. Rows and columns count from 0. */
export interface SheetLook {
  cells: (CellLook | undefined)[][];
  /** Attributes of each `row` element. */
  rows: string[];
  /** The elements that come before and after the cells. */
  before: string;
  after: string;
}

export interface WorkbookLook {
  normal: CellLook;
  sheets: Map<string, SheetLook>;
  /** The `colors` element, if the workbook has its own palette. */
  palette: string;
  hasDrawings: boolean;
}

export const escapeXml = (text: string) =>
  // Control characters other than white space cannot be written in XML at all.
  text.replace(/[^\P{Cc}\t\n\r]/gu, '').replace(/[&<>"]/g, (mark) => `&#${mark.charCodeAt(0)};`);

/** Undefined attributes are left out. */
export function element(name: string, attributes: Record<string, string | number | undefined>, content = '') {
  const given = Object.entries(attributes).filter(([, value]) => value !== undefined);
  return `<${name}${given.map(([key, value]) => ` ${key}="${escapeXml(String(value))}"`).join('')}>${content}</${name}>`;
}

export function fontElement(
  font: { name: string; size: number; colour: string } & Record<'b' | 'i' | 'strike' | 'u', boolean>,
) {
  const flags = (['b', 'i', 'strike', 'u'] as const).map((flag) => (font[flag] ? `<${flag}/>` : '')).join('');
  return `<font>${flags}<sz val="${font.size}"/>${font.colour}<name val="${escapeXml(font.name)}"/></font>`;
}

export const breaksElement = (name: string, before: number[]) =>
  before.length ? element(name, {}, before.map((id) => `<brk id="${id}" man="1"/>`).join('')) : '';
