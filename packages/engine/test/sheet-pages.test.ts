import { read, utils, write } from '@e965/xlsx';
import { expect, test } from 'vitest';
import { expandHeader } from '../src/convert/office/header-footer.ts';
import { paginate } from '../src/convert/office/paginate.ts';
import { toXlsx } from '../src/convert/office/to-xlsx.ts';

test('pages end at a break or when full, and an oversize row gets its own', () => {
  const pages = paginate(
    { first: 1, last: 8 },
    (row) => (row === 7 ? 99 : 10),
    () => 30,
    new Set([2]),
  );
  expect(pages.map(({ first, last }) => `${first}-${last}`)).toEqual(['1-2', '3-5', '6-6', '7-7', '8-8']);
});

test('a header is split, filled in and cleared of font codes', () => {
  expect(
    expandHeader('&L&"Arial,Bold"&12R&&D&C&KFF0000&A&RPage &P of &N', { A: 'Costs', P: 2, N: 5 }),
  ).toEqual({ left: 'R&D', center: 'Costs', right: 'Page 2 of 5' });
});

test('an OpenDocument column is made wide enough for its text', () => {
  const text = 'A description of some length';
  const ods = write(utils.book_new(utils.aoa_to_sheet([[text, 1]]), 'One'), {
    type: 'array',
    bookType: 'ods',
  });
  const sheet = read(toXlsx(new Uint8Array(ods)), { cellStyles: true }).Sheets.One;
  expect(sheet.A1.v).toBe(text);
  expect(sheet['!cols'][0].width).toBeGreaterThan(text.length);
});
