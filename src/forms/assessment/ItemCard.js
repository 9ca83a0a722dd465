import { memo, useLayoutEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { fallsShort } from '../../../rules/answers.js';
import { answerFormValues } from '../../../rules/schemas/answerForm.js';
import Button from '../../components/Button';
import Card from '../../components/Card';
import Column from '../../components/Column';
import { useAnswer, useDraftActions } from '../../hooks/useDrafts';
import { describeAnswer } from '../../utils/itemWording';
import AnswerTiles from './AnswerTiles';
import { choicesOf, chosenValue } from './choices';
import Consequence from './Consequence';
import EarlierAnswers from './EarlierAnswers';
import FindingFields from './FindingFields';
import ItemQuestion from './ItemQuestion';
import ScoreField from './ScoreField';
import SideBySide from './SideBySide';
import Stop from './Stop';
import useDraftForm from './useDraftForm';
import { useProgress, useWizard } from './WizardContext';

function ItemCard({ item }) {
  const { t } = useTranslation('wizard');
  const { t: reportText } = useTranslation('report');
  const { id, reader, byOfficer, moves } = useWizard();
  const drafts = useDraftActions();
  const answer = useAnswer(id, item.code);
  const wrong = useProgress(({ problems }) => problems.has(item.code));
  const values = answerFormValues(item, answer);
  const { control } = useDraftForm(reader.schemaFor(item.maxScore), values, wrong);

  const scoreInput = useRef(null);
  const noteInput = useRef(null);
  const [noteRequests, setNoteRequests] = useState(0);
  const [noteTouched, setNoteTouched] = useState(false);
  const openNote = () => setNoteRequests((count) => count + 1);
  useLayoutEffect(() => {
    if (noteRequests > 0) noteInput.current.focus();
  }, [noteRequests]);

  const change = (patch) => {
    drafts.answer(id, item.code, { ...patch, touchedAt: Date.now() });
    moves.touch(item.code);
  };

  const choices = choicesOf(item, t);
  const value = chosenValue(answer) ?? null;
  const takesNote = item.area !== 'common';
  const showsNote =
    noteRequests > 0 ||
    noteTouched ||
    fallsShort(item, answer) ||
    values.note !== '' ||
    answer?.photoIds?.length > 0;

  function typeScore() {
    scoreInput.current.focus();
    scoreInput.current.select();
  }

  const commands = {
    choose: (index, withNote) => {
      if (!choices[index]) return;
      change(choices[index].patch);
      if (withNote && takesNote) openNote();
      else moves.step(item.code, 1);
    },
    next: () => moves.step(item.code, 1),
    enter: () => moves.step(item.code, 1),
    previous: () => moves.step(item.code, -1),
    unanswered: () => moves.toNextOpen(item.code),
    note: takesNote ? openNote : undefined,
    score: item.area === 'general' ? typeScore : undefined,
  };

  const tone = value === null ? 'neutral' : describeAnswer({ ...item, answer }, reportText).tone;

  return (
    <Stop name={item.code} label={`${item.code} ${item.title}`} commands={commands}>
      <Card tone={wrong ? 'fail' : tone}>
        <SideBySide>
          <Column gap="sm">
            <ItemQuestion item={item} />
            {byOfficer && <EarlierAnswers item={item} answer={answer} />}
          </Column>
          <Column>
            <AnswerTiles
              label={item.criterion}
              choices={choices}
              value={value}
              onChange={(chosen) => change(choices.find((one) => one.value === chosen).patch)}
            />
            {item.area === 'general' && (
              <ScoreField
                ref={scoreInput}
                item={item}
                score={value}
                control={control}
                onChange={change}
                onDone={wrong ? undefined : commands.next}
              />
            )}
            <Consequence item={item} answer={answer} />
            {takesNote && showsNote && (
              <FindingFields
                noteRef={noteInput}
                item={item}
                answer={answer}
                control={control}
                onChange={change}
                onNoteFocus={() => setNoteTouched(true)}
              />
            )}
            {takesNote && !showsNote && (
              <Button
                label={t('note.add')}
                icon="edit-3"
                variant="quiet"
                compact
                onPress={openNote}
              />
            )}
          </Column>
        </SideBySide>
      </Card>
    </Stop>
  );
}

export default memo(ItemCard);
