import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { CONSULTING_STATUSES } from '../../../rules/vocabulary.js';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import FigureTile from '../../components/FigureTile';
import Icon from '../../components/Icon';
import ProgressBar from '../../components/ProgressBar';
import Row from '../../components/Row';
import Section from '../../components/Section';
import Touchable from '../../components/Touchable';
import { layout, spacing } from '../../theme';
import { averageText } from '../../utils/i18n/summary/words';

const VIEW_TONES = { due: 'attention', ineligible: 'fail', toVerify: 'info' };
const STATUS_TONES = { notStarted: 'action', inProgress: 'info', completed: 'good' };

export function KeyFigures({ figures }) {
  const { t } = useTranslation('dashboard');
  const navigation = useNavigation();
  const { averageTotal, averageDays, averageFrom, reportCount } = figures;
  return (
    <Row gap="md" align="stretch">
      {Object.entries(VIEW_TONES).map(([view, tone]) => (
        <FigureTile
          key={view}
          figure={figures[`${view}Count`]}
          label={t(view)}
          tone={tone}
          onPress={() => navigation.navigate('PremisesList', { view })}
        />
      ))}
      <FigureTile
        figure={averageText(averageTotal)}
        label={t('average.title', { days: averageDays })}
        detail={reportCount ? t('average.reports', { count: reportCount }) : t('average.none')}
        tone="action"
        onPress={() => navigation.navigate('Reports', { from: averageFrom, openOnly: 'true' })}
      />
    </Row>
  );
}

export function ConsultingFigures({ figures }) {
  const { t } = useTranslation('dashboard');
  const navigation = useNavigation();
  return (
    <Section title={t('consulting')}>
      <Card>
        {CONSULTING_STATUSES.map((consultingStatus) => {
          const label = t(`common:consultingStatus.${consultingStatus}`);
          const count = figures.consultingStatus[consultingStatus];
          return (
            <Touchable
              key={consultingStatus}
              role="link"
              aria-label={`${label}: ${count}`}
              onPress={() => navigation.navigate('PremisesList', { consultingStatus })}
              style={styles.status}
            >
              <Row wrap={false}>
                <AppText style={styles.name}>{label}</AppText>
                <AppText variant="cardTitle">{count}</AppText>
                <Icon name="chevron-right" tone="action" />
              </Row>
              <ProgressBar
                value={count}
                max={figures.premisesCount}
                tone={STATUS_TONES[consultingStatus]}
                label={label}
              />
            </Touchable>
          );
        })}
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  status: { gap: spacing.xs, minHeight: layout.target, paddingBottom: spacing.xs },
  name: { flex: 1 },
});
