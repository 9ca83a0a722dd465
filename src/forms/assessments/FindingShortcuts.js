import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { typedCorrectBy } from '../../../rules/assessments/answerForm.js';
import { DUE_IN_DAYS, hasLine, toggleLine } from '../../../rules/assessments/shortcuts.js';
import { addDays } from '../../../rules/calendar.js';
import { usualFindingsOf } from '../../../rules/checklists/itemTexts.js';
import AppText from '../../components/AppText';
import DateField from '../../components/DateField';
import FormField from '../../components/FormField';
import Row from '../../components/Row';
import Touchable from '../../components/Touchable';
import inFlow from '../../platform/inFlow';
import { colors, layout, radius, spacing } from '../../theme';
import { useProgress, useWizard } from './WizardContext';

const NARROWEST_DATE = 150;

function Toggle({ label, isOn, onPress }) {
  return (
    <Touchable aria-pressed={isOn} onPress={onPress} style={[styles.toggle, isOn && styles.on]}>
      <AppText variant="secondary" style={isOn ? styles.onInk : styles.ink}>
        {label}
      </AppText>
    </Touchable>
  );
}

/** The checklist's usual findings for an item. Each adds its line to the note, or takes it out. */
export function UsualFindings({ item, onChange }) {
  const { t, readProgress } = useWizard();
  const lines = usualFindingsOf(item);
  const noteIn = ({ byCode }) => byCode.get(item.code)?.note;
  const chosen = useProgress((progress) => lines.map((line) => hasLine(noteIn(progress), line)));
  if (lines.length === 0) return null;
  return (
    <Row role="group" aria-label={t('finding.usual')} gap="xs" align="stretch">
      {lines.map((line, index) => (
        <Toggle
          key={line}
          label={line}
          isOn={chosen[index]}
          onPress={() => onChange({ note: toggleLine(noteIn(readProgress()), line) })}
        />
      ))}
    </Row>
  );
}

export function DueDate({ control, correctBy, isMistyped, onChange }) {
  const { t, format, firstDay } = useWizard();
  const [isTyped, setTyped] = useState(false);
  if (isMistyped && !isTyped) setTyped(true);
  const setDay = (text) => onChange(typedCorrectBy(text, firstDay));
  return (
    <View>
      <AppText variant="secondary" bold>
        {correctBy ? t('finding.dueOn', { day: format.day(correctBy) }) : t('finding.correctBy')}
      </AppText>
      <Row gap="xs" align="flex-start">
        {DUE_IN_DAYS.map((count) => {
          const day = addDays(firstDay, count);
          return (
            <Toggle
              key={count}
              label={t('finding.days', { count })}
              isOn={day === correctBy}
              onPress={() => setDay(day === correctBy ? '' : day)}
            />
          );
        })}
        {isTyped ? (
          <FormField
            as={DateField}
            control={control}
            name="correctBy"
            ns="assessments"
            label={t('finding.correctBy')}
            hideLabel
            min={firstDay}
            optional
            onChange={setDay}
            style={styles.date}
          />
        ) : (
          <Toggle label={t('finding.otherDay')} onPress={() => setTyped(true)} />
        )}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  toggle: {
    ...inFlow,
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: layout.target,
    maxWidth: '100%',
    minHeight: layout.target,
    paddingHorizontal: spacing.md - 2,
    borderWidth: 1,
    borderColor: colors.blue,
    borderRadius: radius.chip,
    backgroundColor: colors.surface,
  },
  on: { backgroundColor: colors.blue },
  ink: { color: colors.blue },
  onInk: { color: colors.onDark },
  date: { flexGrow: 1, flexShrink: 1, flexBasis: NARROWEST_DATE },
});
