import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { photoIdsOf } from '../../../rules/assessments/answers.js';
import { findingsOf } from '../../../rules/reports/findings.js';
import { itemInLanguage } from '../../../rules/checklists/itemTexts.js';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import Card from '../../components/Card';
import Chip from '../../components/Chip';
import Column from '../../components/Column';
import Row from '../../components/Row';
import Section from '../../components/Section';
import wholeDates from '../../components/wholeDates';
import useFormat from '../../hooks/useFormat';
import { useLastFindings } from '../../hooks/premises';
import { cacheThumbnails } from '../../hooks/photos';
import { useTemplate } from '../../hooks/checklists';
import { colors, spacing } from '../../theme';
import { describeAnswer, findingText } from '../../utils/i18n/reports/items';

const SHOWN_AT_FIRST = 4;

function Finding({ item, answer }) {
  const { t, i18n } = useTranslation('reports');
  const worded = itemInLanguage(item, i18n.language);
  return (
    <Column gap="xs" style={styles.finding}>
      <Row justify="space-between">
        <AppText bold>{worded.title}</AppText>
        <Chip {...describeAnswer({ ...item, answer }, t)} />
      </Row>
      <AppText variant="secondary">{findingText(worded, answer, t)}</AppText>
    </Column>
  );
}

/** What fell short at the latest officer evaluation. Showing it also keeps it for offline. */
export default function LastFindings({ premisesId }) {
  const { t } = useTranslation('premises');
  const format = useFormat();
  const [showAll, setShowAll] = useState(false);
  const report = useLastFindings(premisesId).data?.officer;
  const items = useTemplate(report?.templateVersion).data?.items;

  useEffect(() => {
    if (report) cacheThumbnails(photoIdsOf(report.answers));
  }, [report]);

  if (!items) return null;
  const findings = [...findingsOf({ items, answers: report.answers }).values()];
  const shown = showAll ? findings : findings.slice(0, SHOWN_AT_FIRST);
  return (
    <Section title={t('findings.title')}>
      <Card>
        <AppText variant="secondary">
          {wholeDates(
            `${t(`common:assessmentType.${report.type}`)} · ${format.date(report.submittedAt)}`,
          )}
        </AppText>
        {findings.length === 0 && <AppText>{t('findings.none')}</AppText>}
        {shown.map((finding) => (
          <Finding key={finding.item.code} {...finding} />
        ))}
        {shown.length < findings.length && (
          <Button
            compact
            variant="quiet"
            label={t('findings.showAll', { total: findings.length })}
            onPress={() => setShowAll(true)}
          />
        )}
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  finding: { paddingTop: spacing.sm, borderTopWidth: 1, borderColor: colors.border },
});
