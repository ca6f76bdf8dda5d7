import type { OpenDocument } from '@wireless-printing/core/editing/editor';
import type { Document } from '@wireless-printing/core/model/document';
import Trash from 'lucide-react-native/icons/trash';
import { useCallback } from 'react';
import { navigator } from '../../app/navigation';
import { ask, askText, attempt, confirmDanger, useAction } from '../../app/prompts';
import { library } from '../../app/services';
import { t } from '../../app/strings';
import { useLoaded } from '../../app/use-loaded';
import { Button, IconButton } from '../../ui/Button';
import { Row } from '../../ui/Card';
import { Notice } from '../../ui/Notice';
import { Sheet } from '../../ui/Sheet';
import { Text } from '../../ui/Text';
import { describeDocument, formatWhen } from '../files/describe';
import { passwords, unlock } from '../sources/passwords';
import { confirmBreakingSignature, editor, offerToDeleteEarlier } from './actions';

interface Props {
  open: OpenDocument;
  page: number;
  signed: boolean;
  unsaved: boolean;
  /** Called with the page to show in the new version. */
  onRevised(page: number): void;
  onClose(): void;
}

const LISTED_DOCUMENTS = 100;

async function chooseOther({ id }: Document): Promise<OpenDocument> {
  const others = (await library.list({ limit: LISTED_DOCUMENTS })).filter((other) => other.id !== id);
  const document = await ask<Document>((answer, cancel) => (
    <Sheet
      title={t('editor.more.append')}
      onClose={cancel}
      footer={<Button look="quiet" label={t('common.cancel')} onPress={cancel} />}
    >
      {others.length === 0 && <Text>{t('editor.more.nothingToAppend')}</Text>}
      {others.map((other) => (
        <Row
          key={other.id}
          title={other.title}
          detail={describeDocument(other)}
          onPress={() => answer(other)}
        />
      ))}
    </Sheet>
  ));
  return { document, password: await unlock(document) };
}

/** What changes the document at once, as a version of its own. */
export function MoreSheet({ open, page, signed, unsaved, onRevised, onClose }: Props) {
  const { document } = open;
  const [busy, start] = useAction();
  const { value: versions = [] } = useLoaded(
    useCallback(() => editor.earlierVersions(document.id), [document.id]),
    library.subscribe,
  );
  const pages = Array.from({ length: document.pageCount }, (_, index) => ({ page: index, turns: 0 }));
  const others = pages.filter((other) => other.page !== page);

  const rewrite =
    (work: () => Promise<unknown>, nextPage = page) =>
    () =>
      start(async () => {
        if (signed) await confirmBreakingSignature();
        await work();
        onRevised(nextPage);
      });
  const moveTo = (position: number, turns = 0) =>
    rewrite(
      () => editor.arrange(open, [...others.slice(0, position), { page, turns }, ...others.slice(position)]),
      position,
    );
  async function removePage() {
    await editor.arrange(open, others);
    await offerToDeleteEarlier(open);
  }
  async function extract() {
    const { id } = await editor.extract(
      open,
      page,
      t('editor.more.extracted', { title: document.title, page: page + 1 }),
    );
    passwords.set(id, open.password);
    onClose();
    navigator.navigate('Document', { documentId: id });
  }
  async function setPassword() {
    const password = await askText({
      title: t('editor.more.lock'),
      label: t('editor.more.password'),
      action: t('common.save'),
      input: { autoCapitalize: 'none', autoCorrect: false, autoComplete: 'off' },
    });
    await editor.setPassword(open, password);
    passwords.set(document.id, password);
    await offerToDeleteEarlier(open, t('editor.more.lockedBody'));
  }
  async function removeVersion(version: number) {
    await confirmDanger(
      t('editor.versions.remove', { version }),
      t('editor.versions.removeBody'),
      t('common.delete'),
    );
    await editor.removeVersions(document.id, version);
  }

  return (
    <Sheet
      title={t('editor.more.title')}
      onClose={onClose}
      footer={<Button label={t('common.close')} busy={busy} onPress={onClose} />}
    >
      {unsaved ? (
        <Notice text={t('editor.more.saveFirst')} />
      ) : (
        <>
          <Button look="quiet" label={t('editor.more.rotate')} onPress={moveTo(page, 1)} />
          {page > 0 && <Button look="quiet" label={t('editor.more.earlier')} onPress={moveTo(page - 1)} />}
          {page < others.length && (
            <Button look="quiet" label={t('editor.more.later')} onPress={moveTo(page + 1)} />
          )}
          {others.length > 0 && (
            <Button look="danger" label={t('editor.more.remove')} onPress={rewrite(removePage)} />
          )}
          <Button look="quiet" label={t('editor.more.extract')} onPress={() => start(extract)} />
          <Button
            look="quiet"
            label={t('editor.more.append')}
            onPress={rewrite(async () => editor.append(open, await chooseOther(document)), pages.length)}
          />
          <Button look="quiet" label={t('editor.more.lock')} onPress={rewrite(setPassword)} />
          {document.locked && (
            <Button
              look="quiet"
              label={t('editor.more.unlock')}
              onPress={rewrite(() => editor.setPassword(open, ''))}
            />
          )}
          {versions.length > 0 && <Text kind="heading">{t('editor.versions.title')}</Text>}
          {[...versions].reverse().map(({ version, createdAt }) => (
            <Row
              key={version}
              title={t('editor.versions.name', { version })}
              detail={formatWhen(createdAt)}
              trailing={
                <>
                  <Button
                    look="quiet"
                    label={t('editor.versions.restore')}
                    onPress={() => start(() => editor.restore(document, version).then(() => onRevised(0)))}
                  />
                  <IconButton
                    icon={Trash}
                    label={t('editor.versions.remove', { version })}
                    onPress={() => attempt(() => removeVersion(version))}
                  />
                </>
              }
            />
          ))}
        </>
      )}
    </Sheet>
  );
}
