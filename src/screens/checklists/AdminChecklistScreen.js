import { useTranslation } from 'react-i18next';
import ChecklistEditor from '../../forms/checklists/ChecklistEditor';
import useChecklistEdits from '../../hooks/checklists/useChecklistEdits';
import useTemplate from '../../hooks/checklists/useTemplate';
import WhenLoaded from '../../forms/WhenLoaded';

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
