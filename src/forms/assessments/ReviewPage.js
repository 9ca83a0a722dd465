import { useTranslation } from 'react-i18next';
import { fallsShort, needsAnswer } from '../../../rules/assessments/answers.js';
import { NOTE_LIMIT } from '../../../rules/limits.js';
import { attendeesFormSchema, takesDate } from '../../../rules/assessments/answerForm.js';
import Button from '../../components/Button';
import Card from '../../components/Card';
import Column from '../../components/Column';
import FormField from '../../components/FormField';
import Notice from '../../components/Notice';
import { useDraft, useDraftActions } from '../../hooks/outbox';
import useFormat from '../../hooks/useFormat';
import { describeAnswer } from '../../utils/i18n/reports/items';
import { problemText } from '../../utils/i18n/problems';
import { REVIEW } from './pages';
import ResultPreview from './ResultPreview';
import ReviewList from './ReviewList';
import FocusTarget from './FocusTarget';
import useDraftForm from './useDraftForm';
import useSubmit from './useSubmit';
import { useProgress, useWizard } from './WizardContext';

function Attendees() {
  const { t } = useTranslation('assessments');
  const { id } = useWizard();
  const drafts = useDraftActions();
  const values = { attendees: useDraft(id, (draft) => draft?.content.attendees ?? '') };
  const wrong = !attendeesFormSchema.safeParse(values).success;
  const { control } = useDraftForm(attendeesFormSchema, values, wrong);
  return (
    <Card>
      <FormField
        control={control}
        name="attendees"
        label={t('review.attendees')}
        limit={NOTE_LIMIT}
        onChange={(attendees) => drafts.edit(id, { attendees })}
      />
    </Card>
  );
}

export default function ReviewPage({ onDiscard }) {
  const { t } = useTranslation('assessments');
  const { t: reportText } = useTranslation('reports');
  const { items, byOfficer, moves } = useWizard();
  const format = useFormat();
  const progress = useProgress((all) => all);
  const { ready, submit } = useSubmit();
  const { byCode, problems, open } = progress;

  const wrong = items.filter(({ code }) => problems.has(code));
  const rest = items.filter(({ code }) => !problems.has(code));
  const blocking = [...wrong, ...rest.filter((item) => needsAnswer(item, byCode.get(item.code)))];

  const describeBlocking = ({ code, maxScore }) => {
    if (!problems.has(code)) return { label: t('review.unanswered'), tone: 'attention' };
    const values = { ns: 'assessments', max: maxScore };
    return {
      label: t('review.wrong'),
      tone: 'fail',
      detail: problemText(problems.get(code), values),
    };
  };
  function dueText(item, answer) {
    if (!takesDate(item, answer)) return t('finding.onSite');
    const { correctBy } = answer;
    return correctBy ? t('review.correctBy', { day: format.day(correctBy) }) : t('review.noDate');
  }
  const describeFinding = (item) => {
    const answer = byCode.get(item.code);
    const detail = [byOfficer && dueText(item, answer), answer.note].filter(Boolean).join(' · ');
    return { ...describeAnswer({ ...item, answer }, reportText), detail };
  };
  const commands = {
    enter: ready ? submit : () => moves.toNextOpen(),
    previous: () => moves.step(REVIEW.key, -1),
    unanswered: () => moves.toNextOpen(),
  };

  return (
    <Column gap="lg">
      <FocusTarget name={REVIEW.key} label={t('steps.review')} commands={commands}>
        <ResultPreview progress={progress} blocking={blocking.length} />
      </FocusTarget>
      <ReviewList
        title={t('review.blocking')}
        items={blocking}
        describe={describeBlocking}
        highlighted
      />
      {byOfficer && <Attendees />}
      {ready && (
        <Notice icon="lock">{t(byOfficer ? 'submit.finalForOfficer' : 'submit.final')}</Notice>
      )}
      <ReviewList
        title={t('review.findings')}
        items={rest.filter((item) => fallsShort(item, byCode.get(item.code)))}
        describe={describeFinding}
      />
      <ReviewList
        title={t('review.skippedBonuses')}
        items={rest.filter(({ area, code }) => area === 'common' && open.has(code))}
        describe={() => ({ label: t('review.countsAsNotApplied'), tone: 'neutral' })}
      />
      <Button label={t('discard.action')} icon="trash-2" variant="quiet" onPress={onDiscard} />
    </Column>
  );
}
