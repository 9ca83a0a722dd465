// The server and the device's cache search the same key, so they find the same premises.
import { foldUnhyphenated } from '../text.js';

// Latin accents, dots, and apostrophes, which phones curl by themselves.
const SMALL_MARKS = /[\u0300-\u036f.'`\u00b7\u02bc\u2018\u2019]/g;
// The consonant that waits for its vowel while Korean is being typed.
const UNFINISHED_SYLLABLE = /([\uac00-\ud7a3])[\u1100-\u1112]$/;

const fold = (text) =>
  foldUnhyphenated(text).normalize('NFD').replace(SMALL_MARKS, '').normalize('NFC');

/** The order of the list. No search term holds a space, so none matches across name and number. */
export const searchKeyOf = ({ name, bizRegNo }) => `${fold(name)} ${bizRegNo ?? ''}`;

/** What to look for inside search keys. Empty means every premises. */
export const searchTermOf = (typed) => fold(typed).replace(UNFINISHED_SYLLABLE, '$1');
