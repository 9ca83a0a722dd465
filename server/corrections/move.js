import { afterMove } from '../../rules/corrections/effects.js';
import { correctionMoves, isClosed, mayEverMoveTo } from '../../rules/corrections/moves.js';
import { inScope, lockPremises } from '../access.js';
import { conflict, forbidden, notFound } from '../http/errors.js';
import { linkPhotos } from '../photos/links.js';
import { presentCorrections } from './present.js';
import { currentCorrections, fromRow, storeChanges } from './store.js';

const EVENT_KINDS = { fixed: 'fixed', verified: 'verified', open: 'reopened' };

async function findCorrection(trx, user, id) {
  const row = await trx
    .selectFrom('corrections')
    .selectAll()
    .where('id', '=', id)
    .where(inScope(user, 'corrections'))
    .executeTakeFirstOrThrow(() => notFound('correction'));
  return fromRow(row);
}

/** A move sent again after a lost reply succeeds. Any other that does not fit is a conflict. */
async function repeatedOrRefused(trx, correction, move) {
  const [current] = await presentCorrections(trx, [correction]);
  const last = current.history.find(({ revision }) => revision === current.revision);
  const sameWords = last.note === move.note && last.photoIds.join() === move.photoIds.join();
  if (last.kind === EVENT_KINDS[move.status] && sameWords) return correction;
  const message = `This correction has changed, and is now ${current.status}.`;
  throw conflict('correctionChanged', message, { current });
}

/** Marks a correction as fixed, verifies it or reopens it, and returns it. */
export async function moveCorrection(trx, user, id, move) {
  const { premisesId } = await findCorrection(trx, user, id);
  if (!mayEverMoveTo(user.role, move.status)) {
    throw forbidden('An operator marks a correction as fixed; an officer verifies or reopens it.');
  }
  const premises = await lockPremises(trx, user, premisesId);
  // Read again: it may have changed while this transaction waited for the lock.
  const before = await findCorrection(trx, user, id);
  const { status, note, photoIds, revision = before.revision } = move;
  if (revision !== before.revision || !correctionMoves(user.role, before.status).includes(status)) {
    return repeatedOrRefused(trx, before, move);
  }

  const at = new Date().toISOString();
  const current = await currentCorrections(trx, premisesId, at);
  const isRival = (other) => other.itemCode === before.itemCode && !isClosed(other.status);
  if (isClosed(before.status) && current.some(isRival)) {
    throw conflict('anotherIsOpen', 'A newer correction of this item is already open.');
  }

  const correction = { ...afterMove(before, move, at), revision: revision + 1 };
  const correctBy = status === 'open' ? correction.correctBy : null;
  const actorName = user.displayName;
  const event = { kind: EVENT_KINDS[status], at, actorName, note, photoIds, correctBy };
  await storeChanges(trx, { premises, current, changes: [{ correction, event }] });
  await linkPhotos(trx, { user, premisesId, photoIds });
  return correction;
}
