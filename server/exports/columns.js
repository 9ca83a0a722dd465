// A column has a `kind`, a `width` in characters, `header(language)` and `cell(record, reader)`,
// where the reader is `{language, timeZone, today}`. A cell is text, a number, or nothing.
import { wallClock } from '../../rules/calendar.js';
import { wordFor, WORDS } from '../../rules/exports/words.js';
import { headerOf } from '../../rules/imports/columns.js';
import { formatBizRegNo } from '../../rules/text.js';

const headerFor = (name) => (language) =>
  Object.hasOwn(WORDS.header, name) ? wordFor('header', name, language) : headerOf(name, language);

/** Makes columns of one kind. Each shows the field that it is named for, or what `read` gives. */
const columnOf =
  (kind, width, write = (value) => value) =>
  (name, read = (record) => record[name]) => ({
    kind,
    width,
    header: headerFor(name),
    cell(record, reader) {
      const value = read(record, reader) ?? '';
      return value === '' ? null : write(value, reader);
    },
  });

/** What people typed. */
export const text = columnOf('text', 16);
export const name = columnOf('text', 26);
export const longText = columnOf('text', 44);
export const registrationNumber = columnOf('text', 14, formatBizRegNo);

export const number = columnOf('number', 8);
export const day = columnOf('day', 12);
export const time = columnOf('time', 17, (instant, { timeZone }) => {
  const shown = wallClock(instant, timeZone);
  return `${shown.day} ${shown.time}`;
});

export const flag = columnOf('word', 8, (isSo, { language }) =>
  wordFor('flag', isSo ? 'yes' : 'no', language),
);

/** A choice, in the words of that group. */
export const word = (group, ...column) =>
  columnOf('word', 24, (value, { language }) => wordFor(group, value, language))(...column);

export const cellsOf = (columns, record, reader) => columns.map(({ cell }) => cell(record, reader));

/** For a table with a row for each record. */
export const rowEach = (columns) => ({
  columns,
  rowsOf: (reader) => (record) => [[cellsOf(columns, record, reader)]],
});
