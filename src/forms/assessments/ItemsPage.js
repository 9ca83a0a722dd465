import { memo, useDeferredValue } from 'react';
import { useTranslation } from 'react-i18next';
import { BONUS_CAP } from '../../../rules/assessments/scoring.js';
import AppText from '../../components/AppText';
import Column from '../../components/Column';
import { EarlierUnavailable } from './EarlierAnswers';
import ItemCard from './ItemCard';
import { pageTitle } from './pages';
import { useWizard } from './WizardContext';

/** One page of items. Those below the screen are drawn just after it, so turning a page is quick. */
function ItemsPage({ page, target }) {
  const { t } = useTranslation('assessments');
  const whole = useDeferredValue(true, false);
  const upToTarget = Math.max(
    page.items.findIndex(({ code }) => code === target),
    0,
  );
  // The heading and one card fill a phone. Scrolling to a later card needs another below it.
  const following = useWizard().wide || upToTarget > 0 ? 1 : 0;
  const items = whole ? page.items : page.items.slice(0, upToTarget + 1 + following);
  return (
    <>
      <Column gap="xs">
        <AppText variant="title" level={2}>
          {page.section ? pageTitle(page, t) : t(`common:area.${page.step}`)}
        </AppText>
        <AppText variant="secondary">{t(`intro.${page.step}`, { cap: BONUS_CAP })}</AppText>
      </Column>
      {page.key === 'basic' && <EarlierUnavailable />}
      {items.map((item) => (
        <ItemCard key={item.code} item={item} />
      ))}
    </>
  );
}

export default memo(ItemsPage);
