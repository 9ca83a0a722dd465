import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import AppText from '../../components/AppText';

function ItemQuestion({ item }) {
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
      <AppText variant="secondary">
        <AppText variant="secondary" bold>
          {t('item.standard')}
        </AppText>{' '}
        {item.standard}
      </AppText>
      {item.area === 'common' && Boolean(item.improvementText) && (
        <AppText variant="secondary">
          <AppText variant="secondary" bold>
            {t('item.guidance')}
          </AppText>{' '}
          {item.improvementText}
        </AppText>
      )}
    </>
  );
}

export default memo(ItemQuestion);
