// The files that a district starts from. No real number begins with these zeros.
import { stringify } from 'csv-stringify/sync';
import { headerOf } from '../../../rules/imports/columns.js';

// A prime, so that stepping by it through every name meets none twice.
const NAME_STEP = 1009;

const digits = (number, length) => String(number).padStart(length, '0');

export const registrationNumberAt = (index) => `0001${digits(index, 6)}`;

export function profileAt(index, texts, chance) {
  const { firstWords, secondWords, trades } = texts;
  const step = (index * NAME_STEP) % (firstWords.length * secondWords.length * trades.length);
  const [trade, category] = trades[step % trades.length];
  const words = Math.floor(step / trades.length);
  const first = firstWords[words % firstWords.length];
  const second = secondWords[Math.floor(words / firstWords.length)];
  const neighbourhood = chance.oneOf(texts.neighbourhoods);
  return {
    name: [first, second].join(texts.wordGap) + ` ${trade}`,
    category,
    neighbourhood,
    licenceNo: `0000000-101-${chance.between(1998, 2024)}-${digits(index, 5)}`,
    bizRegNo: chance.happens(0.9) ? registrationNumberAt(index) : '',
    phone: `000-0001-${digits(index, 4)}`,
    address: texts.address
      .replace('{{number}}', chance.between(1, 240))
      .replace('{{street}}', chance.oneOf(texts.streets))
      .replace('{{neighbourhood}}', neighbourhood),
  };
}

export const csvOf = (rows, language) =>
  stringify(rows, {
    header: true,
    columns: Object.keys(rows[0]).map((key) => ({ key, header: headerOf(key, language) })),
  });
