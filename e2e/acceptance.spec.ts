import { numberedPdf, photo } from '@wireless-printing/testing/documents';
import { popplerImage, popplerPages } from '@wireless-printing/testing/tools';
import { expect, test } from './app.ts';

test('check 1: first launch shows an empty Files tab', async ({ app, page }) => {
  await app.tab('Files');
  await expect(page.getByText('No documents yet. Print, scan or import to start.')).toBeVisible();
  await expect(app.button(/ KB/)).toHaveCount(0);
});

test('check 2: Print opens the paywall and not the system dialog', async ({ app }) => {
  await app.pick('Files', { 'Lease.pdf': await numberedPdf(1) });
  await app.button('Print 1 sheet').click();
  await expect(app.button('Subscribe')).toBeVisible();
  await app.button('Back').click();
  await expect(app.button('Print 1 sheet')).toBeEnabled();
  expect(await app.dialogs()).toEqual([]);
});

test('check 3: a photo goes to the dialog twice, in grayscale, and is recorded as sent', async ({ app }) => {
  await app.subscribe();
  await app.pick('Photos', { 'hill.jpg': await photo() });
  await app.button('Print options').click();
  await app.radio('Grayscale').click();
  await app.button('More copies').click();
  await app.button('Done').click();
  await app.button('Print 2 sheets').click();
  await expect(app.heading('Sent to the printer')).toBeVisible();
  const [dialog] = await app.dialogs();
  expect(dialog.grayscale).toBe(true);
  const { data } = await popplerImage(dialog.file, 1, 20);
  const reds = data.filter((_, index) => index % 3 === 0);
  expect(reds.every((red, index) => Math.abs(red - data[index * 3 + 2]) < 4)).toBe(true);
  expect(Math.min(...reds)).toBeLessThan(150);
  expect(await popplerPages(dialog.file)).toHaveLength(2);
});

test('check 4: a range past the last page is refused', async ({ app, page }) => {
  await app.pick('Files', { 'Three.pdf': await numberedPdf(3) });
  await expect(app.button('Print 3 sheets')).toBeEnabled();
  await app.button('Print options').click();
  await app.radio('Range').click();
  await page.getByLabel('From page').fill('2');
  await page.getByLabel('To page').fill('5');
  await app.button('Done').click();
  await expect(page.getByText('Invalid page range')).toBeVisible();
  await expect(app.button('Print')).toBeDisabled();
});
