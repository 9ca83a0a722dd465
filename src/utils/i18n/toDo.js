import { itemInLanguage } from '../../../rules/checklists/itemTexts.js';
import { reopeningOf } from '../../../rules/corrections/moves.js';

/** An entry of the To do list in words: its `title`, a `note` on what was found, and `advice`. */
export function describeEntry({ thing, item, answer, correction }, { t, format, language }) {
  if (thing) {
    const note = `${t(`common:programme.${thing.programme}`)} · ${format.day(thing.setOn)}`;
    return { title: thing.text, note };
  }
  const { title, improvementText } = itemInLanguage(item, language);
  const reopening = correction && reopeningOf(correction);
  const note = reopening
    ? `${t('corrections:reopenedBecause')}: ${reopening.note}`
    : (correction?.answer ?? answer).note?.trim();
  return { title, note, advice: improvementText };
}
