import { useTranslation } from 'react-i18next';
import { fallsShort, needsAnswer } from '../../../rules/assessments/answers.js';
import { NOTE_LIMIT } from '../../../rules/limits.js';
import {
  attendeesFormSchema,
  takesDate,
  withoutStaleMarks,
} from '../../../rules/assessments/answerForm.js';
import { isRepeat } from '../../../rules/corrections/repeats.js';
import Button from '../../components/Button';
import Card from '../../components/Card';
import Column from '../../components/Column';
import FormField from '../../components/FormField';
import Notice from '../../components/Notice';
import { useDraft, useDraftActions } from '../../hooks/outbox';
import { useLastFindings } from '../../hooks/premises';
import useFormat from '../../hooks/useFormat';
import { describeAnswer, findingText, marksOn } from '../../utils/i18n/reports/items';
import { problemText } from '../../utils/i18n/problems';
import { REVIEW } from './pages';
import ResultPreview from './ResultPreview';
import ReviewList from './ReviewList';
import Signatures from './Signatures';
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

/** An officer turns this page to the operator, who reads the result and signs below it. */
export default function ReviewPage({ onDiscard }) {
  const { t } = useTranslation('assessments');
  const { t: reportText } = useTranslation('reports');
  const { items, premisesId, byOfficer, moves } = useWizard();
  const verified = useLastFindings(premisesId).data?.verified;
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
  function describeFinding(item) {
    const answer = byCode.get(item.code);
    const judged = describeAnswer({ ...item, answer }, reportText);
    if (!byOfficer) return { ...judged, detail: answer.note };
    const repeats = isRepeat(verified, item.code) ? [item.code] : [];
    const final = { ...item, answer: withoutStaleMarks(item, answer) };
    const marks = marksOn(final, { repeats }, { t: reportText, format });
    const undated = takesDate(item, answer) && !answer.correctBy;
    return {
      ...judged,
      detail: findingText(item, { note: answer.note }, reportText),
      marks: undated ? [...marks, { label: t('review.noDate'), icon: 'calendar' }] : marks,
    };
  }
  const skippedBonuses = rest.filter(({ area, code }) => area === 'common' && open.has(code));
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
      {ready && !byOfficer && <Notice icon="lock">{t('submit.final')}</Notice>}
      <ReviewList
        title={t('review.findings')}
        items={rest.filter((item) => fallsShort(item, byCode.get(item.code)))}
        describe={describeFinding}
        whole={byOfficer}
      />
      {byOfficer ? (
        <>
          {skippedBonuses.length > 0 && (
            <Button
              compact
              variant="quiet"
              label={t('review.bonusesLeft', { count: skippedBonuses.length })}
              onPress={() => moves.to(skippedBonuses[0].code)}
            />
          )}
          <Attendees />
          {blocking.length === 0 && <Signatures />}
        </>
      ) : (
        <ReviewList
          title={t('review.skippedBonuses')}
          items={skippedBonuses}
          describe={() => ({ label: t('review.countsAsNotApplied'), tone: 'neutral' })}
        />
      )}
      <Button label={t('discard.action')} icon="trash-2" variant="quiet" onPress={onDiscard} />
    </Column>
  );
}
