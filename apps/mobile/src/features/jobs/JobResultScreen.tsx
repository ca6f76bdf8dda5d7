import Ban from 'lucide-react-native/icons/ban';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Printer from 'lucide-react-native/icons/printer';
import Send from 'lucide-react-native/icons/send';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { Linking } from 'react-native';
import type { ScreenProps } from '../../app/navigation';
import { attempt, useAction } from '../../app/prompts';
import { jobQueue } from '../../app/services';
import { useAppState } from '../../app/store';
import { sentenceOf, t } from '../../app/strings';
import { useLoaded } from '../../app/use-loaded';
import { findVirtualPrinter } from '../../platform/virtual-printer';
import { Button } from '../../ui/Button';
import { EmptyState, Notice, ProgressBar } from '../../ui/Notice';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { repeatJob } from './actions';

const ICONS = { queued: Printer, sent: Send, completed: CircleCheck, cancelled: Ban, failed: TriangleAlert };

export function JobResultScreen({ navigation, route }: ScreenProps<'JobResult'>) {
  const job = useAppState((state) => state.jobs.entities[route.params.jobId]);
  const printer = useAppState((state) => state.printers.known.find(({ id }) => id === job?.printerId));
  const { value: virtual } = useLoaded(findVirtualPrinter);
  const [busy, start] = useAction();
  if (!job) return null;
  const { state, progress, error } = job;
  const again = () => start(() => repeatJob(job));
  const failed = state === 'failed';
  const sending =
    progress &&
    state === 'queued' &&
    t('jobs.sending', { ...progress, done: Math.min(progress.done + 1, progress.total) });

  const footer = (
    <>
      {failed && <Button label={t('common.retry')} busy={busy} onPress={again} />}
      <Button
        look={failed ? 'quiet' : 'main'}
        label={t('common.done')}
        onPress={() => navigation.popToTop()}
      />
      {progress && printer && (
        <Button look="danger" label={t('jobs.cancel')} onPress={() => jobQueue.cancel(job.id)} />
      )}
      {!progress && !failed && (
        <Button look="quiet" label={t('jobs.printAgain')} busy={busy} onPress={again} />
      )}
    </>
  );
  return (
    <Screen title={t('jobs.title')} onBack={navigation.goBack} footer={footer}>
      <EmptyState icon={ICONS[state]} text={[job.title, job.printerName].filter(Boolean).join(' · ')}>
        <Text kind="title" centred aria-live="polite">
          {t(`jobs.states.${state}`)}
        </Text>
      </EmptyState>
      {sending ? (
        <>
          <ProgressBar label={sending} {...progress} />
          <Text kind="caption" centred>
            {sending}
          </Text>
        </>
      ) : null}
      {error && <Notice text={sentenceOf(error)} />}
      {virtual && printer?.uri === virtual.uri && (
        <Button
          look="quiet"
          label={t('printers.openTray')}
          onPress={() => attempt(() => Linking.openURL(virtual.trayUrl))}
        />
      )}
    </Screen>
  );
}
