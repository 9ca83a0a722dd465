import { dayInZone, instantInZone } from '../../rules/calendar.js';
import { sameSession, SESSION_FIELDS } from '../../rules/consulting/progress.js';
import { mayAmend } from '../../rules/consulting/amendments.js';
import { lockPremises } from '../access.js';
import { logAction } from '../admin/auditLog.js';
import { fulfilAppointment, isLostInRestore } from '../appointments/complete.js';
import { nextNumber } from '../db/nextNumber.js';
import { checkRevision } from '../db/revisions.js';
import { enrolRecord } from '../enrolments/forRecord.js';
import { badInput, conflict, forbidden } from '../http/errors.js';
import { linkPhotos } from '../photos/links.js';
import { storeStanding } from '../standing/store.js';
import { contentColumns, contentOf } from './present.js';
import { authorHasLeft, earlierVersions, noSuchSession, wholeSession } from './sessions.js';

// A visit written up on a later day takes its place in the timeline at the end of its own day.
const occurredAt = (date, recordedAt, timeZone) =>
  dayInZone(recordedAt, timeZone) === date ? recordedAt : instantInZone(date, '23:59', timeZone);

const versionColumns = (input, now) => ({
  ...contentColumns(input),
  updatedAt: input.updatedAt && input.updatedAt < now ? input.updatedAt : now,
  sentStamp: input.updatedAt ?? null,
});

function publish(trx, { user, premises, id, input, now }) {
  const version = versionColumns(input, now);
  return (
    trx
      .insertInto('consultingSessions')
      .values({
        id,
        localGovId: premises.localGovId,
        premisesId: premises.id,
        premisesName: premises.name,
        officerId: user.id,
        officerName: user.displayName,
        ...version,
        revision: 1,
        revisedBy: user.displayName,
        recordedAt: version.updatedAt,
        occurredAt: occurredAt(input.date, version.updatedAt, user.government.timeZone),
        createdAt: now,
        arrival: nextNumber(trx, 'consultingSessions', premises.id),
      })
      // The id is that of another premises' record.
      .onConflict((taken) => taken.column('id').doNothing())
      .returningAll()
      .executeTakeFirstOrThrow(noSuchSession)
  );
}

// For a sender that names no revision. A retry with no stamp, or one from a clock that runs ahead, looks new: its text gives it away.
async function isStale(trx, stored, input) {
  if (input.updatedAt && input.updatedAt <= stored.updatedAt) return true;
  const { findings, recommendations } = input;
  const alike = earlierVersions(trx, stored).where((eb) => eb.and({ findings, recommendations }));
  return (await alike.execute()).some(
    (version) =>
      sameSession(contentOf(version), input) &&
      (!input.updatedAt || input.updatedAt === version.sentStamp),
  );
}

async function amend(trx, stored, { user, input, now }) {
  const present = () => wholeSession(trx, stored);
  await checkRevision(stored, input.revision, present, 'staleRecord');
  if (!input.revision && (await isStale(trx, stored, input))) {
    throw conflict('staleRecord', 'A later version of this record is stored.', {
      current: await present(),
    });
  }
  if (stored.officerId !== user.id)
    await logAction(trx, user, 'recordAmended', stored.premisesName);
  const kept = [...SESSION_FIELDS, 'revision', 'revisedBy', 'updatedAt', 'sentStamp'];
  await trx
    .insertInto('consultingVersions')
    .values({ sessionId: stored.id, ...Object.fromEntries(kept.map((key) => [key, stored[key]])) })
    .execute();
  return trx
    .updateTable('consultingSessions')
    .set({
      ...versionColumns(input, now),
      revision: stored.revision + 1,
      revisedBy: user.displayName,
      occurredAt: occurredAt(input.date, stored.recordedAt, user.government.timeZone),
      readAt: null,
    })
    .where('id', '=', stored.id)
    .returningAll()
    .executeTakeFirstOrThrow();
}

/** An assessment that the server has not seen is taken on trust: it may be in the outbox. */
async function checkAssessment(trx, { assessmentId, premisesId }) {
  const from = (table) =>
    trx.selectFrom(table).select(['premisesId', 'type']).where('id', '=', assessmentId);
  const openDraft = from('drafts').where('status', '=', 'draft');
  const known = await from('reports').unionAll(openDraft).executeTakeFirst();
  if (!known) return;
  if (known.premisesId !== premisesId) throw badInput({ assessmentId: 'notOfThisPremises' });
  if (known.type !== 'consulting') throw badInput({ assessmentId: 'notAConsultingAssessment' });
}

/** Publishes or amends. Returns the stored row, and the subjects to announce after commit. */
export async function saveSession(trx, user, id, sent) {
  const premises = await lockPremises(trx, user, sent.premisesId);
  const now = new Date().toISOString();
  const stored = await trx
    .selectFrom('consultingSessions')
    .selectAll()
    .where('id', '=', id)
    .where('premisesId', '=', premises.id)
    .executeTakeFirst();
  if (stored && !mayAmend(user, { ...stored, authorHasLeft: await authorHasLeft(trx, stored) })) {
    throw forbidden(
      'Only its author can amend a record, or a lead once they have left.',
      'notAuthor',
    );
  }
  const input = { ...(stored && contentOf(stored)), ...sent };
  if (await isLostInRestore(trx, input.appointmentId)) input.appointmentId = null;
  if (stored && sameSession(contentOf(stored), input)) return { row: stored, changed: [] };
  if (stored?.voidedAt) throw conflict('voided', 'This record has been voided.');
  if (input.date > dayInZone(now, user.government.timeZone)) {
    throw badInput({ date: 'dateInFuture' });
  }

  const write = { user, premises, id, input, now };
  const saved = await (stored ? amend(trx, stored, write) : publish(trx, write));
  const isEnrolled = stored?.programme === input.programme;
  const row = isEnrolled ? saved : await enrolRecord(trx, user, premises, saved);
  if (input.assessmentId && input.assessmentId !== stored?.assessmentId) {
    await checkAssessment(trx, input);
  }
  const isRelinked = input.appointmentId !== (stored?.appointmentId ?? null);
  if (input.appointmentId && (isRelinked || input.programme !== stored.programme)) {
    await fulfilAppointment(trx, user, input);
  }
  await linkPhotos(trx, { user, premisesId: premises.id, photoIds: input.photoIds });
  await storeStanding(trx, premises.id);
  return { row, changed: ['consulting-sessions', ...(isRelinked ? ['appointments'] : [])] };
}
