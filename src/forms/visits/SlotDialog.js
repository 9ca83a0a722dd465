import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { addDays } from '../../../rules/calendar.js';
import { visitDayProblem } from '../../../rules/visits/schemas.js';
import Button from '../../components/Button';
import ChoiceGroup from '../../components/ChoiceGroup';
import DateField from '../../components/DateField';
import Dialog from '../../components/Dialog';
import Notice from '../../components/Notice';
import useFormat from '../../hooks/useFormat';
import { errorText } from '../../utils/i18n/errorText';
import { problemText } from '../../utils/i18n/problems';
import OfficerField from '../premises/OfficerField';

/** Asks for a visit's day and officer, starting from `slot`. `children` come above the fields. */
export default function SlotDialog({
  slot,
  saveLabel,
  onSave,
  busy,
  held,
  error,
  otherAction,
  children,
  ...dialog
}) {
  const { t } = useTranslation('visits');
  const today = useFormat().today();
  const [date, setDate] = useState(slot.date);
  const [officerId, setOfficerId] = useState(slot.officerId);
  const problem = visitDayProblem(date, today);
  const nearDays = [
    { value: today, label: t('today') },
    { value: addDays(today, 1), label: t('tomorrow') },
  ];
  const actions = (
    <>
      {otherAction}
      <Button
        label={saveLabel}
        busy={busy}
        disabled={Boolean(problem || held)}
        onPress={() => onSave({ date, officerId })}
      />
    </>
  );

  return (
    <Dialog visible actions={actions} {...dialog}>
      {children}
      <DateField
        label={t('day')}
        value={date}
        min={today}
        error={problem ? problemText(problem, { ns: 'visits' }) : undefined}
        onChange={setDate}
      />
      <ChoiceGroup
        hideLabel
        label={t('nearDays')}
        options={nearDays}
        value={date}
        onChange={setDate}
      />
      <OfficerField required label={t('officer')} value={officerId} onChange={setOfficerId} />
      {error && <Notice tone="fail">{errorText(error, 'visits')}</Notice>}
    </Dialog>
  );
}
