import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';
import { fallsShort } from '../../../rules/assessments/answers.js';
import Card from '../../components/Card';
import Column from '../../components/Column';
import { useDraftActions } from '../../hooks/outbox';
import { describeAnswer } from '../../utils/i18n/reports/items';
import AnswerTiles from './AnswerTiles';
import { choicesOf, chosenValue } from './choices';
import Consequence from './Consequence';
import EarlierAnswers from './EarlierAnswers';
import ItemQuestion from './ItemQuestion';
import Remarks from './Remarks';
import ScoreField from './ScoreField';
import SideBySide from './SideBySide';
import FocusTarget from './FocusTarget';
import { useProgress, useWizard } from './WizardContext';

// An answer without the words of its remarks, so that typing a note redraws the note alone.
function markOf(item, { byCode, problems }) {
  const { verdict, score, scoreText, bonusApplied, note, photoIds } = byCode.get(item.code) ?? {};
  const hasRemarks = Boolean(note || photoIds?.length);
  return { verdict, score, scoreText, bonusApplied, hasRemarks, wrong: problems.has(item.code) };
}

export default function ItemCard({ item }) {
  const { t } = useTranslation('assessments');
  const { t: reportText } = useTranslation('reports');
  const { id, byOfficer, moves } = useWizard();
  const drafts = useDraftActions();
  const { code, area } = item;
  const mark = useProgress((progress) => markOf(item, progress));
  const { wrong, hasRemarks } = mark;
  const choices = choicesOf(item, t);
  const scoreInput = useRef(null);
  const remarks = useRef(null);

  const change = (patch) => {
    drafts.answer(id, code, { ...patch, touchedAt: Date.now() });
    moves.touch(code);
  };
  const goOn = () => moves.step(code, 1);

  const commands = {
    choose(index, withNote) {
      if (!choices[index]) return;
      change(choices[index].patch);
      if (withNote && remarks.current) remarks.current.openNote();
      else goOn();
    },
    next: goOn,
    enter: goOn,
    previous: () => moves.step(code, -1),
    unanswered: () => moves.toNextOpen(code),
    note: () => remarks.current?.openNote(),
    score: () => scoreInput.current?.focus(),
  };

  const value = chosenValue(mark) ?? null;
  const tone =
    value === null ? 'neutral' : describeAnswer({ ...item, answer: mark }, reportText).tone;

  return (
    <FocusTarget name={code} label={`${code} ${item.title}`} commands={commands}>
      <Card tone={wrong ? 'fail' : tone} style={styles.card}>
        <SideBySide>
          <Column gap="sm">
            <ItemQuestion item={item} />
            {byOfficer && <EarlierAnswers item={item} answer={mark} />}
          </Column>
          <Column>
            <AnswerTiles item={item} choices={choices} onChange={change} />
            {area === 'basic' && <Consequence item={item} verdict={value} />}
            {area === 'general' && (
              <ScoreField
                ref={scoreInput}
                item={item}
                mark={mark}
                wrong={wrong}
                onChange={change}
                onDone={wrong ? undefined : goOn}
              />
            )}
            {area !== 'common' && (
              <Remarks
                ref={remarks}
                {...{ item, wrong, hasRemarks }}
                finding={fallsShort(item, mark)}
                onChange={change}
              />
            )}
          </Column>
        </SideBySide>
      </Card>
    </FocusTarget>
  );
}

const styles = StyleSheet.create({
  // When one card grows, a browser then moves those below it without painting them again.
  card: Platform.select({ web: { contain: 'content' } }),
});
