import { useTranslation } from 'react-i18next';
import PillTabs from '../../components/PillTabs';
import { useProgress, useWizard } from './WizardContext';

export default function StepTabs({ page }) {
  const { t } = useTranslation('wizard');
  const { items, pages, moves } = useWizard();
  const firstPages = pages.filter(({ key, step }) => key === step);
  const details = useProgress(({ doneOf }) =>
    firstPages.map(({ step }) => {
      const ofStep = items.filter(({ area }) => area === step);
      return ofStep.length > 0 ? `${doneOf(ofStep)}/${ofStep.length}` : undefined;
    }),
  );
  return (
    <PillTabs
      label={t('steps.label')}
      tabs={firstPages.map(({ step }, index) => ({
        value: step,
        label: t(`steps.${step}`),
        detail: details[index],
      }))}
      value={page.step}
      onChange={(step) => moves.toPage(firstPages.find(({ key }) => key === step))}
    />
  );
}
