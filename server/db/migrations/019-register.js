// What a district's register knows of a premises, and what it does not: a number or a category.
import { sql } from 'kysely';
import { neighbourhoodOf } from '../../../rules/premises/neighbourhood.js';
import { references } from '../columns.js';
import { isPostgres } from '../engine.js';

async function loosenInPostgres(db) {
  await sql`alter table premises drop constraint "premisesByNumber",
    alter column "bizRegNo" drop not null, alter column category drop not null`.execute(db);
}

// SQLite drops a unique constraint only with its table: sqlite.org/lang_altertable.html#otheralter
async function loosenInSqlite(db) {
  const { rows } = await sql`select type, sql from sqlite_schema
    where tbl_name = 'premises' and sql is not null`.execute(db);
  const definition = rows
    .find((row) => row.type === 'table')
    .sql.replace('"premises"', '"loosened"')
    .replace(/("bizRegNo"|"category") text not null/g, '$1 text')
    .replace(/, constraint "premisesByNumber" unique \(.*?\)/, '');
  const statements = [
    definition,
    'insert into loosened select * from premises',
    'drop table premises',
    'alter table loosened rename to premises',
    ...rows.filter((row) => row.type !== 'table').map((row) => row.sql),
  ];
  for (const statement of statements) await sql.raw(statement).execute(db);
}

async function addColumns(db, type) {
  const add = (table, ...column) =>
    db.schema
      .alterTable(table)
      .addColumn(...column)
      .execute();
  const flag = (column) => column.notNull().defaultTo(0);
  for (const name of ['licenceNo', 'neighbourhood', 'closedOn', 'predecessorId', 'handedOverOn']) {
    await add('premises', name, type.text);
  }
  await add('premises', 'officerId', type.text, references('users'));
  // A number that its owner gave, and that another premises has.
  await add('premises', 'claimedBizRegNo', type.text);
  await add('premises', 'bizRegNoAsked', type.integer, flag);
  // Disabled by the closing of its premises, and not by a lead officer.
  await add('users', 'pausedByClosing', type.integer, flag);
}

async function fillNeighbourhoods(db) {
  const all = await db.selectFrom('premises').select(['id', 'address']).execute();
  for (const { id, address } of all) {
    const neighbourhood = neighbourhoodOf(address);
    if (!neighbourhood) continue;
    await db.updateTable('premises').set({ neighbourhood }).where('id', '=', id).execute();
  }
}

// As before, a list's index holds all that the list filters by.
const LISTED = [
  ...['localGovId', 'searchKey', 'id', 'designation', 'consultingStatus'],
  ...['closedOn', 'neighbourhood', 'officerId'],
];

const LIST_INDEXES = {
  premisesByName: [LISTED],
  premisesMaybeDue: [
    [...LISTED, 'earliestCorrectionDue', 'validUntil', 'lastFollowUpAt'],
    sql`"earliestCorrectionDue" is not null or "designation" = 'designated'`,
  ],
  premisesToVerify: [[...LISTED, 'correctionsToVerify'], sql`"correctionsToVerify" > 0`],
  premisesIneligible: [
    [...LISTED, 'lastEligible', 'officerEligible'],
    sql`"lastEligible" = 0 or "officerEligible" = 0`,
  ],
};

async function createIndexes(db) {
  const index = (name, columns) => db.schema.createIndex(name).on('premises').columns(columns);
  const isSet = (column) => sql`${sql.id(column)} is not null`;
  for (const [name, [columns, condition]] of Object.entries(LIST_INDEXES)) {
    await db.schema.dropIndex(name).execute();
    await (condition ? index(name, columns).where(condition) : index(name, columns)).execute();
  }
  // An owner may open again elsewhere, and a licence passes to the next owner.
  const UNIQUE_WHILE_OPEN = { premisesByNumber: 'bizRegNo', premisesByLicence: 'licenceNo' };
  for (const [name, column] of Object.entries(UNIQUE_WHILE_OPEN)) {
    const whileOpen = sql`${isSet(column)} and "closedOn" is null`;
    await index(name, ['localGovId', column]).unique().where(whileOpen).execute();
  }
  await index('premisesClosed', ['localGovId', 'id']).where(isSet('closedOn')).execute();
  await index('premisesByPredecessor', ['predecessorId']).where(isSet('predecessorId')).execute();
  await index('premisesClaiming', ['localGovId']).where(isSet('claimedBizRegNo')).execute();
}

export async function up(db, type) {
  await (isPostgres(db) ? loosenInPostgres(db) : loosenInSqlite(db));
  await addColumns(db, type);
  await fillNeighbourhoods(db);
  await createIndexes(db);
}
