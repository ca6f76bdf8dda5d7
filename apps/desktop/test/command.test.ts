import { existsSync, truncateSync } from 'node:fs';
import { runCommand } from '@wireless-printing/testing/command';
import { corpusPath, hasCorpus } from '@wireless-printing/testing/corpus';
import { numberedPdf, photo } from '@wireless-printing/testing/documents';
import { createRig } from '@wireless-printing/testing/rig';
import { popplerPages, popplerText } from '@wireless-printing/testing/tools';
import { startVirtualPrinter } from '@wireless-printing/virtual-printer/printer';
import { afterAll, expect, test } from 'vitest';

const rig = await createRig();
const printer = await startVirtualPrinter();
afterAll(() => Promise.all([rig.close(), printer.close()]));
const file = async (contents: Uint8Array | string) => rig.files.resolve(await rig.put(contents));
const pdf = await file(await numberedPdf(3));

test('print waits for the job, and status describes the printer', async () => {
  expect(await runCommand('print', pdf, '--to', printer.uri, '--pages', '2-3')).toMatchObject({
    status: 0,
    stdout: 'Printed\n',
  });
  expect(printer.tray().map((job) => job.pictures.length)).toEqual([2]);
  expect(JSON.parse((await runCommand('status', printer.uri, '--json')).stdout)).toMatchObject({
    name: 'Virtual printer',
    state: 'ready',
  });
});

test('convert makes one PDF of PDFs and pictures', async () => {
  const output = rig.files.resolve('joined.pdf');
  await runCommand(
    'convert',
    pdf,
    await file(await photo(400, 300, 'png')),
    await file(await photo()),
    '-o',
    output,
  );
  expect(await popplerPages(output)).toHaveLength(5);
});

test.skipIf(!hasCorpus).each(['docling-lorem_ipsum.docx', 'poi-SampleShow.pptx', 'poi-AverageTaxRates.xlsx'])(
  'convert keeps the text of %s',
  async (name) => {
    const output = rig.files.resolve(`${name}.pdf`);
    expect(await runCommand('convert', corpusPath('files', name), '-o', output)).toMatchObject({ status: 0 });
    expect((await popplerText(output)).split(/\s+/).length).toBeGreaterThan(20);
  },
);

const huge = await file('%PDF-1.4');
truncateSync(huge, 201 * 1024 * 1024);
test.each([
  ['This file is empty', [await file('')]],
  ['This file is damaged', [await file('%PDF-1.7\nnothing more')]],
  ['over 200 MB', [huge]],
  ['Invalid page range', [pdf, '--pages', '2-5']],
  [
    'does not open this file',
    [await file(await numberedPdf(1, { password: 'right' })), '--password', 'wrong'],
  ],
])('print says "%s" and writes nothing', async (message, args) => {
  const output = rig.files.resolve('refused.urf');
  expect(await runCommand('print', ...args, '--to', output)).toMatchObject({
    status: 1,
    stderr: expect.stringContaining(message),
  });
  expect(existsSync(output)).toBe(false);
});
