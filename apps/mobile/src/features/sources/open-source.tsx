import { createEmitter, type Progress } from '@wireless-printing/core/async';
import { importFiles } from '@wireless-printing/core/convert/import-files';
import type { SourceType } from '@wireless-printing/core/model/document';
import { PAPER_SIZES } from '@wireless-printing/core/paper';
import type { IncomingFile } from '@wireless-printing/core/ports/files';
import { useEffect, useState } from 'react';
import { navigator } from '../../app/navigation';
import { showSheet } from '../../app/prompts';
import { ports } from '../../app/services';
import { store } from '../../app/store';
import { t } from '../../app/strings';
import { pickDocuments, pickPhotos, scanPages } from '../../platform/pickers';
import { Button } from '../../ui/Button';
import { ProgressBar } from '../../ui/Notice';
import { Sheet } from '../../ui/Sheet';
import { requireSubscription } from '../subscription/gate';
import { askPassword, passwords } from './passwords';

function ImportSheet({
  watch,
  cancel,
}: {
  watch(listener: (progress: Progress) => void): () => void;
  cancel(): void;
}) {
  const [progress, setProgress] = useState({ done: 0, total: 1 });
  useEffect(() => watch(setProgress), [watch]);
  return (
    <Sheet
      title={t('sources.opening')}
      onClose={cancel}
      footer={<Button look="quiet" label={t('common.cancel')} onPress={cancel} />}
    >
      <ProgressBar label={t('sources.opening')} {...progress} />
    </Sheet>
  );
}

/** Makes one document of the files and shows it in Preview. */
async function openIncoming(inputs: IncomingFile[], sourceType: SourceType, title?: string) {
  if (inputs.length === 0) return;
  const controller = new AbortController();
  const progress = createEmitter<Progress>();
  const close = showSheet(<ImportSheet watch={progress.subscribe} cancel={() => controller.abort()} />);
  const paper = PAPER_SIZES[store.getState().defaults.paperSize];
  const options = {
    sourceType,
    title,
    paper,
    askPassword,
    signal: controller.signal,
    onProgress: progress.emit,
  };
  const { document, password } = await importFiles(ports, inputs, options).finally(close);
  passwords.set(document.id, password);
  navigator.navigate('Preview', { documentId: document.id });
}

export const openSource = {
  async photos() {
    const photos = await pickPhotos();
    await openIncoming(photos, 'photo', t('sources.photosTitle', { count: photos.length }));
  },
  files: async () => openIncoming(await pickDocuments(), 'file'),
  cloud: async () => openIncoming(await pickDocuments(), 'cloud'),
  async scan() {
    await requireSubscription();
    await openIncoming(
      await scanPages(),
      'scan',
      t('scan.documentTitle', { date: new Date().toLocaleDateString() }),
    );
  },
};
