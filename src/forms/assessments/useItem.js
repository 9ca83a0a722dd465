import { useState } from 'react';
import { fallsShort } from '../../../rules/assessments/answers.js';
import { chosenValue } from './choices';
import { useProgress, useWizard } from './WizardContext';

// An answer without the words of its remarks, so that typing a note redraws the note alone.
function markOf(item, { byCode, problems }) {
  const answer = byCode.get(item.code);
  return {
    value: chosenValue(answer),
    isFinding: fallsShort(item, answer),
    hasRemarks: Boolean(answer?.note || answer?.photoIds?.length),
    wrong: problems.has(item.code),
  };
}

/**
 * What a card and a row share: the answer, the keys, and whether the item's details are unfolded.
 * They unfold for a new finding, and for one that the wizard has been sent to (`isAimedAt`).
 * `focus` asks the details to put the cursor in a field.
 */
export default function useItem({ item, page, isAimedAt, onRestIsFine }, choices) {
  const { id, drafts, moves, readProgress } = useWizard();
  const { code, area } = item;
  const { value, isFinding, hasRemarks, wrong } = useProgress((progress) => markOf(item, progress));
  const [wish, setWish] = useState(null);
  const [focus, setFocus] = useState(null);
  const answerNow = () => readProgress().byCode.get(code);

  function save(patch) {
    drafts.answer(id, code, { ...patch, touchedAt: Date.now() });
    moves.touch(code, page.key);
  }

  function choose({ patch }) {
    save(typeof patch === 'function' ? patch(answerNow()) : patch);
    const now = markOf(item, readProgress());
    setFocus(null);
    setWish(now.isFinding || now.hasRemarks);
  }

  function edit(patch) {
    save(patch);
    setWish(true);
  }

  function unfold(field) {
    setWish(true);
    setFocus(field ? { field } : null);
  }

  const goOn = () => moves.step(code, 1, page);
  const commands = {
    choose(index, withNote) {
      if (!choices[index]) return;
      choose(choices[index]);
      if (withNote && area !== 'common') unfold('note');
      else goOn();
    },
    next: goOn,
    enter: goOn,
    previous: () => moves.step(code, -1, page),
    unanswered: () => moves.toNextOpen(code),
    restIsFine: onRestIsFine,
    note: () => area !== 'common' && unfold('note'),
    score: () => area === 'general' && unfold('score'),
  };

  const hasDetails = isFinding || hasRemarks;
  return {
    value,
    isFinding,
    wrong,
    hasDetails,
    isUnfolded: wrong || (wish ?? (isAimedAt && hasDetails)),
    isUnfoldedByUser: wish === true,
    focus,
    commands,
    choose,
    edit,
    goOn,
    unfold,
    fold: () => setWish(false),
  };
}
