import { belongsTo, primaryKey, required } from '../columns.js';

export const changesStanding = true;

const startingAs = (value) => (column) => column.notNull().defaultTo(value);

const STATUS_AFTER = { fixed: 'fixed', verified: 'verified', reopened: 'open' };

async function addColumns(db, type) {
  const voiding = [
    ['voidedAt', type.text],
    ['voidedBy', type.text],
    ['voidReason', type.text],
  ];
  const added = {
    premises: [
      ['selfReportId', type.text],
      ['decisionAwaited', type.integer, startingAs(0)],
      // Voided ones too, unlike `reportCount`: the next report's `arrival` is one more.
      ['reportsReceived', type.integer, startingAs(0)],
      ['replayedTo', type.text, startingAs('')],
      ['lastReceivedAt', type.text, startingAs('')],
    ],
    // The premises' `reportsReceived` when the decision was made.
    designationActs: [['reportsSeen', type.integer, startingAs(0)]],
    reports: [...voiding, ['voidRequestedAt', type.text], ['voidRequestReason', type.text]],
    consultingSessions: [...voiding, ['arrival', type.integer, startingAs(0)]],
    // Set on a copy of a voided report: when the original was finished.
    drafts: [['finishedAt', type.text]],
    // Whether only voided records use it.
    photos: [['voided', type.integer, startingAs(0)]],
  };
  for (const [table, columns] of Object.entries(added)) {
    for (const column of columns) {
      await db.schema
        .alterTable(table)
        .addColumn(...column)
        .execute();
    }
  }
}

async function createTables(db, type) {
  await db.schema
    .createTable('correctionMoves')
    .addColumn('premisesId', type.text, belongsTo('premises'))
    .addColumn('number', type.integer, required)
    .addColumn('itemCode', type.text, required)
    .addColumn('status', type.text, required)
    .addColumn('correctBy', type.text)
    .addColumn('actorName', type.text, required)
    .addColumn('createdAt', type.text, required)
    // Its instant in the replay. It differs from `createdAt` only to keep it behind what it answers.
    .addColumn('countsAt', type.text, required)
    .addColumn('reportsSeen', type.integer, required)
    // The reports whose findings the correction held when the move was made.
    .addColumn('reportIds', type.text, required)
    .addColumn('note', type.text, required)
    .addColumn('photoIds', type.text, required)
    .addPrimaryKeyConstraint('correctionMovesInOrder', ['premisesId', 'number'])
    .execute();
  await db.schema
    .createTable('formerCorrections')
    .addColumn('id', type.text, primaryKey)
    .addColumn('premisesId', type.text, belongsTo('premises'))
    .addColumn('itemCode', type.text, required)
    .addColumn('revision', type.integer, required)
    .addColumn('reportId', type.text, required)
    .addColumn('reportIds', type.text, required)
    .execute();
  await db.schema
    .createIndex('formerCorrectionsByPremises')
    .on('formerCorrections')
    .column('premisesId')
    .execute();
}

async function indexVoids(db) {
  // Lists and the dashboard's average go on reading an index alone.
  const covering = {
    reportsByTime: ['localGovId', 'submittedAt', 'id', 'total'],
    reportsByType: ['localGovId', 'type', 'submittedAt', 'id'],
    reportsByVerdict: ['localGovId', 'verdict', 'submittedAt', 'id'],
    // Without the government second, SQLite walks the government's reports to find one premises'.
    reportsByPremises: [
      ...['premisesId', 'localGovId', 'submittedAt', 'id'],
      ...['type', 'verdict', 'arrival', 'createdAt'],
    ],
  };
  for (const [name, columns] of Object.entries(covering)) {
    await db.schema.dropIndex(name).execute();
    await db.schema
      .createIndex(name)
      .on('reports')
      .columns([...columns, 'voidedAt'])
      .execute();
  }
  for (const table of ['reports', 'consultingSessions']) {
    await db.schema
      .createIndex(`${table}Voided`)
      .on(table)
      .columns(['localGovId', 'voidedAt', 'premisesId', 'id'])
      .where('voidedAt', 'is not', null)
      .execute();
  }
  await db.schema
    .createIndex('reportsToVoid')
    .on('reports')
    .columns(['localGovId', 'submittedAt', 'id', 'voidedAt'])
    .where(db.dynamic.ref('voidRequestedAt'), 'is not', null)
    .execute();
}

const reportsReceivedBefore = (table, instant) => (eb) =>
  eb
    .selectFrom('reports')
    .select((reports) => reports.fn.countAll().as('count'))
    .whereRef('reports.premisesId', '=', `${table}.premisesId`)
    .whereRef('reports.createdAt', '<', `${table}.${instant}`);

// Until now, a verification from a desk did not close a finding that arrived after it, but was made
// before it. Such a verification counts from just before that finding, which so stays open.
function countsAt(move, entries) {
  const missed = entries.find(
    ({ correctionId, itemCode, reportId, at }) =>
      move.kind === 'verified' &&
      reportId &&
      itemCode === move.itemCode &&
      correctionId !== move.correctionId &&
      at > move.fixedAt &&
      at < move.at,
  );
  return missed ? new Date(Date.parse(missed.at) - 1).toISOString() : move.at;
}

function movesOf(entries) {
  const findings = entries.filter(({ kind }) => kind === 'found' || kind === 'correctedOnSite');
  return entries
    .filter(({ kind }) => kind in STATUS_AFTER)
    .map((move, index) => {
      const { premisesId, itemCode, correctBy, actorName, reportsSeen, note, photoIds } = move;
      const own = findings.filter(({ correctionId }) => correctionId === move.correctionId);
      return {
        ...{ premisesId, itemCode, correctBy, actorName, reportsSeen, note, photoIds },
        number: index + 1,
        status: STATUS_AFTER[move.kind],
        createdAt: move.at,
        countsAt: countsAt(move, findings),
        reportIds: JSON.stringify(own.map(({ reportId }) => reportId)),
      };
    });
}

async function keepMovesAsFacts(db) {
  const entries = db
    .selectFrom('correctionEvents')
    .innerJoin('corrections', 'corrections.id', 'correctionId')
    .selectAll('correctionEvents')
    .select(['premisesId', 'itemCode', 'fixedAt'])
    .as('entries');
  const moved = db.selectFrom(entries).where('kind', 'in', Object.keys(STATUS_AFTER));
  for (const { premisesId } of await moved.select('premisesId').distinct().execute()) {
    const own = await db
      .selectFrom(entries)
      .selectAll()
      .select((eb) => reportsReceivedBefore('entries', 'at')(eb).as('reportsSeen'))
      .where('premisesId', '=', premisesId)
      .orderBy('at')
      .orderBy('revision')
      .execute();
    for (const move of movesOf(own)) await db.insertInto('correctionMoves').values(move).execute();
  }
}

export async function up(db, type) {
  await addColumns(db, type);
  await createTables(db, type);
  await indexVoids(db);
  await db
    .updateTable('premises')
    .set((eb) => ({ reportsReceived: eb.ref('reportCount') }))
    .execute();
  await db
    .updateTable('designationActs')
    .set('reportsSeen', reportsReceivedBefore('designationActs', 'decidedAt'))
    .execute();
  await keepMovesAsFacts(db);
}
