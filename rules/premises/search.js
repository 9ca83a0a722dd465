// A search is a plain description of what to look for in search keys. The server turns it into SQL
// and a device runs it on its cache, so both find the same premises in the same order.
import { disassemble } from 'es-hangul';
import {
  asKeystrokes,
  END_OF_NAMES,
  fold,
  NAME_START,
  READINGS,
  readOut,
  WORD_START,
} from './searchWords.js';

const INITIALS = /^[^ㅏ-ㅣ가-힣]*$/;
const FIRST_KOREAN_KEY = /^[^ㄱ-ㅣ가-힣]*[ㄱ-ㅎ]$/;
// The rest of a key holds none of these, which saves finding where its names end.
const ONLY_IN_NAMES = /[.ㄱ-ㅣ가-힣]/;
const END_OF_A_NUMBER = /^\d{4,}$/;

// A keyboard joins the initials ㅂ and ㅅ into ㅄ.
const keysOf = (word) => (INITIALS.test(word) ? disassemble(word) : asKeystrokes(word));

// Not the casual reading, or % would find every 프로방스.
const readingsOf = (word) => READINGS.slice(0, 2).map((reading) => readOut(word, reading));
const spellingsOf = (word) => readingsOf(word).map(keysOf);

/** A condition, which holds when one of its `texts` is in a key, or among its names. */
const anywhere = (texts) => ({ texts: [...new Set(texts)], inNames: false });
const inNames = (texts) => ({
  ...anywhere(texts),
  inNames: !texts.every((text) => ONLY_IN_NAMES.test(text)),
});

const around = (before, texts, after = '') => texts.map((text) => before + text + after);

const choose = (conditions, met, unmet) => ({ conditions, met, unmet });

const RANK = {
  wholeName: 0,
  startOfName: 1,
  startOfWord: 2,
  partOfName: 3,
  unfinishedStart: 4,
  unfinishedPart: 5,
  endOfNumber: 6,
  partOfDetails: 7,
};

// A tree and not a list: when nearly every premises matches, each is still asked only a little.
function rankingFor(whole, words) {
  const starts = (texts, after) => [inNames(around(NAME_START, texts, after))];
  const orWhole = (rank) => choose(starts(spellingsOf(whole), ' '), RANK.wholeName, rank);
  const asWritten = choose(
    [inNames(around(WORD_START, readingsOf(words[0])))],
    choose(starts(readingsOf(whole)), orWhole(RANK.startOfName), RANK.startOfWord),
    RANK.partOfName,
  );
  const byDetails = END_OF_A_NUMBER.test(whole)
    ? choose([anywhere([`${whole} `])], RANK.endOfNumber, RANK.partOfDetails)
    : RANK.partOfDetails;
  const byName = choose(
    words.map((word) => inNames(readingsOf(word))),
    asWritten,
    choose(starts(spellingsOf(whole)), orWhole(RANK.unfinishedStart), RANK.unfinishedPart),
  );
  const typedWords = words.map((word) => inNames(spellingsOf(word)));
  return choose(typedWords, byName, byDetails);
}

/**
 * The search for what was typed, or null if that asks for every premises. A match meets all of
 * its `conditions`. Its `ranking` is a rank, 0 being the best, or `{conditions, met, unmet}`, which
 * chooses between two further rankings.
 */
export function searchFor(typed) {
  const parts = [...new Set(typed.split(/\s+/).map(fold))].filter(Boolean);
  if (parts.length === 0) return null;
  const words = parts.filter((part) => readOut(part, READINGS[0]));
  // Signs that have no word count only when nothing else was typed.
  if (words.length === 0) return { conditions: parts.map((signs) => inNames([signs])), ranking: 0 };
  const whole = fold(typed);
  // Only names have initials, and the next word may be a street.
  const begun = (word) =>
    word !== whole && FIRST_KOREAN_KEY.test(word) ? [asKeystrokes(word)] : [];
  return {
    conditions: words.map((word) => anywhere([...spellingsOf(word), ...begun(word)])),
    ranking: rankingFor(whole, words),
  };
}

const meets = (key, conditions) =>
  conditions.every((condition) => {
    const place = condition.inNames ? key.slice(0, key.indexOf(END_OF_NAMES)) : key;
    return condition.texts.some((text) => place.includes(text));
  });

const rankOf = (key, ranking) =>
  ranking.conditions
    ? rankOf(key, meets(key, ranking.conditions) ? ranking.met : ranking.unmet)
    : ranking;

/** The premises that match, the best first. Those of one rank keep their order. */
export function bestMatches(premisesList, search) {
  if (!search) return premisesList;
  const byRank = [];
  for (const premises of premisesList) {
    if (!meets(premises.searchKey, search.conditions)) continue;
    (byRank[rankOf(premises.searchKey, search.ranking)] ??= []).push(premises);
  }
  return byRank.flat();
}
