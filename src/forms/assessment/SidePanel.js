import { useTranslation } from 'react-i18next';
import { Platform, ScrollView, StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import Row from '../../components/Row';
import { colors, radius, spacing } from '../../theme';
import PageLink from './PageLink';
import { REVIEW } from './pages';
import RunningScore from './RunningScore';
import { useWizard } from './WizardContext';

const WIDTH = 264;
const KEYS = {
  answer: ['1', '2', '3'],
  answerWithNote: ['Shift', '1–3'],
  move: ['↑', '↓'],
  note: ['N'],
  score: ['S'],
  unanswered: ['U'],
  leaveField: ['Esc'],
  submit: ['Enter'],
};

function KeyGuide() {
  const { t } = useTranslation('wizard');
  return (
    <Card>
      <AppText bold level={2}>
        {t('keys.title')}
      </AppText>
      {Object.entries(KEYS).map(([command, keys]) => (
        <Row key={command} gap="xs">
          <AppText variant="secondary" style={styles.command}>
            {t(`keys.${command}`)}
          </AppText>
          {keys.map((key) => (
            <AppText key={key} variant="caption" bold style={styles.key}>
              {key}
            </AppText>
          ))}
        </Row>
      ))}
    </Card>
  );
}

export default function SidePanel({ page }) {
  const { pages } = useWizard();
  return (
    <ScrollView style={styles.panel} contentContainerStyle={styles.cards}>
      <Card>
        <RunningScore />
      </Card>
      <Card style={styles.outline}>
        <View>
          {pages
            .filter((one) => one !== REVIEW)
            .map((one) => (
              <PageLink key={one.key} page={one} current={one === page} />
            ))}
        </View>
      </Card>
      {Platform.OS === 'web' && <KeyGuide />}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  panel: { flexGrow: 0, flexShrink: 0, width: WIDTH + spacing.lg },
  cards: {
    gap: spacing.md,
    paddingVertical: spacing.lg,
    paddingLeft: spacing.xs,
    paddingRight: spacing.lg,
  },
  outline: { padding: spacing.sm },
  command: { flex: 1 },
  key: {
    paddingHorizontal: spacing.sm,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.chip / 2,
    backgroundColor: colors.desk,
  },
});
