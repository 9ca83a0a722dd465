import { inScope } from '../access.js';
import { PROFILE_FIELDS } from '../../rules/imports/changes.js';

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

/** All of a government's premises, open and closed, as `planImport` takes them. */
export async function storedPremises(db, user, { designated, lock }) {
  const rows = await db
    .selectFrom('premises')
    .select(MATCHED_BY)
    .$if(designated, (query) =>
      query.select((eb) => [...TERM, decidedInApp(eb), decisionCount(eb)]),
    )
    .where(inScope(user, 'premises'))
    .orderBy('id')
    .$if(lock, (query) => query.forNoKeyUpdate())
    .execute();
  // Dates that an earlier release assumed are as good as blank.
  return rows.map((row) =>
    row.termAssumed ? { ...row, designatedFrom: null, validUntil: null } : row,
  );
}
