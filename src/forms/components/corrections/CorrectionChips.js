import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { isOverdue } from '../../../../rules/corrections/moves.js';
import Chip from '../../../components/Chip';
import Row from '../../../components/Row';
import useFormat from '../../../hooks/useFormat';

const LOOKS = {
  open: { tone: 'attention' },
  fixed: { tone: 'info', icon: 'clock' },
  verified: { tone: 'good' },
  resolved: { tone: 'neutral', icon: 'check' },
};

export const correctionTone = (correction, today) =>
  isOverdue(correction, today) ? 'fail' : LOOKS[correction.status].tone;

export default function CorrectionChips({ correction }) {
  const { t } = useTranslation('corrections');
  const format = useFormat();
  const { status, correctBy, foundCount } = correction;
  const day = correctBy && status === 'open' && format.day(correctBy);
  return (
    <Row style={styles.chips}>
      {isOverdue(correction, format.today()) ? (
        <Chip label={t('overdue', { day })} tone="fail" icon="alert-circle" />
      ) : (
        <>
          <Chip label={t(`status.${status}`)} {...LOOKS[status]} />
          {Boolean(day) && <Chip label={t('correctBy', { day })} icon="calendar" outlined />}
        </>
      )}
      {correction.isRepeat && (
        <Chip label={t('reports:items.repeat')} tone="fail" icon="repeat" outlined />
      )}
      {foundCount > 1 && (
        <Chip label={t('foundTimes', { times: foundCount })} icon="clock" outlined />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  // Inside another row, they would otherwise run past its edge and not wrap.
  chips: { maxWidth: '100%' },
});
