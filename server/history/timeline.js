import { dayInZone } from '../../rules/calendar.js';
import { inScope } from '../access.js';
import { sessionFor } from '../consulting/present.js';
import { matchingSessions, sessionPage } from '../consulting/sessions.js';
import { encodeCursor, fetchPage } from '../http/paging.js';
import { SUMMARY_COLUMNS, summaryFor } from '../reports/summary.js';
import { reportsWithReads } from './unread.js';

// A self-assessment is the operator's own work, and so never news to them.
const reportEntry = (row, user) => ({
  kind: 'report',
  id: row.id,
  at: row.submittedAt,
  day: dayInZone(row.submittedAt, user.government.timeZone),
  unread: row.type !== 'self' && row.readAt === null && !row.voidedAt,
  record: summaryFor(user, row),
});

const sessionEntry = (row, user) => ({
  kind: 'consulting',
  id: row.id,
  at: row.occurredAt,
  day: row.date,
  unread: row.readAt === null && !row.voidedAt,
  record: sessionFor(user, row),
});

const newestFirst = (one, other) => (one.at + one.id < other.at + other.id ? 1 : -1);

/** Reports and consulting records as one list. Both are paged by time and id, so one cursor serves. */
export async function timelinePage(db, user, { premisesId, cursor, limit }) {
  const [reports, sessions] = await Promise.all([
    fetchPage(
      reportsWithReads(db, premisesId)
        .where(inScope(user, 'reports'))
        .select([...SUMMARY_COLUMNS, 'readAt']),
      {
        by: ['submittedAt', 'id'],
        direction: 'desc',
        cursor,
        limit,
      },
    ),
    sessionPage(matchingSessions(db, user, { premisesId, voided: true }), { cursor, limit }),
  ]);
  const merged = [
    ...reports.items.map((row) => reportEntry(row, user)),
    ...sessions.items.map((row) => sessionEntry(row, user)),
  ].sort(newestFirst);
  const items = merged.slice(0, limit);
  const hasMore = merged.length > limit || reports.nextCursor || sessions.nextCursor;
  return { items, nextCursor: hasMore ? encodeCursor([items.at(-1).at, items.at(-1).id]) : null };
}
