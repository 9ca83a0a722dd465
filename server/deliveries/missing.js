import { inScope } from '../access.js';

const HELD = {
  assessment: (db, user) => db.selectFrom('reports').select('id').where('authorId', '=', user.id),
  consulting: (db, user) =>
    db
      .selectFrom('consultingSessions')
      .select(['id', 'updatedAt'])
      .where(inScope(user, 'consultingSessions')),
  // A record reserves the row of a photo that has yet to arrive.
  photo: (db, user) =>
    db
      .selectFrom('photos')
      .select('id')
      .where('authorId', '=', user.id)
      .where((eb) =>
        eb.exists(
          eb.selectFrom('photoFiles').select('id').whereRef('photoFiles.id', '=', 'photos.id'),
        ),
      ),
};

/** The ids of those deliveries that the server lacks, or holds in an earlier version. */
export async function missingDeliveries(db, user, deliveries) {
  const missing = [];
  for (const [kind, select] of Object.entries(HELD)) {
    const asked = deliveries.filter((delivery) => delivery.kind === kind);
    if (asked.length === 0) continue;
    const ids = asked.map(({ id }) => id);
    const rows = await select(db, user).where('id', 'in', ids).execute();
    const held = new Map(rows.map((row) => [row.id, row]));
    const isMissing = ({ id, updatedAt }) => !held.has(id) || held.get(id).updatedAt < updatedAt;
    missing.push(...asked.filter(isMissing).map(({ id }) => id));
  }
  return missing;
}
