import { useTranslation } from 'react-i18next';
import AppText from '../../components/AppText';

function Labelled({ label, text }) {
  return (
    <AppText variant="secondary">
      <AppText variant="secondary" bold>
        {label}
      </AppText>{' '}
      {text}
    </AppText>
  );
}

export default function ItemQuestion({ item }) {
  const { t } = useTranslation('assessments');
  const worth = item.area !== 'basic' && t(`item.worth.${item.area}`, { count: item.maxScore });
  return (
    <>
      <AppText variant="caption" bold>
        {worth ? `${item.code} · ${worth}` : item.code}
      </AppText>
      <AppText variant="cardTitle" level={3}>
        {item.title}
      </AppText>
      <AppText>{item.criterion}</AppText>
      <Labelled label={t('item.standard')} text={item.standard} />
      {item.area === 'common' && Boolean(item.improvementText) && (
        <Labelled label={t('item.guidance')} text={item.improvementText} />
      )}
    </>
  );
}
