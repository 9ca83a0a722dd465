import { createHash } from 'node:crypto';
import { setImmediate as letOthersRun } from 'node:timers/promises';
import { inScope } from '../access.js';
import { PROFILE_FIELDS } from '../../rules/imports/changes.js';
import { inBatches } from '../db/batches.js';
import { toParcel } from './parcels.js';

const MATCHED_BY = ['id', ...PROFILE_FIELDS, 'officerId', 'closedOn', 'createdAt', 'handedOverOn'];
const TERM = ['designation', 'designatedFrom', 'validUntil', 'designationNo', 'termAssumed'];

const decisionsAt = (eb) =>
  eb.selectFrom('designationActs').whereRef('premisesId', '=', 'premises.id');

// A registration as revoked is a lead's decision too. One as designated only copies paper.
const decidedInApp = (eb) =>
  decisionsAt(eb)
    .select(eb.fn.countAll().as('count'))
    .where((act) =>
      act('act', '!=', 'register').or('designationActs.designation', '!=', 'designated'),
    )
    .as('decidedInApp');

const decisionCount = (eb) =>
  decisionsAt(eb).select(eb.fn.countAll().as('count')).as('decisionCount');

async function premisesWithIds(db, ids, designated) {
  const rows = await db
    .selectFrom('premises')
    .select(MATCHED_BY)
    .$if(designated, (query) =>
      query.select((eb) => [...TERM, decidedInApp(eb), decisionCount(eb)]),
    )
    .where('id', 'in', ids)
    .orderBy('id')
    .execute();
  // Dates that an earlier release assumed are as good as blank.
  return rows.map((row) =>
    row.termAssumed ? { ...row, designatedFrom: null, validUntil: null } : row,
  );
}

/**
 * Reads all of a government's premises, open and closed, as `planImport` takes them, and passes
 * them to `onParcel`. Gives a digest, which differs if any of them does.
 */
export async function readStored(db, user, { designated, lock, onParcel }) {
  const listed = await db
    .selectFrom('premises')
    .select('id')
    .where(inScope(user, 'premises'))
    .orderBy('id')
    .$if(lock, (query) => query.forNoKeyUpdate())
    .execute();
  const hash = createHash('sha256');
  for (const ids of inBatches(listed.map(({ id }) => id))) {
    await letOthersRun();
    const parcel = toParcel(await premisesWithIds(db, ids, designated));
    hash.update(parcel);
    onParcel?.(parcel);
  }
  return hash.digest('hex');
}
