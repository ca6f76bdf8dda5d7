import Lightbulb from 'lucide-react-native/icons/lightbulb';
import { navigator, type Routes, type ScreenProps } from '../../app/navigation';
import { t } from '../../app/strings';
import { Badge, Card, Row } from '../../ui/Card';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';

export function TipsScreen() {
  const ids = Object.keys(t('tips.articles', { returnObjects: true })) as Routes['Tip']['id'][];
  return (
    <Screen title={t('tips.title')}>
      <Card>
        {ids.map((id) => (
          <Row
            key={id}
            leading={<Badge icon={Lightbulb} />}
            title={t(`tips.articles.${id}.title`)}
            onPress={() => navigator.navigate('Tip', { id })}
          />
        ))}
      </Card>
    </Screen>
  );
}

export function TipScreen({
  navigation,
  route: {
    params: { id },
  },
}: ScreenProps<'Tip'>) {
  return (
    <Screen title={t('tips.title')} onBack={navigation.goBack}>
      <Text kind="title">{t(`tips.articles.${id}.title`)}</Text>
      <Text>{t(`tips.articles.${id}.body`)}</Text>
    </Screen>
  );
}
