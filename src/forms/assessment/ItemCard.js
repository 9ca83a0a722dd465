import { memo, useCallback, useMemo, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { answerFormValues } from '../../../rules/schemas/answerForm.js';
import Card from '../../components/Card';
import Column from '../../components/Column';
import { useAnswer, useDraftActions } from '../../hooks/useDrafts';
import { describeAnswer } from '../../utils/itemWording';
import AnswerTiles from './AnswerTiles';
import { choicesOf, chosenValue } from './choices';
import Consequence from './Consequence';
import EarlierAnswers from './EarlierAnswers';
import ItemQuestion from './ItemQuestion';
import Remarks from './Remarks';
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
  const { code, area } = item;
  const answer = useAnswer(id, code);
  const wrong = useProgress(({ problems }) => problems.has(code));
  const schema = reader.schemaFor(item.maxScore);
  const { control } = useDraftForm(schema, answerFormValues(item, answer), wrong);
  const choices = useMemo(() => choicesOf(item, t), [item, t]);
  const scoreInput = useRef(null);
  const remarks = useRef(null);

  const change = useCallback(
    (patch) => {
      drafts.answer(id, code, { ...patch, touchedAt: Date.now() });
      moves.touch(code);
    },
    [drafts, id, code, moves],
  );
  const goOn = useCallback(() => moves.step(code, 1), [moves, code]);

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

  const value = chosenValue(answer) ?? null;
  const tone = value === null ? 'neutral' : describeAnswer({ ...item, answer }, reportText).tone;

  return (
    <Stop name={code} label={`${code} ${item.title}`} commands={commands}>
      <Card tone={wrong ? 'fail' : tone}>
        <SideBySide>
          <Column gap="sm">
            <ItemQuestion item={item} />
            {byOfficer && <EarlierAnswers item={item} answer={answer} />}
          </Column>
          <Column>
            <AnswerTiles label={item.criterion} choices={choices} value={value} onChange={change} />
            {area === 'basic' && <Consequence item={item} verdict={value} />}
            {area === 'general' && (
              <ScoreField
                ref={scoreInput}
                item={item}
                score={value}
                control={control}
                onChange={change}
                onDone={wrong ? undefined : goOn}
              />
            )}
            {area !== 'common' && (
              <Remarks
                ref={remarks}
                item={item}
                answer={answer}
                control={control}
                onChange={change}
              />
            )}
          </Column>
        </SideBySide>
      </Card>
    </Stop>
  );
}

export default memo(ItemCard);
