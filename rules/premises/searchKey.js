// For the server alone: any-ascii's tables are half a megabyte. Devices are sent the finished keys.
import anyAscii from 'any-ascii';
import { disassemble, getChoseong } from 'es-hangul';
import {
  asKeystrokes,
  END_OF_NAMES,
  fold,
  NAME_START,
  READINGS,
  readOut,
  signsOf,
  withoutSigns,
  WORD_START,
} from './searchWords.js';

// A key stands in indexes, and PostgreSQL refuses an entry of more than 2,700 bytes.
const LENGTHS = { names: 400, address: 220, numbers: 80 };

const cut = (text, length) => text.slice(0, length).replace(/[\ud800-\udbff]$/, '');

const inPlainLetters = (text) =>
  text.replace(/[^ -~ㄱ-ㅣ가-힣]+/g, (letters) => withoutSigns(anyAscii(letters).toLowerCase()));

const laterWords = (name) =>
  name
    .split(/[\s([（]+/)
    .slice(1)
    .map((word) => WORD_START + withoutSigns(fold(word)))
    .join('');

function namesOf(name) {
  const folded = fold(name);
  const bare = withoutSigns(folded);
  const readings = new Set([bare, ...READINGS.map((reading) => readOut(folded, reading))]);
  const spellings = [...readings].flatMap((one) => [one, inPlainLetters(one)]);
  const initials = bare.replace(/[ㄱ-ㅎ가-힣]+/g, (korean) => disassemble(getChoseong(korean)));
  const names = [...new Set([bare, ...spellings.map(asKeystrokes), initials])];
  const whole = names.map((spelling) => NAME_START + spelling).join('');
  // The hyphen keeps the second word from reading as the start of a name.
  return `${whole} -${signsOf(folded)}${laterWords(name)}`;
}

const detail = (text) => asKeystrokes(readOut(fold(text ?? ''), READINGS[0]));

/**
 * All that a premises is found by, and the order of the list: its name in each way that it may be
 * typed, then its address and numbers. Spaces part them, and no word of a search holds one.
 */
export function searchKeyOf({ name, address, neighbourhood, phone, licenceNo, bizRegNo }) {
  const [street, area] = [address, neighbourhood].map(detail);
  const place = street.includes(area) ? street : `${area} ${street}`;
  const numbers = [bizRegNo, licenceNo, phone].map(detail).filter(Boolean).join(' ');
  const details = `${cut(place, LENGTHS.address)} ${cut(numbers, LENGTHS.numbers)}`;
  return `${cut(namesOf(name), LENGTHS.names)} ${END_OF_NAMES}${details} `;
}
