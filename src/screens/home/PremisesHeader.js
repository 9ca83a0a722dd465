import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import AppText from '../../components/AppText';
import Column from '../../components/Column';
import Icon from '../../components/Icon';
import IdentityHeader from '../../components/IdentityHeader';
import Row from '../../components/Row';
import Touchable from '../../components/Touchable';
import VerdictChip from '../../forms/components/reports/VerdictChip';
import wholeDates from '../../components/wholeDates';
import DesignationChip from '../../forms/components/designation/DesignationChip';
import useFormat from '../../hooks/useFormat';
import { colors, layout, spacing } from '../../theme';
import { latestResults } from '../premises/results';

function Result({ label, id, total, verdict, type, submittedAt, large }) {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  return (
    <Touchable onPress={() => navigation.navigate('Report', { id })} style={styles.result}>
      <Row gap="md" style={styles.words}>
        <AppText variant={large ? 'figure' : 'title'} align="center" style={styles.total}>
          {total}
        </AppText>
        <Column gap="xs" style={styles.about}>
          <Row>
            <AppText variant="label">{label}</AppText>
            <VerdictChip verdict={verdict} />
          </Row>
          <AppText variant="secondary">
            {wholeDates(`${t(`assessmentType.${type}`)} · ${format.date(submittedAt)}`)}
          </AppText>
        </Column>
      </Row>
      <Icon name="chevron-right" tone="neutral" />
    </Touchable>
  );
}

/** Who this is and how they stand. A later self-assessment never hides the officer's result. */
export default function PremisesHeader({ name, government, premises }) {
  const { t } = useTranslation('home');
  const [latest, officerResult] = premises ? latestResults(premises) : [];
  return (
    <IdentityHeader
      title={name}
      subtitle={government}
      aside={premises && <DesignationChip premises={premises} />}
    >
      {latest && <Result label={t('latest')} {...latest} large />}
      {officerResult && <Result label={t('officerResult')} {...officerResult} />}
    </IdentityHeader>
  );
}

const styles = StyleSheet.create({
  result: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: layout.target,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  words: { flex: 1 },
  total: { minWidth: 56 },
  about: { flexGrow: 1, flexShrink: 1, flexBasis: 140 },
});
