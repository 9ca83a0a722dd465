import { createContext, useContext } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { answersByCode, fallsShort, isAnswered } from '../../../rules/assessments/answers.js';
import AppText from '../../components/AppText';
import Chip from '../../components/Chip';
import Notice from '../../components/Notice';
import Row from '../../components/Row';
import useFormat from '../../hooks/useFormat';
import { useLastFindings } from '../../hooks/premises';
import { useTemplate } from '../../hooks/checklists';
import { colors, radius, spacing } from '../../theme';
import { describeAnswer } from '../../utils/i18n/reports/items';
import PhotoStrip from '../components/photos/PhotoStrip';

const EarlierContext = createContext({});

// An earlier answer is read against its own version, whose maximum may differ from today's.
function useAnswersOf(report) {
  const items = useTemplate(report?.templateVersion).data?.items;
  if (!items) return null;
  const answers = answersByCode(report.answers);
  return new Map(
    items
      .map((item) => ({ item, answer: answers.get(item.code), submittedAt: report.submittedAt }))
      .filter(({ item, answer }) => isAnswered(item, answer))
      .map((earlier) => [earlier.item.code, earlier]),
  );
}

/** Fetches once, for every item below it, the last answers of an officer and of the operator. */
export function WithEarlierAnswers({ premisesId, children }) {
  const { data, isError } = useLastFindings(premisesId);
  const officer = useAnswersOf(data?.officer);
  const self = useAnswersOf(data?.self);
  const unavailable = isError && !data;
  const earlier = { officer, self, unavailable };
  return <EarlierContext value={earlier}>{children}</EarlierContext>;
}

/** Without this, findings that could not be fetched would look like a clean record. */
export function EarlierUnavailable() {
  const { t } = useTranslation('assessments');
  if (!useContext(EarlierContext).unavailable) return null;
  return <Notice icon="cloud-off">{t('earlier.unavailable')}</Notice>;
}

function EarlierAnswer({ source, earlier: { item, answer, submittedAt } }) {
  const { t } = useTranslation('assessments');
  const { t: reportText } = useTranslation('reports');
  const format = useFormat();
  const heading = t(`earlier.${source}`, { date: format.date(submittedAt) });
  return (
    <View style={styles.answer}>
      <Row justify="space-between">
        <AppText variant="secondary" style={styles.heading}>
          {heading}
        </AppText>
        <Chip {...describeAnswer({ ...item, answer }, reportText)} outlined />
      </Row>
      {Boolean(answer.note) && <AppText>{answer.note}</AppText>}
      {answer.photoIds?.length > 0 && <PhotoStrip photoIds={answer.photoIds} label={heading} />}
    </View>
  );
}

/** What the last officer and the operator said of this item. It is shown, and never filled in. */
export default function EarlierAnswers({ item, answer }) {
  const { t } = useTranslation('assessments');
  const earlier = useContext(EarlierContext);
  const officer = earlier.officer?.get(item.code);
  const self = earlier.self?.get(item.code);
  if (!officer && !self) return null;
  const repeat = officer && fallsShort(officer.item, officer.answer) && fallsShort(item, answer);
  return (
    <View style={styles.panel}>
      {officer && <EarlierAnswer source="officer" earlier={officer} />}
      {self && <EarlierAnswer source="self" earlier={self} />}
      {repeat && <Chip label={t('earlier.repeat')} tone="fail" icon="repeat" />}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radius.chip,
    backgroundColor: colors.desk,
  },
  answer: { gap: spacing.xs },
  // The heading wraps before the chip moves down, so the chips stay in one column.
  heading: { flexGrow: 1, flexBasis: '40%' },
});
