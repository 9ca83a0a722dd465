import { sql } from 'kysely';
import { FINDING_KINDS } from '../../rules/corrections/history.js';
import { encodeCursor, fetchNumberedPage } from '../http/paging.js';
import { toEntry } from './rows.js';

const RECENT_ENTRIES = 10;

const entriesOf = (db, ids) => db.selectFrom('correctionEvents').where('correctionId', 'in', ids);

/** Newest first. */
export async function historyPage(db, id, query) {
  const page = await fetchNumberedPage(entriesOf(db, [id]).selectAll(), 'revision', query);
  return { ...page, items: page.items.map(toEntry) };
}

/** A Map from each id to its latest entries, oldest first, with counts and a cursor for the rest. */
export async function recentHistories(db, ids) {
  const histories = new Map();
  if (ids.length === 0) return histories;
  const own = sql`partition by "correctionId"`;
  const counted = entriesOf(db, ids).select([
    'correctionId',
    'revision',
    sql`row_number() over (${own} order by revision desc)`.as('age'),
    sql`count(*) over (${own})`.as('historyCount'),
    sql`count(*) filter (where kind in (${sql.join(FINDING_KINDS)})) over (${own})`.as(
      'foundCount',
    ),
  ]);
  const rows = await db
    .selectFrom(counted.as('counted'))
    .innerJoin('correctionEvents as entry', (join) =>
      join
        .onRef('entry.correctionId', '=', 'counted.correctionId')
        .onRef('entry.revision', '=', 'counted.revision'),
    )
    .selectAll('entry')
    .select(['historyCount', 'foundCount'])
    .where('age', '<=', RECENT_ENTRIES)
    .orderBy('entry.revision')
    .execute();
  for (const { historyCount, foundCount, ...row } of rows) {
    if (!histories.has(row.correctionId)) {
      const historyCursor = historyCount > RECENT_ENTRIES ? encodeCursor([row.revision]) : null;
      histories.set(row.correctionId, { history: [], historyCount, foundCount, historyCursor });
    }
    histories.get(row.correctionId).history.push(toEntry(row));
  }
  return histories;
}
