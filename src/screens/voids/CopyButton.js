import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { allowsFollowUp } from '../../../rules/designation/decisions.js';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import Notice from '../../components/Notice';
import wholeDates from '../../components/wholeDates';
import PremisesPicker from '../../forms/premises/PremisesPicker';
import ChangeDialog from '../../forms/ChangeDialog';
import useFormat from '../../hooks/useFormat';
import { useCopyReport } from '../../hooks/voids';

function problemWith(premises, report) {
  if (!premises) return 'common:problems.required';
  return premises.id === report.premisesId ? 'problems.samePremises' : null;
}

/** Opens a voided report's answers as a draft at the premises that they really describe. */
export default function CopyButton({ report }) {
  const { t } = useTranslation('voids');
  const format = useFormat();
  const navigation = useNavigation();
  const [visible, setVisible] = useState(false);
  const [premises, setPremises] = useState(null);
  const [tried, setTried] = useState(false);
  const change = useCopyReport(report.id);
  const problem = problemWith(premises, report);
  const changesType =
    !problem && report.type === 'followUp' && !allowsFollowUp(premises, report.startedAt);

  function open(id) {
    setVisible(false);
    navigation.navigate('Assessment', { id });
  }

  function copy() {
    setTried(true);
    if (!problem) change.mutate(premises.id, { onSuccess: open });
  }

  return (
    <>
      <Button compact icon="copy" label={t('copy.action')} onPress={() => setVisible(true)} />
      <ChangeDialog
        ns="voids"
        {...{ visible, change }}
        title={t('copy.action')}
        button={{ label: t('copy.open'), onPress: copy }}
        onClose={() => setVisible(false)}
      >
        <AppText>
          {wholeDates(t('copy.explain', { time: format.dateTime(report.submittedAt) }))}
        </AppText>
        <PremisesPicker
          label={t('copy.premises')}
          value={premises}
          onChange={setPremises}
          error={problem && (tried || premises) ? t(problem) : undefined}
        />
        {changesType && <Notice>{t('copy.asConsulting')}</Notice>}
      </ChangeDialog>
    </>
  );
}
