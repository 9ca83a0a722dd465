// Handovers link the premises that one restaurant has been, under one owner after another.
const linked = (db) =>
  db.selectFrom('premises').select(['id', 'name', 'closedOn', 'predecessorId']);

export const predecessorOf = async (db, { predecessorId }) =>
  predecessorId && linked(db).where('id', '=', predecessorId).executeTakeFirstOrThrow();

/** The newest first. There are several only where a premises was reopened and sold again. */
export const successorsOf = (db, { id }) =>
  linked(db).where('predecessorId', '=', id).orderBy('createdAt', 'desc').execute();

/** Every premises of the same line, this one included. */
export async function ownersOf(db, premises) {
  let first = premises;
  while (first.predecessorId) first = await predecessorOf(db, first);
  const line = [first];
  for (const owner of line) line.push(...(await successorsOf(db, owner)));
  return line;
}
