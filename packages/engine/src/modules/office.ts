import type { OfficeCalls } from '@wireless-printing/core/engine/office';
import { readFile, writeFile, type Handlers } from '../context.ts';
import { officeToPdf } from '../convert/office/office-to-pdf.ts';

export default {
  async convert({ path, outputPath, ...options }, context) {
    const { bytes, ...result } = await officeToPdf(await readFile(context, path), options, context);
    await writeFile(context, outputPath, bytes);
    return result;
  },
} satisfies Handlers<OfficeCalls>;
