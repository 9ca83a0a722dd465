import PillTabs from '../../components/PillTabs';
import { REVIEW } from './pages';
import { useProgress, useWizard } from './WizardContext';

// On its own, so that an answer redraws one figure and not the tabs.
function StepCount({ items }) {
  return `${useProgress(({ doneOf }) => doneOf(items))}/${items.length}`;
}

export default function StepTabs({ page }) {
  const { t, items, pages, moves } = useWizard();
  const firstPages = pages.filter(({ key, step }) => key === step);
  return (
    <PillTabs
      label={t('steps.label')}
      tabs={firstPages.map(({ step }) => ({
        value: step,
        label: t(`steps.${step}`),
        detail: step !== REVIEW.step && (
          <StepCount items={items.filter(({ area }) => area === step)} />
        ),
      }))}
      value={page.step}
      onChange={(step) => moves.toPage(firstPages.find(({ key }) => key === step))}
    />
  );
}
