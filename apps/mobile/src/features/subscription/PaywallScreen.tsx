import Printer from 'lucide-react-native/icons/printer';
import { useEffect, useState } from 'react';
import type { ScreenProps } from '../../app/navigation';
import { useAction } from '../../app/prompts';
import { entitlements, entitlementService } from '../../app/services';
import { sentenceOf, t } from '../../app/strings';
import { useLoaded } from '../../app/use-loaded';
import { Button } from '../../ui/Button';
import { Card, Row } from '../../ui/Card';
import { EmptyState, Notice } from '../../ui/Notice';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { paywallClosed } from './gate';

export function PaywallScreen({ navigation }: ScreenProps<'Paywall'>) {
  const { value: plans = [], failure } = useLoaded(entitlementService.getPlans);
  const [picked, pick] = useState<string>();
  const [message, setMessage] = useState<string>();
  const [busy, start] = useAction();
  const chosen = picked ?? plans[0]?.productId;
  useEffect(() => () => paywallClosed.emit(), []);

  async function finish(outcome: Awaited<ReturnType<typeof entitlementService.purchase>> | 'nothing') {
    if (await entitlements.refresh()) navigation.goBack();
    else setMessage(t(`subscription.outcomes.${outcome}`));
  }
  const footer = (
    <>
      <Button
        label={t('subscription.subscribe')}
        busy={busy}
        disabled={!chosen}
        onPress={() => start(async () => finish(await entitlementService.purchase(chosen!)))}
      />
      <Button
        look="quiet"
        label={t('subscription.restore')}
        onPress={() => start(() => entitlementService.restore().then(() => finish('nothing')))}
      />
    </>
  );

  return (
    <Screen title={t('subscription.title')} onBack={navigation.goBack} footer={footer}>
      <EmptyState icon={Printer} text={t('subscription.pitch')} />
      <Card>
        {plans.map(({ productId, title, price, period }) => (
          <Row
            key={productId}
            title={t(period === 'P1Y' ? 'subscription.yearly' : 'subscription.monthly', { price })}
            detail={title}
            checked={productId === chosen}
            onPress={() => pick(productId)}
          />
        ))}
      </Card>
      <Text kind="caption" centred>
        {t('subscription.testStore')}
      </Text>
      {failure && <Notice text={sentenceOf(failure)} />}
      {message ? <Notice text={message} /> : null}
    </Screen>
  );
}
