import { convertToPdf } from '@wireless-printing/core/convert/convert-to-pdf';
import { PAPER_SIZES } from '@wireless-printing/core/paper';
import { createRig } from '@wireless-printing/testing/rig';
import { popplerText } from '@wireless-printing/testing/tools';
import { afterAll, expect, test } from 'vitest';

const rig = await createRig();
afterAll(rig.close);

async function wordsOf(name: string, contents: Buffer | string) {
  const outputPath = 'tmp/text.pdf';
  await convertToPdf(rig, [{ name, path: await rig.put(contents, 'in') }], {
    outputPath,
    paper: PAPER_SIZES.a4,
  });
  return (await popplerText(rig.files.resolve(outputPath), '-layout')).trim().split(/\s+/).join(' ');
}

const NOTE =
  'Le café est déjà fermé, mais nous pouvons manger à côté de la gare <b>ce soir</b> &amp; demain.';
test.each([
  ['UTF-8', Buffer.from(NOTE)],
  ['UTF-16', Buffer.from(`\ufeff${NOTE}\r\n`, 'utf16le')],
  ['Windows-1252', Buffer.from(`${NOTE}\r`, 'latin1')],
])('text saved as %s prints as typed, markup and all', async (_encoding, bytes) => {
  expect(await wordsOf('note.txt', bytes)).toBe(NOTE);
});

test.each([
  'Costs\nItem,Price\nPaper,"4,50"\nInk,"19,90"\n',
  'Costs\r\nItem;Price\r\nPaper;4,50\r\nInk;19,90',
  '\ufeffCosts\nItem\tPrice\nPaper\t4,50\nInk\t19,90\n\n',
])('%j prints as the same table', async (text) => {
  expect(await wordsOf('costs.csv', text)).toBe('Costs Item Price Paper 4,50 Ink 19,90');
});
