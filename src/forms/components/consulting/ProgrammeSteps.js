import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { programmeRounds } from '../../../../rules/consulting/progress.js';
import AppText from '../../../components/AppText';
import Icon from '../../../components/Icon';
import Touchable from '../../../components/Touchable';
import useFormat from '../../../hooks/useFormat';
import { colors, layout, radius, spacing } from '../../../theme';
import { stepText } from '../../../utils/i18n/consulting';

const DOT = 26;

function Step({ step, visit, number, isLast, onOpen }) {
  const { t } = useTranslation('consulting');
  const format = useFormat();
  const Line = visit ? Touchable : View;
  return (
    <View role="listitem" style={styles.step}>
      <View aria-hidden style={styles.track}>
        <View style={[styles.link, number === 1 && styles.unseen, visit && styles.made]} />
        <View style={[styles.dot, visit && styles.made]}>
          {visit ? (
            <Icon name="check" size={16} />
          ) : (
            <AppText variant="caption" bold allowFontScaling={false}>
              {number}
            </AppText>
          )}
        </View>
        <View style={[styles.link, isLast && styles.unseen, visit && styles.made]} />
      </View>
      <Line style={styles.line} {...(visit && { onPress: () => onOpen(visit) })}>
        <View style={styles.words}>
          <AppText bold={Boolean(visit)}>{stepText(step, t)}</AppText>
          <AppText variant="secondary">
            {visit ? format.day(visit.date) : t('progress.ahead')}
          </AppText>
        </View>
        {visit && <Icon name="chevron-right" tone="action" />}
      </Line>
    </View>
  );
}

function Steps({ steps, onOpen }) {
  return (
    <View role="list">
      {steps.map((step, index) => (
        <Step
          key={step.visit?.id ?? step.step}
          {...step}
          number={index + 1}
          isLast={index === steps.length - 1}
          onOpen={onOpen}
        />
      ))}
    </View>
  );
}

function roundName({ isFinished, steps }) {
  if (isFinished) return 'finishedRound';
  return steps[0].visit?.withdrawn ? 'withdrawnRound' : 'round';
}

/** A programme's visits, each of which opens its record, and then the steps to come. */
export default function ProgrammeSteps({ progress, onOpen }) {
  const { t } = useTranslation('consulting');
  const rounds = programmeRounds(progress);
  const { earlierVisits = 0, earlierRounds = 0 } = progress;
  return rounds.map((round, index) => (
    <View key={index}>
      {index === 0 && earlierVisits > 0 && (
        <AppText variant="secondary">{t('progress.earlierVisits')}</AppText>
      )}
      {earlierRounds + rounds.length > 1 && (
        <AppText variant="label">
          {t(`progress.${roundName(round)}`, { number: earlierRounds + index + 1 })}
        </AppText>
      )}
      <Steps steps={round.steps} onOpen={onOpen} />
    </View>
  ));
}

const styles = StyleSheet.create({
  step: { flexDirection: 'row', gap: spacing.md },
  track: { alignItems: 'center' },
  link: { flex: 1, width: 2, backgroundColor: colors.border },
  unseen: { opacity: 0 },
  dot: {
    width: DOT,
    height: DOT,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderColor: colors.border,
    borderRadius: radius.pill,
  },
  made: { borderColor: colors.mint, backgroundColor: colors.mint },
  line: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: layout.target,
    paddingVertical: spacing.xs,
  },
  words: { flex: 1 },
});
