import { searchKeyOf } from '../../../rules/premises/searchKey.js';
import { updateEach } from '../updateEach.js';

export async function up(db) {
  const premises = await db
    .selectFrom('premises')
    .select(['id', 'name', 'address', 'neighbourhood', 'phone', 'licenceNo', 'bizRegNo'])
    .execute();
  const keys = premises.map((row) => ({ id: row.id, searchKey: searchKeyOf(row) }));
  await updateEach(db, 'premises', keys);
}
