import { inScope, lockPremises } from '../access.js';
import { notFound } from '../http/errors.js';
import { fetchNumberedPage, fetchPage } from '../http/paging.js';
import { storeUnread } from '../standing/lookups.js';
import { isWithheld, notVoided } from '../voids/visibility.js';
import { standingPairs } from './pairs.js';
import { sessionFor, toSession, toVersion } from './present.js';
import { outcomesOf } from './things.js';

const RECENT_VERSIONS = 5;
const NO_VERSIONS = { items: [], nextCursor: null };

export const noSuchSession = () => notFound('consulting record');

const visibleSessions = (db, user) =>
  db.selectFrom('consultingSessions').selectAll().where(inScope(user, 'consultingSessions'));

export const findSession = (db, user, id) =>
  visibleSessions(db, user).where('id', '=', id).executeTakeFirstOrThrow(noSuchSession);

export const matchingSessions = (db, user, { premisesId, voided }) =>
  visibleSessions(db, user)
    .$if(Boolean(premisesId), (all) => all.where('premisesId', '=', premisesId))
    .$if(!voided, (all) => all.where(notVoided('consultingSessions')));

export const sessionPage = (sessions, { cursor, limit }) =>
  fetchPage(sessions, { by: ['occurredAt', 'id'], direction: 'desc', cursor, limit });

export const earlierVersions = (db, row) =>
  db
    .selectFrom('consultingVersions')
    .selectAll()
    .where('sessionId', '=', row.id)
    .where('revision', '<', row.revision);

/** Newest first. */
export async function versionsPage(db, row, query) {
  if (row.revision === 1) return NO_VERSIONS;
  const page = await fetchNumberedPage(earlierVersions(db, row), 'revision', query);
  return { ...page, items: page.items.map(toVersion) };
}

export async function readVersions(db, user, id, query) {
  const row = await findSession(db, user, id);
  return isWithheld(user, row) ? NO_VERSIONS : versionsPage(db, row, query);
}

// The link may have been made before the report arrived, so it is checked again at each reading.
const linkedReport = (db, { assessmentId, premisesId }) =>
  db
    .selectFrom('reports')
    .select(['id', 'total', 'verdict'])
    .where('id', '=', assessmentId)
    .where('premisesId', '=', premisesId)
    .where('type', '=', 'consulting')
    .where(notVoided('reports'))
    .executeTakeFirst();

const isDiscarded = (db, id) =>
  db
    .selectFrom('drafts')
    .select('id')
    .where('id', '=', id)
    .where('status', '=', 'discarded')
    .executeTakeFirst();

export async function authorHasLeft(db, { officerId }) {
  const author = db.selectFrom('users').select('active').where('id', '=', officerId);
  return !(await author.executeTakeFirstOrThrow()).active;
}

/** A record as it is read by id: with its latest earlier versions, its report, and what has been done. */
export async function wholeSession(db, row) {
  const session = toSession(row);
  const [versions, report, hasLeft, outcomes, photoPairs] = await Promise.all([
    versionsPage(db, row, { limit: RECENT_VERSIONS }),
    row.assessmentId && linkedReport(db, row),
    authorHasLeft(db, row),
    outcomesOf(db, [row]),
    standingPairs(db, row.premisesId, session.photoPairs),
  ]);
  const isUnlinked = row.assessmentId && !report && (await isDiscarded(db, row.assessmentId));
  return {
    ...{ ...session, outcomes, photoPairs },
    versions: versions.items,
    versionsCursor: versions.nextCursor,
    report: report ?? null,
    ...(isUnlinked && { assessmentId: null }),
    authorHasLeft: hasLeft,
  };
}

export async function readSession(db, user, id) {
  const row = await findSession(db, user, id);
  return isWithheld(user, row) ? sessionFor(user, row) : wholeSession(db, row);
}

/** Only the version that the operator saw is marked. Returns whether that is news. */
export async function markSessionRead(trx, user, { id, premisesId }, revision) {
  await lockPremises(trx, user, premisesId);
  const { numUpdatedRows } = await trx
    .updateTable('consultingSessions')
    .set({ readAt: new Date().toISOString() })
    .where('id', '=', id)
    .where('revision', '=', revision)
    .where('readAt', 'is', null)
    .executeTakeFirst();
  await storeUnread(trx, [premisesId]);
  return numUpdatedRows > 0;
}
