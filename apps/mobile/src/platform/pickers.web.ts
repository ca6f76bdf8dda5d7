import { AppError } from '@wireless-printing/core/errors';
import { MAX_FILE_BYTES } from '@wireless-printing/core/limits';
import type { IncomingFile } from '@wireless-printing/core/ports/files';
import { temporaryPath } from '@wireless-printing/core/storage/paths';
import { appendBlob } from './host.web';

async function choose(options: { accept?: string; capture?: string }): Promise<IncomingFile[]> {
  const input = Object.assign(document.createElement('input'), {
    type: 'file',
    multiple: true,
    hidden: true,
    ...options,
  });
  document.body.append(input);
  await new Promise((closed) => Object.assign(input, { onchange: closed, oncancel: closed }).click());
  input.remove();
  const chosen = [...(input.files ?? [])];
  if (chosen.some(({ size }) => size > MAX_FILE_BYTES)) throw new AppError('common.tooLarge');
  return Promise.all(
    chosen.map(async (file) => {
      const path = temporaryPath('in');
      await appendBlob(path, file);
      return { path, name: file.name };
    }),
  );
}

export const pickDocuments = () => choose({});
export const pickPhotos = () => choose({ accept: 'image/*,.heic,.heif' });
export const scanPages = () => choose({ accept: 'image/*', capture: 'environment' });
