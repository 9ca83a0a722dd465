import { randomUUID } from 'node:crypto';
import { enrolmentForRecord } from '../../rules/enrolments/standing.js';
import { visitsAt } from '../consulting/progress.js';
import { nextRevision } from '../db/revisions.js';
import { enrolmentsAt, stopColumns, yearOf } from './rows.js';

async function enrolmentIdFor(trx, user, premises, record) {
  const others = (await visitsAt(trx, [premises.id])).filter(({ id }) => id !== record.id);
  const found = enrolmentForRecord(record, await enrolmentsAt(trx, [premises.id]), others);
  if (found?.enrolledOn) return found.id;

  const enrolled = {
    enrolledOn: record.date,
    year: yearOf(record.date),
    // Put in charge by their own record, a consultant could keep a premises for ever.
    officerId: user.isConsultant ? null : user.id,
  };
  if (found) {
    const accepted = { ...enrolled, ...nextRevision(found, user) };
    await trx.updateTable('enrolments').set(accepted).where('id', '=', found.id).execute();
    return found.id;
  }
  const id = randomUUID();
  const { localGovId, premisesId, programme } = record;
  await trx
    .insertInto('enrolments')
    .values({
      ...{ id, localGovId, premisesId, programme, ...enrolled },
      ...(premises.closedOn && stopColumns(user, 'closed')),
      origin: 'record',
      createdAt: new Date().toISOString(),
    })
    .execute();
  return id;
}

/**
 * Puts a stored record in its enrolment, which it makes or accepts if need be. Returns the record's
 * row. The caller holds the premises' lock, and stores the standing afterwards.
 */
export async function enrolRecord(trx, user, premises, record) {
  const enrolmentId = await enrolmentIdFor(trx, user, premises, record);
  const update = trx.updateTable('consultingSessions').set({ enrolmentId });
  await update.where('id', '=', record.id).execute();
  return { ...record, enrolmentId };
}
