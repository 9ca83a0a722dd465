import { recogniseColumns } from '../../rules/imports/columns.js';

/** Titles and notes may stand above the header, which is among this many first rows. */
export const HEADER_SEARCH_ROWS = 30;

export const isEmptyRow = (cells) => cells.every((cell) => cell.trim() === '');

/** The row that names the most fields or, if none does, the first of the fullest. */
export function findHeader(firstRows) {
  let best = { index: -1, named: 0, filled: 0 };
  firstRows.forEach((cells, index) => {
    const named = Object.keys(recogniseColumns(cells)).length;
    const filled = cells.filter((cell) => cell.trim()).length;
    if (named > best.named || (best.named === 0 && filled > best.filled)) {
      best = { index, named, filled };
    }
  });
  return best;
}

/** Of several readings of a file, each with its `firstRows`, the first with the best header. */
export function bestReading(readings) {
  const headed = readings.map((reading) => ({ ...reading, header: findHeader(reading.firstRows) }));
  return headed.sort(
    ({ header: one }, { header: other }) => other.named - one.named || other.filled - one.filled,
  )[0];
}
