import ChecklistEditor from '../forms/checklist/ChecklistEditor';
import useChecklistEdits from '../hooks/useChecklistEdits';
import useTemplate from '../hooks/useTemplate';
import useTranslation from '../utils/useTranslation';
import WhenLoaded from './sections/WhenLoaded';

export default function AdminChecklistScreen() {
  const { t } = useTranslation();
  const template = useTemplate('current');
  const kept = useChecklistEdits();
  const query = kept.edits === undefined ? { isPending: true } : template;
  return (
    <WhenLoaded title={t('routes.AdminChecklist')} query={query}>
      {(current) => <ChecklistEditor current={current} {...kept} />}
    </WhenLoaded>
  );
}
