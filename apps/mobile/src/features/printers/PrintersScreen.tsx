import { toFailure } from '@wireless-printing/core/errors';
import Printer from 'lucide-react-native/icons/printer';
import Smartphone from 'lucide-react-native/icons/smartphone';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import type { ScreenProps } from '../../app/navigation';
import { attempt, useAction } from '../../app/prompts';
import { useAppState } from '../../app/store';
import { sentenceOf, t } from '../../app/strings';
import { Button, IconButton } from '../../ui/Button';
import { Badge, Card, Row } from '../../ui/Card';
import { Field } from '../../ui/Field';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { addPrinter, choosePrinter, forgetPrinter } from './actions';
import { printersSlice } from './slice';

export function PrintersScreen({ navigation }: ScreenProps<'Printers'>) {
  const known = useAppState((state) => state.printers.known);
  const chosen = useAppState(printersSlice.selectors.chosen);
  const [address, setAddress] = useState('');
  const [error, setError] = useState<string>();
  const [busy, start] = useAction();
  const leave = () => navigation.isFocused() && navigation.goBack();
  const choose = (id: string | null) => attempt(() => choosePrinter(id).then(leave));
  const add = () =>
    start(() => addPrinter(address).then(leave, (cause: unknown) => setError(sentenceOf(toFailure(cause)))));

  return (
    <Screen
      title={t('printers.title')}
      onBack={navigation.goBack}
      footer={<Button label={t('printers.add')} busy={busy} disabled={!address.trim()} onPress={add} />}
    >
      <Card>
        <Row
          leading={<Badge icon={Smartphone} />}
          title={t('printers.systemDialog')}
          detail={t('printers.systemDialogHint')}
          checked={!chosen}
          onPress={() => choose(null)}
        />
        {known.map(({ id, name, uri }) => (
          <Row
            key={id}
            leading={<Badge icon={Printer} />}
            title={name}
            detail={uri}
            checked={id === chosen?.id}
            onPress={() => choose(id)}
            trailing={
              <IconButton
                icon={X}
                label={t('printers.forget', { name })}
                onPress={() => attempt(() => forgetPrinter(id))}
              />
            }
          />
        ))}
      </Card>
      <Text kind="heading">{t('printers.addHeading')}</Text>
      <Field
        label={t('printers.address')}
        error={error}
        value={address}
        onChangeText={setAddress}
        onSubmitEditing={add}
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
      />
      <Text kind="caption">{t('printers.addressHint')}</Text>
    </Screen>
  );
}
