// What the tables share in fetching their records.
import { loadTemplate } from '../checklists/templates.js';
import { name, registrationNumber, text, time } from './columns.js';

/** A list's query without its paging. */
export const filtersOf = (listQuery) => listQuery.omit({ cursor: true, limit: true });

/** Those of the filters that belong to this schema, or null if there are none. */
export function givenOf(schema, filters) {
  const given = Object.entries(filters).filter(([field]) => field in schema.shape);
  return given.length > 0 ? Object.fromEntries(given) : null;
}

export async function countOf(select) {
  const counting = select.clearSelect().select((eb) => eb.fn.countAll().as('count'));
  return (await counting.executeTakeFirstOrThrow()).count;
}

/** A Map from id to those columns, for the rows of `table` that the records name in `key`. */
export async function lookUp(db, table, columns, { records, key }) {
  const ids = [...new Set(records.map((record) => record[key]).filter(Boolean))];
  if (ids.length === 0) return new Map();
  const select = db.selectFrom(table).select(['id', ...columns]);
  return new Map((await select.where('id', 'in', ids).execute()).map((row) => [row.id, row]));
}

/** The page, with each record's `premises` as it is now, so that all exports agree on it. */
export async function withPremises(db, page) {
  const columns = ['name', 'bizRegNo', 'licenceNo', 'neighbourhood', 'category'];
  const byId = await lookUp(db, 'premises', columns, { records: page.items, key: 'premisesId' });
  for (const record of page.items) record.premises = byId.get(record.premisesId);
  return page;
}

const ofPremises = (column, header, field = header) =>
  column(header, ({ premises }) => premises[field]);

export const PREMISES_NAME_COLUMNS = [
  ofPremises(name, 'premises', 'name'),
  ofPremises(registrationNumber, 'bizRegNo'),
];

export const PREMISES_COLUMNS = [
  ...PREMISES_NAME_COLUMNS,
  ofPremises(name, 'licenceNo'),
  ofPremises(text, 'neighbourhood'),
  ofPremises(text, 'category'),
];

/** The page, with the `items` of each record's own checklist. */
export async function withItems(db, user, page) {
  for (const record of page.items) {
    record.items = (await loadTemplate(db, user.localGovId, record.templateVersion)).items;
  }
  return page;
}

export const VOID_COLUMNS = [
  time('voidedAt', ({ voided }) => voided?.at),
  text('voidReason', ({ voided }) => voided?.reason),
];
