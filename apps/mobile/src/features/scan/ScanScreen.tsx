import ScanLine from 'lucide-react-native/icons/scan-line';
import { attempt } from '../../app/prompts';
import { t } from '../../app/strings';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/Notice';
import { Screen } from '../../ui/Screen';
import { openSource } from '../sources/open-source';

export function ScanScreen() {
  return (
    <Screen
      title={t('scan.title')}
      footer={<Button label={t('scan.start')} onPress={() => attempt(openSource.scan)} />}
    >
      <EmptyState icon={ScanLine} text={t('scan.hint')} />
    </Screen>
  );
}
