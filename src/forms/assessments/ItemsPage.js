import { useTranslation } from 'react-i18next';
import { BONUS_CAP } from '../../../rules/assessments/scoring.js';
import AppText from '../../components/AppText';
import Column from '../../components/Column';
import { EarlierUnavailable } from './EarlierAnswers';
import ItemCard from './ItemCard';
import { pageTitle } from './pages';

export default function ItemsPage({ page }) {
  const { t } = useTranslation('assessments');
  return (
    <>
      <Column gap="xs">
        <AppText variant="title" level={2}>
          {page.section ? pageTitle(page, t) : t(`common:area.${page.step}`)}
        </AppText>
        <AppText variant="secondary">{t(`intro.${page.step}`, { cap: BONUS_CAP })}</AppText>
      </Column>
      {page.key === 'basic' && <EarlierUnavailable />}
      {page.items.map((item) => (
        <ItemCard key={item.code} item={item} />
      ))}
    </>
  );
}
