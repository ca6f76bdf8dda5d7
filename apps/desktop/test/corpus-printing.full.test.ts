import { runCommand } from '@wireless-printing/testing/command';
import { corpusFiles, hasCorpus } from '@wireless-printing/testing/corpus';
import { popplerPages } from '@wireless-printing/testing/tools';
import { startVirtualPrinter } from '@wireless-printing/virtual-printer/printer';
import { afterAll, describe, expect, test } from 'vitest';

const printer = await startVirtualPrinter();
afterAll(printer.close);

describe.skipIf(!hasCorpus)('real PDFs', () => {
  test.each(corpusFiles().filter(({ name }) => name.endsWith('.pdf')))(
    '$name prints every page as raster',
    async ({ path, password }) => {
      const printed = await runCommand(
        'print',
        path,
        '--to',
        printer.uri,
        ...(password ? ['--password', password] : []),
      );
      expect(printed).toMatchObject({ status: 0 });
      expect(printer.tray().at(-1)!.pictures).toHaveLength(
        (await popplerPages(path, '-upw', password ?? '')).length,
      );
    },
  );
});
