/** The rows of all these selects, each of which may have its own order and limit. */
export const unionOf = (db, selects) =>
  selects
    .map((select) => db.selectFrom(select.as('part')).selectAll())
    .reduce((all, part) => all.unionAll(part));
