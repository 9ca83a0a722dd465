import { useTranslation } from 'react-i18next';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import Notice from '../../components/Notice';
import { useCarryToNewChecklist } from '../../hooks/assessments';
import { useDraftActions } from '../../hooks/outbox';
import { errorText } from '../../utils/i18n/errorText';
import { problemText } from '../../utils/i18n/problems';
import DiscardButton from './DiscardButton';

const NAMESPACES = { assessment: 'outbox', consulting: 'consulting', photo: 'photos' };
const SHOWN_PROBLEMS = 5;

function reasonsIn({ error, status, fields }, { kind, t }) {
  const ns = NAMESPACES[kind];
  if (!fields) {
    const defaultValue = errorText({ kind: 'refused', code: error, status }, ns);
    return [t(`errors.${error}`, { defaultValue })];
  }
  const problems = Object.entries(fields).map(([path, code]) => {
    const itemCode = /^answers\.([A-Za-z][\w-]*)/.exec(path)?.[1];
    return [itemCode, problemText(code, { ns })].filter(Boolean).join(': ');
  });
  return [...new Set(problems)].slice(0, SHOWN_PROBLEMS);
}

/** The ways forward, by the name of each one's label, best first. */
function remedies({ id, state, refusal }, { drafts, carryOver, openForm }) {
  const sendAgain = () => drafts.sendAgain(id);
  function mend() {
    drafts.reopen(id);
    openForm(id);
  }
  const asConsulting = () => openForm(drafts.carryOn(id, { type: 'consulting' }));

  if (refusal.error === 'otherChecklist' || refusal.fields?.templateVersion) {
    return { toNewChecklist: () => carryOver(id, openForm) };
  }
  if (refusal.error === 'notDesignated') {
    return state === 'draft' ? { asConsulting } : { asConsulting, sendAgain };
  }
  if (state === 'draft') return {};
  if (refusal.error === 'staleDraft') return { review: mend, sendMine: sendAgain };
  return openForm ? { mend, sendAgain } : { sendAgain };
}

export default function RefusalNotice({ entry, routes }) {
  const { t } = useTranslation('outbox');
  const drafts = useDraftActions();
  const carryOver = useCarryToNewChecklist();
  const buttons = Object.entries(remedies(entry, { drafts, carryOver, ...routes })).map(
    ([name, onPress]) => (
      <Button
        key={name}
        compact
        variant="secondary"
        label={t(`refused.${name}`)}
        onPress={onPress}
      />
    ),
  );
  // Discarding would take the other device's edits with it.
  const canDiscard = routes.isOutbox && entry.refusal.error !== 'staleDraft';
  const actions = buttons.length > 0 && (
    <>
      {buttons}
      {canDiscard && <DiscardButton onDiscard={() => drafts.discard(entry.id)} />}
    </>
  );
  return (
    <Notice tone="fail" title={t('refused.title')} actions={actions}>
      {reasonsIn(entry.refusal, { kind: entry.kind, t }).map((reason) => (
        <AppText key={reason}>{reason}</AppText>
      ))}
    </Notice>
  );
}
