import { ENTRY_KINDS, findingReportIds } from '../../rules/corrections/history.js';
import { correctionMoves, isClosed, mayEverMoveTo } from '../../rules/corrections/moves.js';
import { later, runsBackwards } from '../../rules/history/order.js';
import { inScope, lockPremises } from '../access.js';
import { nextNumber } from '../db/nextNumber.js';
import { conflict, forbidden, notFound } from '../http/errors.js';
import { linkPhotos } from '../photos/links.js';
import { storeStanding } from '../standing/store.js';
import { presentCorrections } from './present.js';
import { historyById, unclosedCorrections } from './rows.js';

export const findCorrectionRow = (trx, user, id) =>
  trx
    .selectFrom('corrections')
    .selectAll()
    .where('id', '=', id)
    .where(inScope(user, 'corrections'))
    .executeTakeFirstOrThrow(() => notFound('correction'));

const findCorrection = async (trx, user, id) =>
  (await presentCorrections(trx, [await findCorrectionRow(trx, user, id)]))[0];

/** A move sent again after a lost reply succeeds. Any other that does not fit is a conflict. */
function repeatedOrRefused(current, move) {
  const last = current.history.at(-1);
  const sameWords = last.note === move.note && last.photoIds.join() === move.photoIds.join();
  if (last.kind === ENTRY_KINDS[move.status] && sameWords) return current;
  const message = `This correction has changed, and is now ${current.status}.`;
  throw conflict('correctionChanged', message, { current });
}

async function storeMove(trx, { user, premises, correction, move }) {
  const { lastReceivedAt } = premises;
  const history = (await historyById(trx, [correction])).get(correction.id);
  const now = new Date().toISOString();
  await trx
    .insertInto('correctionMoves')
    .values({
      premisesId: premises.id,
      number: nextNumber(trx, 'correctionMoves', premises.id),
      itemCode: correction.itemCode,
      status: move.status,
      correctBy: move.correctBy ?? null,
      actorName: user.displayName,
      createdAt: now,
      // Another process, whose clock is a little ahead, may have received what this answers.
      countsAt: runsBackwards(lastReceivedAt, now) ? now : later(lastReceivedAt, now),
      reportsSeen: premises.reportsReceived,
      reportIds: JSON.stringify(findingReportIds({ history })),
      note: move.note,
      photoIds: JSON.stringify(move.photoIds),
    })
    .execute();
}

/** Marks a correction as fixed, verifies it or reopens it, and returns it as it is then shown. */
export async function moveCorrection(trx, user, id, move) {
  const { premisesId } = await findCorrectionRow(trx, user, id);
  if (!mayEverMoveTo(user.role, move.status)) {
    throw forbidden('An operator marks a correction as fixed; an officer verifies or reopens it.');
  }
  const premises = await lockPremises(trx, user, premisesId);
  // Read again: it may have changed while this transaction waited for the lock.
  const correction = await findCorrection(trx, user, id);
  const { status, photoIds, revision = correction.revision } = move;
  const isAllowed = correctionMoves(user.role, correction.status).includes(status);
  if (revision !== correction.revision || !isAllowed) return repeatedOrRefused(correction, move);

  const isRival = ({ itemCode }) => itemCode === correction.itemCode;
  if (isClosed(correction.status) && (await unclosedCorrections(trx, premises)).some(isRival)) {
    throw conflict('anotherIsOpen', 'A newer correction of this item is already open.');
  }

  await storeMove(trx, { user, premises, correction, move });
  await linkPhotos(trx, { user, premisesId, photoIds });
  await storeStanding(trx, premisesId);
  return findCorrection(trx, user, id);
}
