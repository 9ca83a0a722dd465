import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import Row from '../../components/Row';
import { colors, radius, spacing } from '../../theme';

const MOVE = { move: ['↑', '↓'], unanswered: ['U'] };
const NOTE = { note: ['N'], leaveField: ['Esc'] };
const KEYS = {
  basic: { answer: ['1', '2', '3'], answerWithNote: ['Shift+1–3'], ...NOTE, ...MOVE },
  general: {
    answer: ['1', '2', '3'],
    answerWithNote: ['Shift+1–3'],
    score: ['S'],
    ...NOTE,
    ...MOVE,
  },
  common: { answer: ['1', '2'], ...MOVE },
  review: { submit: ['Enter'], unanswered: ['U'] },
};

// A mouse is the best sign that a browser has a keyboard too.
export const HAS_KEYBOARD =
  Platform.OS === 'web' && window.matchMedia('(any-hover: hover)').matches;

export function KeyCap({ name, style, ...props }) {
  return (
    <AppText variant="caption" bold {...props} style={[styles.cap, style]}>
      {name}
    </AppText>
  );
}

export default function KeyGuide({ step, byOfficer }) {
  const { t } = useTranslation('assessments');
  const hasRest = byOfficer && ['basic', 'general'].includes(step);
  const commands = { ...KEYS[step], ...(hasRest && { restIsFine: ['F'] }) };
  return (
    <View role="list" aria-label={t('keys.title')} style={styles.guide}>
      {Object.entries(commands).map(([command, keys]) => (
        <View key={command} role="listitem">
          <Row gap="xs">
            {keys.map((key) => (
              <KeyCap key={key} name={key} />
            ))}
            <AppText variant="caption">{t(`keys.${command}`)}</AppText>
          </Row>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  guide: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.lg, rowGap: spacing.xs },
  cap: {
    paddingHorizontal: spacing.xs,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.chip / 2,
    backgroundColor: colors.desk,
  },
});
