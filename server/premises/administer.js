// What a lead officer does to one premises. Each gives `{premises, pausedUserIds}`, with the row.
import { dayInZone } from '../../rules/calendar.js';
import { changesAnything } from '../../rules/revisions.js';
import { findPremises, lockPremises } from '../access.js';
import { insertUser } from '../accounts/users.js';
import { logAction } from '../admin/auditLog.js';
import { checkRevision } from '../db/revisions.js';
import { lockGovernment } from '../governments/lock.js';
import { conflict } from '../http/errors.js';
import { closePremises, refuseFutureDay, reopenPremises } from './closing.js';
import { listOfficers } from './inCharge.js';
import { ownersOf, successorsOf } from './lineage.js';
import { presentPremisesInDetail } from './present.js';
import { createPremises, editProfile } from './profile.js';

async function withAccount(trx, actor, { accountId: id, loginId, passwordHash, ...profile }) {
  const premises = await createPremises(trx, actor, profile);
  const { id: premisesId, localGovId, name: displayName } = premises;
  const user = await insertUser(trx, {
    id,
    localGovId,
    premisesId,
    loginId,
    displayName,
    passwordHash,
  });
  return { premises, user };
}

export async function createPremisesWithAccount(trx, actor, input) {
  const created = await withAccount(trx, actor, input);
  await logAction(trx, actor, 'premisesCreated', created.premises.name);
  return created;
}

// Reopening and handing over weigh other premises too, so they take turns with an import.
async function lockInTurn(trx, actor, id) {
  await lockGovernment(trx, actor.localGovId);
  return lockPremises(trx, actor, id);
}

/** Any part of the profile, and `closedOn`: a day to close it, or null to reopen it. */
export async function changePremises(trx, actor, id, { revision, ...changes }) {
  const stored = await lockInTurn(trx, actor, id);
  if (!changesAnything(stored, changes)) return { premises: stored };
  await checkRevision(stored, revision, () => presentPremisesInDetail(trx, actor, stored));
  const { closedOn = stored.closedOn, ...profile } = changes;
  const edited = await editProfile(trx, actor, stored, profile);
  if (edited !== stored) {
    const renamed = edited.name !== stored.name;
    const subject = renamed ? `${stored.name} → ${edited.name}` : edited.name;
    await logAction(trx, actor, 'premisesEdited', subject);
  }
  if (closedOn === stored.closedOn) return { premises: edited };

  let pausedUserIds = [];
  if (closedOn) {
    refuseFutureDay(actor, 'closedOn', closedOn);
    pausedUserIds = await closePremises(trx, actor, [{ id, closedOn }]);
  } else await reopenPremises(trx, actor, edited);
  await logAction(trx, actor, closedOn ? 'premisesClosed' : 'premisesReopened', edited.name);
  return { premises: await findPremises(trx, actor, id), pausedUserIds };
}

async function refuseSecondHandover(trx, premises) {
  if (!premises.closedOn) return;
  const isSold = (await successorsOf(trx, premises)).length > 0;
  if (isSold || (await ownersOf(trx, premises)).some((owner) => !owner.closedOn)) {
    throw conflict('alreadyHandedOver', 'This premises has already been handed over.');
  }
}

/** Closes a premises and opens its successor, which takes over the place but none of the records. */
export async function handOver(trx, actor, { id, revision, ...input }) {
  const old = await lockInTurn(trx, actor, id);
  await refuseSecondHandover(trx, old);
  await checkRevision(old, revision, () => presentPremisesInDetail(trx, actor, old));
  if (input.bizRegNo === old.bizRegNo) {
    throw conflict('sameOwner', 'This is the present owner’s number.', {
      fields: { bizRegNo: 'sameOwner' },
    });
  }
  const { handedOverOn = dayInZone(Date.now(), actor.government.timeZone) } = input;
  refuseFutureDay(actor, 'handedOverOn', handedOverOn);
  const closings = old.closedOn ? [] : [{ id, closedOn: handedOverOn }];
  const pausedUserIds = await closePremises(trx, actor, closings);

  const officer = (await listOfficers(trx, actor)).find((each) => each.id === old.officerId);
  const { category, address, licenceNo, neighbourhood } = old;
  const created = await withAccount(trx, actor, {
    ...{ category, address, licenceNo, neighbourhood, ...input, name: input.name ?? old.name },
    ...{ officerId: officer?.active ? officer.id : null, predecessorId: id, handedOverOn },
  });
  await logAction(trx, actor, 'premisesHandedOver', `${old.name} → ${created.premises.name}`);
  return { ...created, pausedUserIds };
}
