import { hasOtherNumber, licenceKey } from './matching.js';

/** A row's licence, or that of another row with its registration number, or else that number. */
function keysOf(rows) {
  const ownKey = ({ licenceNo }) => licenceNo && `licence ${licenceKey(licenceNo)}`;
  const licences = new Map();
  for (const { values } of rows) {
    if (values.licenceNo && values.bizRegNo && !licences.has(values.bizRegNo)) {
      licences.set(values.bizRegNo, ownKey(values));
    }
  }
  const keyOf = (values) => ownKey(values) ?? licences.get(values.bizRegNo) ?? values.bizRegNo;
  return new Map(rows.map((row) => [row, keyOf(row.values)]).filter(([, key]) => key));
}

/** The rows, with a problem for each that gives a number to a licence that is given several. */
export function refuseContested(rows) {
  const isNumbered = ({ values, problems }) =>
    problems.length === 0 && values.licenceNo && values.bizRegNo;
  const numbers = new Map();
  const contested = new Set();
  for (const { values } of rows.filter(isNumbered)) {
    const licence = licenceKey(values.licenceNo);
    if ((numbers.get(licence) ?? values.bizRegNo) !== values.bizRegNo) contested.add(licence);
    numbers.set(licence, values.bizRegNo);
  }
  return rows.map((row) =>
    isNumbered(row) && contested.has(licenceKey(row.values.licenceNo))
      ? { ...row, problems: [{ row: row.row, field: 'bizRegNo', code: 'twoNumbers' }] }
      : row,
  );
}

const startOf = (row) => row.term?.designatedFrom ?? '';

/**
 * Has the sound rows of one licence, or one registration number, all say the same. Where they
 * differ, the latest designation holds, or else the last row. Another owner's row stays apart.
 */
export function agreeRepeats(rows) {
  const agreed = new Map();
  const keys = keysOf(rows.filter((row) => row.problems.length === 0));
  for (const [row, key] of keys) {
    const known = agreed.get(key) ?? row;
    if (hasOtherNumber(known.values, row.values)) continue;
    const [earlier, later] = startOf(known) > startOf(row) ? [row, known] : [known, row];
    const values = known === row ? row.values : { ...earlier.values, ...later.values };
    agreed.set(key, { values, term: later.term });
  }
  return rows.map((row) => {
    const { values, term } = agreed.get(keys.get(row)) ?? row;
    return values === row.values || hasOtherNumber(values, row.values)
      ? row
      : { ...row, values, term };
  });
}
