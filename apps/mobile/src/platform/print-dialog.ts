import { AppError } from '@wireless-printing/core/errors';
import type { PrintDialog } from '@wireless-printing/core/ports/print-dialog';
import Printing from '../../modules/specs/NativePrinting';
import { absolutePath } from './files';

async function endingOf(jobId: string) {
  const ending = await Printing.jobEnding(jobId);
  return ending === 'completed' || ending === 'cancelled' ? ending : 'failed';
}

export const printDialog: PrintDialog = {
  async print({ path, jobName, paper, landscape, duplex, grayscale, photo, borderless }) {
    const { printed, printerKey, jobId } = await Printing.print(
      absolutePath(path),
      jobName,
      paper.width,
      paper.height,
      landscape,
      duplex,
      grayscale,
      photo,
      borderless,
    ).catch((error: Error) => {
      throw new AppError('jobs.dialogFailed', { reason: error.message }, { cause: error });
    });
    if (!printed) return { outcome: 'cancelled' };
    return { outcome: 'printed', printerKey: printerKey ?? null, ending: jobId ? endingOf(jobId) : null };
  },
};
