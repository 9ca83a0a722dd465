import { StyleSheet, View } from 'react-native';
import { fallsShort } from '../../../rules/assessments/answers.js';
import { fixOf } from '../../../rules/corrections/moves.js';
import AppText from '../../components/AppText';
import { colors, radius, spacing, tones } from '../../theme';
import { describeAnswer } from '../../utils/i18n/reports/items';
import CorrectionChips from '../components/corrections/CorrectionChips';
import PhotoStrip from '../components/photos/PhotoStrip';
import { useWizard } from './WizardContext';

function Said({ heading, note, photoIds, tone, isBrief }) {
  const line = (
    <AppText
      variant={isBrief ? 'caption' : 'secondary'}
      tone={tone}
      numberOfLines={isBrief ? 2 : undefined}
      style={[styles.said, tone && { backgroundColor: tones[tone].wash }]}
    >
      {note ? `${heading} · ${note}` : heading}
    </AppText>
  );
  if (isBrief || !photoIds?.length) return line;
  return (
    <View style={styles.withPhotos}>
      {line}
      <PhotoStrip photoIds={photoIds} label={heading} />
    </View>
  );
}

function Answered({ source, given: { item, answer, at }, isBrief }) {
  const { t, reportText, format, byOfficer } = useWizard();
  const { label, tone } = describeAnswer({ ...item, answer }, reportText);
  const who = source === 'self' && !byOfficer ? 'own' : source;
  return (
    <Said
      heading={t(`earlier.${who}`, { date: format.date(at), answer: label })}
      note={answer.note}
      photoIds={answer.photoIds}
      tone={fallsShort(item, answer) ? tone : undefined}
      isBrief={isBrief}
    />
  );
}

function Progress({ correction }) {
  const { t, format } = useWizard();
  const fix = correction.status === 'fixed' && fixOf(correction);
  return (
    <>
      <CorrectionChips correction={correction} />
      {fix && (
        <Said
          heading={t('earlier.fix', { date: format.date(fix.at) })}
          note={fix.note}
          photoIds={fix.photoIds}
        />
      )}
    </>
  );
}

const isWorthALine = (given) =>
  given && (fallsShort(given.item, given.answer) || Boolean(given.answer.note));

/**
 * What the last officer and the operator said of an item. It is shown, and never filled in.
 * `isBrief` leaves out photos, and answers that found nothing and say nothing.
 */
export default function EarlierAnswers({ earlier, isBrief }) {
  const { byOfficer } = useWizard();
  const { finding, correction } = earlier;
  const [officer, self] = ['officer', 'self'].map((source) =>
    finding?.source === source ? finding : earlier[source],
  );
  // An operator needs an officer's answer only where it says something, or is all that there is.
  const showsOfficer = isWorthALine(officer) || (officer && !isBrief && (byOfficer || !self));
  const showsSelf = isBrief ? isWorthALine(self) : self;
  return (
    <>
      {showsOfficer && <Answered source="officer" given={officer} isBrief={isBrief} />}
      {showsSelf && <Answered source="self" given={self} isBrief={isBrief} />}
      {correction && !isBrief && <Progress correction={correction} />}
    </>
  );
}

const styles = StyleSheet.create({
  said: {
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radius.chip,
    backgroundColor: colors.desk,
  },
  withPhotos: { gap: spacing.xs },
});
