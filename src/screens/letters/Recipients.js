import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import Column from '../../components/Column';
import EmptyState from '../../components/EmptyState';
import { LETTERS_AT_A_TIME } from '../../hooks/letters';

const NAMED = 5;

export default function Recipients({ items, total }) {
  const { t } = useTranslation('letters');
  if (total === 0) return <EmptyState icon="mail" title={t('nobody')} message={t('nobodyHelp')} />;
  return (
    <Card tone="action">
      <Column gap="sm">
        <AppText variant="cardTitle" level={2}>
          {t('recipients', { count: total })}
        </AppText>
        {items.slice(0, NAMED).map(({ id, name, address }) => (
          <View key={id}>
            <AppText>{name}</AppText>
            <AppText variant="secondary">{address || t('noAddress')}</AppText>
          </View>
        ))}
        {total > NAMED && <AppText>{t('andMore', { count: total - NAMED })}</AppText>}
        {total > LETTERS_AT_A_TIME && (
          <AppText variant="secondary">{t('inBatches', { size: LETTERS_AT_A_TIME })}</AppText>
        )}
      </Column>
    </Card>
  );
}
