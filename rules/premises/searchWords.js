// How names and queries are spelt for a search. Both go through the same steps, so they meet.
import { disassemble } from 'es-hangul';
import { foldUnhyphenated, isPlain } from '../text.js';

// Accents, dots, apostrophes, emoji styles, and the dots that ten-key pads show for half a vowel.
const SMALL_MARKS = /[\u0300-\u036f.'`\u00b7\u02bc\u2018\u2019\ufe0f\u119e\u11a2]/g;
const SIGNS = /[^\p{L}\p{M}\p{N}]/gu;

// Unicode's folding turns a lone Korean letter into its joining form. This is the way back.
const LONE_LETTERS = new Map(
  Array.from({ length: 51 }, (_, index) => String.fromCharCode(0x3131 + index)).map((letter) => [
    letter.normalize('NFKC'),
    letter,
  ]),
);

/** Without case, width, spaces, hyphens or accents. */
export function fold(text) {
  const folded = foldUnhyphenated(text);
  if (isPlain(folded)) return folded.replace(SMALL_MARKS, '');
  return folded
    .normalize('NFD')
    .replace(SMALL_MARKS, '')
    .normalize('NFC')
    .replaceAll('đ', 'd')
    .replace(/[\u1100-\u11ff]/g, (joining) => LONE_LETTERS.get(joining) ?? joining);
}

export const withoutSigns = (text) => text.replace(SIGNS, '');

export const signsOf = (text) => text.match(SIGNS)?.join('') ?? '';

/** How signs are read out: in English, in Korean, and in casual Korean. */
export const READINGS = [
  { '&': 'and', '+': 'plus', '@': 'at', '%': 'percent', '#': 'sharp' },
  { '&': '앤', '+': '플러스', '@': '앳', '%': '퍼센트', '#': '샵' },
  { '&': '엔', '+': '플러스', '@': '엣', '%': '프로', '#': '샾' },
];

/** With each sign as its word, or left out if it has none. */
export const readOut = (text, reading) => text.replace(SIGNS, (sign) => reading[sign] ?? '');

// Folded text holds no capitals, so one can stand for each Korean letter. A third of the bytes
// makes a database's scan three times as fast.
const KOREAN_LETTERS = 'ㄱㄴㄷㄹㅁㅂㅅㅇㅈㅊㅋㅌㅍㅎㅏㅐㅑㅓㅔㅕㅗㅛㅜㅠㅡㅣㄲㄸㅃㅆㅉㅒㅖ';
const CAPITALS = 'ABCDEFGHIJKLMNOPQRSTUVWXYZÀÁÂÃÄÅÆ';
const spelt = new Map();

function spell(syllable) {
  if (!spelt.has(syllable)) {
    const letters = Array.from(disassemble(syllable));
    spelt.set(syllable, letters.map((letter) => CAPITALS[KOREAN_LETTERS.indexOf(letter)]).join(''));
  }
  return spelt.get(syllable);
}

/** Korean as the keys that type it, so that 달비 and 닯, which show on the way, begin 달빛. */
export const asKeystrokes = (text) => text.replace(/[ㄱ-ㅣ가-힣]/g, spell);

// Marks inside a search key. Folded text holds no dot, space or tab.
export const WORD_START = '.';
export const NAME_START = ` ${WORD_START}`;
export const END_OF_NAMES = '\t';
