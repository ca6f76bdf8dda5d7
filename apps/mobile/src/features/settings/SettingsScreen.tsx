import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Printer from 'lucide-react-native/icons/printer';
import Signature from 'lucide-react-native/icons/signature';
import Sliders from 'lucide-react-native/icons/sliders-horizontal';
import { navigator } from '../../app/navigation';
import { ask, attempt } from '../../app/prompts';
import { entitlements } from '../../app/services';
import { useAppState } from '../../app/store';
import { t } from '../../app/strings';
import { useLoaded } from '../../app/use-loaded';
import { Badge, Card, Row } from '../../ui/Card';
import { Screen } from '../../ui/Screen';
import { clearSignatures } from '../editor/actions';
import { OptionsSheet } from '../preview/OptionsSheet';
import { paywallClosed, requireSubscription } from '../subscription/gate';
import { saveDefaults } from './actions';

function DefaultsSheet({ onClose }: { onClose(): void }) {
  const defaults = useAppState((state) => state.defaults);
  return (
    <OptionsSheet
      settings={defaults}
      onChange={(next) => attempt(() => saveDefaults(next))}
      onClose={onClose}
    />
  );
}

const editDefaults = () => ask<void>((close) => <DefaultsSheet onClose={close} />);

export function SettingsScreen() {
  const { paperSize } = useAppState((state) => state.defaults);
  const { value: active } = useLoaded(entitlements.isActive, paywallClosed.subscribe);
  return (
    <Screen title={t('settings.title')}>
      <Card>
        <Row
          leading={<Badge icon={Sliders} />}
          title={t('settings.defaults')}
          detail={t(`preview.papers.${paperSize}`)}
          onPress={() => attempt(editDefaults)}
        />
        <Row
          leading={<Badge icon={Printer} />}
          title={t('printers.title')}
          onPress={() => navigator.navigate('Printers')}
        />
        <Row
          leading={<Badge icon={BadgeCheck} />}
          title={t('settings.subscription')}
          detail={t(active ? 'subscription.active' : 'subscription.inactive')}
          onPress={active ? undefined : () => attempt(requireSubscription)}
        />
        <Row
          leading={<Badge icon={Signature} />}
          title={t('editor.clear.title')}
          onPress={() => attempt(clearSignatures)}
        />
      </Card>
    </Screen>
  );
}
