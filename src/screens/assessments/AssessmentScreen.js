import { useTranslation } from 'react-i18next';
import Busy from '../../components/Busy';
import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import Page from '../../components/Page';
import QueryState from '../../components/QueryState';
import Wizard from '../../forms/assessments/Wizard';
import { useDiscardAssessment, useNoteItems, useTemplateOf } from '../../hooks/assessments';
import { useDraft, useDraftActions, useDraftLookup } from '../../hooks/outbox';
import useFormat from '../../hooks/useFormat';
import DraftNotice from '../outbox/DraftNotice';
import SaveStatus from '../outbox/SaveStatus';

// Not the answers: giving one must not redraw the whole screen.
const outline = (entry) => ({
  state: entry?.state,
  type: entry?.content.type,
  premisesName: entry?.content.premisesName,
  templateVersion: entry?.content.templateVersion,
  templateId: entry?.content.templateId,
});

function NoDraft({ lookup, navigation }) {
  const { t } = useTranslation('assessments');
  const { sendNow } = useDraftActions();
  if (lookup === 'loading') return <Busy />;
  return lookup === 'unreachable' ? (
    <EmptyState
      icon="wifi-off"
      title={t('absent.offlineTitle')}
      message={t('absent.offlineMessage')}
      action={<Button label={t('common:actions.retry')} onPress={() => sendNow()} />}
    />
  ) : (
    <EmptyState
      icon="file"
      title={t('absent.title')}
      message={t('absent.message')}
      action={<Button label={t('absent.reports')} onPress={() => navigation.replace('Reports')} />}
    />
  );
}

export default function AssessmentScreen({ navigation, route }) {
  const { id, step } = route.params;
  const { t, i18n } = useTranslation('assessments');
  const today = useFormat().today();
  const lookup = useDraftLookup(id);
  const draft = useDraft(id, outline);
  const template = useTemplateOf(draft);
  useNoteItems(id, template.data);
  const discard = useDiscardAssessment();

  const showReport = () => navigation.replace('Report', { id });
  const showPageInUrl = (key) => navigation.setParams({ step: key });

  async function discardAndLeave() {
    if (!(await discard(id))) return;
    if (navigation.canGoBack()) navigation.goBack();
    else navigation.replace(draft.type === 'self' ? 'OperatorHome' : 'OfficerDashboard');
  }

  const kind = t(draft.type ? `common:assessmentType.${draft.type}` : 'common:routes.Assessment');
  const byOfficer = draft.type && draft.type !== 'self';
  const title = byOfficer ? `${draft.premisesName} · ${kind}` : kind;

  if (draft.state === 'draft' && template.data) {
    return (
      <Wizard
        key={`${id} ${i18n.language} ${today}`}
        id={id}
        template={template.data}
        title={title}
        pageKey={step}
        onPageChange={showPageInUrl}
        onSubmitted={showReport}
        onDiscard={discardAndLeave}
        notice={<DraftNotice id={id} />}
        saveStatus={<SaveStatus id={id} />}
      />
    );
  }

  return (
    <Page title={title} narrow>
      <DraftNotice id={id} />
      {draft.state === 'draft' && !template.isLost && (
        <QueryState query={template}>{() => null}</QueryState>
      )}
      {!draft.state && <NoDraft lookup={lookup} navigation={navigation} />}
    </Page>
  );
}
