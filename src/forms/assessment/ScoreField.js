import { memo } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { typedScore } from '../../../rules/schemas/answerForm.js';
import { SCORE_STEP } from '../../../rules/scoreInput.js';
import Button from '../../components/Button';
import FormField from '../../components/FormField';
import Row from '../../components/Row';
import useTranslation from '../../utils/useTranslation';
import useAnswerForm from './useAnswerForm';

// WebKit would put the caret where the click fell, and what is typed would join the old score.
function focusWithoutCaret(event) {
  if (event.target.matches(':focus')) return;
  event.preventDefault();
  event.target.focus();
}

// Memoised, since the form itself redraws it when the score changes.
const ScoreInput = memo(function ScoreInput({ maxScore, control, onChange, onDone, ref }) {
  const { t } = useTranslation('wizard');
  return (
    <FormField
      control={control}
      name="score"
      ref={ref}
      label={t('score.label', { max: maxScore })}
      hideLabel
      placeholder={t('score.placeholder', { max: maxScore })}
      ns="wizard"
      problemValues={{ max: maxScore }}
      inputMode="decimal"
      autoComplete="off"
      // A browser would select a moment later, and so swallow the first key of a quick typist.
      selectTextOnFocus={Platform.OS !== 'web'}
      onFocus={({ target }) => target.select?.()}
      onMouseDown={focusWithoutCaret}
      blurOnSubmit={false}
      onChange={(text) => onChange(typedScore(text, maxScore))}
      onSubmitEditing={onDone}
      style={styles.field}
      inputStyle={styles.input}
    />
  );
});

/** A score between the quick choices: stepped by half points, or typed. */
function ScoreField({ item, mark, wrong, onChange, onDone, ref }) {
  const { t } = useTranslation('wizard');
  const { maxScore } = item;
  const { score } = mark;
  const control = useAnswerForm(item, mark, wrong);
  const stepTo = (next) => onChange({ score: next, scoreText: '' });
  return (
    <Row wrap={false} align="flex-start">
      <Button
        label={t('score.less')}
        icon="minus"
        iconOnly
        variant="secondary"
        disabled={score === 0}
        onPress={() => stepTo((score ?? maxScore) - SCORE_STEP)}
      />
      <ScoreInput {...{ maxScore, control, onChange, onDone, ref }} />
      <Button
        label={t('score.more')}
        icon="plus"
        iconOnly
        variant="secondary"
        disabled={score === maxScore}
        onPress={() => stepTo((score ?? 0) + SCORE_STEP)}
      />
    </Row>
  );
}

export default memo(ScoreField);

const styles = StyleSheet.create({
  field: { flex: 1 },
  input: { textAlign: 'center' },
});
