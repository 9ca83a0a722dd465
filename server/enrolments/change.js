import { enrolmentMoves, mayEverMoveTo } from '../../rules/enrolments/moves.js';
import { changesAnything } from '../../rules/revisions.js';
import { lockPremises } from '../access.js';
import { cancelAppointments } from '../appointments/closing.js';
import { passOnStranded } from '../appointments/stranded.js';
import { checkRevision, nextRevision } from '../db/revisions.js';
import { conflict, forbidden } from '../http/errors.js';
import { requireOfficer } from '../premises/inCharge.js';
import { refuseClosed } from '../premises/open.js';
import { storeStanding } from '../standing/store.js';
import { alreadyEnrolled, openEnrolments } from './enrol.js';
import { findEnrolment, wholeEnrolment } from './read.js';
import { stopColumns, todayOf, yearOf } from './rows.js';

async function lockEnrolment(trx, user, id) {
  await lockPremises(trx, user, (await findEnrolment(trx, user, id)).premisesId);
  return findEnrolment(trx, user, id);
}

async function update(trx, user, current, columns) {
  if (columns.officerId !== current.officerId) {
    await requireOfficer(trx, user, columns.officerId, { orConsultant: true });
  }
  await trx
    .updateTable('enrolments')
    .set({ ...columns, ...nextRevision(current, user) })
    .where('id', '=', current.id)
    .execute();
  await storeStanding(trx, current.premisesId);
}

const hasMovedOn = async (trx, user, { id, status }) =>
  conflict('enrolmentChanged', `This enrolment is ${status}.`, {
    current: await wholeEnrolment(trx, user, id),
  });

const isConsultant = (db, id) =>
  db
    .selectFrom('users')
    .select('id')
    .where('id', '=', id)
    .where('isConsultant', '=', 1)
    .executeTakeFirst();

/** Changes its officer or its year. Returns the enrolment as it was. */
export async function editEnrolment(trx, user, id, { revision, ...terms }) {
  const current = await lockEnrolment(trx, user, id);
  if (!current.enrolledOn) throw await hasMovedOn(trx, user, current);
  if (!changesAnything(current, terms)) return current;
  await checkRevision(current, revision, () => wholeEnrolment(trx, user, id));
  await update(trx, user, current, terms);
  const { premisesId, officerId: formerId } = current;
  if (await isConsultant(trx, formerId)) {
    const officerId = terms.officerId ?? user.id;
    await passOnStranded(trx, user, { consultantId: formerId, officerId, premisesId });
  }
  return current;
}

async function columnsToEnrol(trx, user, current) {
  refuseClosed(current);
  if (current.status === 'applied') {
    const enrolledOn = todayOf(user);
    return { enrolledOn, year: yearOf(enrolledOn), officerId: user.id };
  }
  const rivals = await openEnrolments(trx, [current.premisesId], current.programme);
  if (rivals.length > 0) throw alreadyEnrolled();
  return { stoppedAs: null, stoppedOn: null, stoppedAt: null };
}

/** Accepts, declines, cancels, withdraws or resumes. Returns the enrolment as it was. */
export async function moveEnrolment(trx, user, id, { revision, ...move }) {
  const current = await lockEnrolment(trx, user, id);
  const { status, reason, ...terms } = move;
  if (!mayEverMoveTo(user, status)) throw forbidden(`This account cannot mark it ${status}.`);
  // Sent again after a lost reply.
  if (!changesAnything(current, move)) return current;
  if (!enrolmentMoves(user, current.status).includes(status))
    throw await hasMovedOn(trx, user, current);
  await checkRevision(current, revision, () => wholeEnrolment(trx, user, id));

  const columns =
    status === 'enrolled'
      ? { ...(await columnsToEnrol(trx, user, current)), ...terms, reason }
      : stopColumns(user, status === 'declined' ? 'declined' : 'withdrawn', reason);
  await update(trx, user, current, columns);
  if (status === 'withdrawn') {
    await cancelAppointments(trx, user, [current.premisesId], current.programme);
  }
  return current;
}
