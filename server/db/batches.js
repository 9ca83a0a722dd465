// With some twenty columns to a row, this stays well within both engines' limits on parameters.
const ROWS_PER_STATEMENT = 500;

export const inBatches = (list, size = ROWS_PER_STATEMENT) =>
  Array.from({ length: Math.ceil(list.length / size) }, (_, index) =>
    list.slice(index * size, (index + 1) * size),
  );
