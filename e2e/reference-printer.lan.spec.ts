import { writeFileSync } from 'node:fs';
import { numberedPdf } from '@wireless-printing/testing/documents';
import { identifySides, startReferencePrinter } from '@wireless-printing/testing/ippeveprinter';
import { expect, test } from './app.ts';

test('pages chosen on the screens reach ippeveprinter as URF', async ({ app, page }, info) => {
  const printer = await startReferencePrinter('urf', 8640);
  const original = await numberedPdf(3);
  writeFileSync(info.outputPath('original.pdf'), original);
  await app.subscribe();
  await app.addPrinter('lan.local:8640');
  await app.pick('Files', { 'Three.pdf': original });
  await expect(app.button('Print 3 sheets')).toBeEnabled();
  await app.button('Print options').click();
  await app.radio('Range').click();
  await page.getByLabel('From page').fill('3');
  await app.button('Done').click();
  await app.button('Print 1 sheet').click();
  await expect(app.heading('Printed')).toBeVisible();
  const { pdf } = await printer.takeJob();
  expect(await identifySides(pdf, info.outputPath('original.pdf'))).toEqual(['3']);
  printer.stop();
});
