import { searchKeyOf } from '../../../rules/premises/searchKey.js';
import { updateEach } from '../updateEach.js';

// Keys are long now, so counts get an index without them.
const COUNTED = [
  ...['localGovId', 'neighbourhood', 'closedOn', 'consultingStatus', 'designation', 'officerId'],
  ...['earliestCorrectionDue', 'validUntil', 'lastFollowUpAt'],
];

export async function up(db) {
  const premises = await db
    .selectFrom('premises')
    .select(['id', 'name', 'address', 'neighbourhood', 'phone', 'licenceNo', 'bizRegNo'])
    .execute();
  const keys = premises.map((row) => ({ id: row.id, searchKey: searchKeyOf(row) }));
  await updateEach(db, 'premises', keys);
  await db.schema.createIndex('premisesCounted').on('premises').columns(COUNTED).execute();
}
