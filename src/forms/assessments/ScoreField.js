import { Platform, StyleSheet } from 'react-native';
import { typedScore } from '../../../rules/assessments/answerForm.js';
import { SCORE_STEP } from '../../../rules/assessments/scoreInput.js';
import Button from '../../components/Button';
import FormField from '../../components/FormField';
import Row from '../../components/Row';
import { layout, spacing } from '../../theme';
import { useWizard } from './WizardContext';

/** A score between the quick choices: stepped by half points, or typed. */
export default function ScoreField({ item, score, control, setValue, onChange, onDone, ref }) {
  const { t, readProgress } = useWizard();
  const { maxScore } = item;

  function stepBy(step, ifUnanswered) {
    // A second tap can come before the first is drawn.
    const from = readProgress().byCode.get(item.code)?.score ?? ifUnanswered;
    const next = Math.min(Math.max(from + step, 0), maxScore);
    setValue('score', String(next), { shouldValidate: true });
    onChange({ score: next, scoreText: '' });
  }

  return (
    <Row wrap={false} align="flex-start">
      <Button
        label={t('score.less')}
        icon="minus"
        iconOnly
        variant="secondary"
        disabled={score === 0}
        onPress={() => stepBy(-SCORE_STEP, maxScore)}
        style={styles.step}
      />
      <FormField
        control={control}
        name="score"
        ref={ref}
        label={t('score.label', { max: maxScore })}
        hideLabel
        placeholder={t('score.placeholder', { max: maxScore })}
        ns="assessments"
        problemValues={{ max: maxScore }}
        inputMode="decimal"
        autoComplete="off"
        selectTextOnFocus
        // On a phone, Done puts the keyboard away even when the score is wrong.
        blurOnSubmit={Platform.OS !== 'web'}
        onChange={(text) => onChange(typedScore(text, maxScore))}
        onSubmitEditing={onDone}
        style={styles.field}
        inputStyle={styles.input}
      />
      <Button
        label={t('score.more')}
        icon="plus"
        iconOnly
        variant="secondary"
        disabled={score === maxScore}
        onPress={() => stepBy(SCORE_STEP, 0)}
        style={styles.step}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  step: { minHeight: layout.target + spacing.xs },
  field: { flex: 1 },
  input: { textAlign: 'center' },
});
