import { expect, test } from 'vitest';
import { expandHeader } from '../src/convert/office/header-footer.ts';
import { paginate } from '../src/convert/office/paginate.ts';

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
