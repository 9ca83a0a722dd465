import { dayInZone } from '../../rules/calendar.js';

const todays = (user, premisesId, list) => ({
  ...{ premisesId, list },
  day: dayInZone(Date.now(), user.government.timeZone),
});

/** The first officer to mark a day keeps it. */
export const markContacted = (db, user, premisesId, list) =>
  db
    .insertInto('contacts')
    .values({ ...todays(user, premisesId, list), officerName: user.displayName })
    .onConflict((existing) => existing.doNothing())
    .execute();

export const unmarkContacted = (db, user, premisesId, list) =>
  db
    .deleteFrom('contacts')
    .where((eb) => eb.and(todays(user, premisesId, list)))
    .execute();

/** By premises id: its latest contact about each list, the latest first. */
export async function latestContacts(db, premisesIds) {
  const rows = await db
    .selectFrom('contacts')
    .selectAll()
    .where('premisesId', 'in', premisesIds)
    .where('day', '=', (eb) =>
      eb
        .selectFrom('contacts as same')
        .select(eb.fn.max('same.day').as('latest'))
        .whereRef('same.premisesId', '=', 'contacts.premisesId')
        .whereRef('same.list', '=', 'contacts.list'),
    )
    .orderBy('day', 'desc')
    .execute();
  const byPremises = new Map(premisesIds.map((id) => [id, []]));
  for (const { premisesId, ...contact } of rows) byPremises.get(premisesId).push(contact);
  return byPremises;
}
