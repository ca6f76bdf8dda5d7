import type { LockCalls } from '@wireless-printing/core/engine/lock';
import { AppError } from '@wireless-printing/core/errors';
import type { Handlers } from '../context.ts';
import { savePdf, withPdf } from '../pdf/document.ts';

const ALL_PERMISSIONS = 0xf3c;

const handlers: Handlers<LockCalls> = {
  lock: ({ path, password, outputPath }, context) =>
    withPdf(context, { path }, async (document) => {
      if (!document.pdfium.EPDF_SetEncryption(document.handle, password, password, ALL_PERMISSIONS)) {
        throw new AppError('common.damaged');
      }
      await savePdf(context, document, outputPath);
      return null;
    }),
};

export default handlers;
