import { useTranslation } from 'react-i18next';
import ChecklistEditor from '../../forms/checklists/ChecklistEditor';
import { useChecklistEdits, useTemplate } from '../../hooks/checklists';
import WhenLoaded from '../../forms/WhenLoaded';

export default function AdminChecklistScreen() {
  const { t } = useTranslation();
  const template = useTemplate('current');
  const unpublished = useChecklistEdits();
  const query = unpublished.edits === undefined ? { isPending: true } : template;
  return (
    <WhenLoaded title={t('routes.AdminChecklist')} query={query}>
      {(current) => <ChecklistEditor current={current} {...unpublished} />}
    </WhenLoaded>
  );
}
