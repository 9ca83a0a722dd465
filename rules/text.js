// Spaces, and the invisible marks that come along when text is pasted.
const BLANKS = /[\s\u00ad\u200b-\u200f\u202a-\u202e\u2060]/g;
const HYPHENS = /[-\u2010-\u2015\u2212]/g;

export const countCharacters = (text) => Array.from(text).length;

/** Whether it is all ASCII and whole Korean syllables, which need no normalising. That is slow. */
export const isPlain = (text) => !/[^ -~가-힣]/.test(text);

/** One form for text that is compared: Unicode form, width, spaces and case make no difference. */
export const foldKey = (text) =>
  isPlain(text)
    ? text.replace(BLANKS, '').toLowerCase()
    : text.normalize('NFKC').replace(BLANKS, '').normalize('NFKC').toLowerCase();

/** As `foldKey`, without hyphens: for registration numbers and both sides of a search. */
export const foldUnhyphenated = (text) => foldKey(text).replace(HYPHENS, '');

export const foldPassword = (password) => password.normalize('NFKC');

export const formatBizRegNo = (digits) =>
  (digits ?? '').replace(/^(\d{3})(\d{2})(\d{5})$/, '$1-$2-$3');
