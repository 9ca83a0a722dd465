import { inBatches } from '../batches.js';
import { addRevisionColumns, belongsTo, primaryKey, references, required } from '../columns.js';

export const changesStanding = true;

const startingAs = (value) => (column) => column.notNull().defaultTo(value);

const INDEXES = {
  enrolmentsByPremises: ['premisesId', 'createdAt'],
  enrolmentsByOfficer: ['officerId', 'status', 'endedOn', 'premisesId'],
  enrolmentsByStatus: ['localGovId', 'status', 'year'],
};

async function createEnrolments(db, type) {
  await db.schema
    .createTable('enrolments')
    .addColumn('id', type.text, primaryKey)
    .addColumn('localGovId', type.text, required)
    .addColumn('premisesId', type.text, belongsTo('premises'))
    .addColumn('programme', type.text, required)
    .addColumn('year', type.integer, required)
    .addColumn('officerId', type.text, references('users'))
    .addColumn('origin', type.text, required)
    .addColumn('note', type.text, startingAs(''))
    .addColumn('createdAt', type.text, required)
    .addColumn('enrolledOn', type.text)
    // An application that was declined, or any withdrawal: `stoppedAs` says which.
    .addColumn('stoppedAs', type.text)
    .addColumn('stoppedOn', type.text)
    .addColumn('stoppedAt', type.text)
    .addColumn('reason', type.text, startingAs(''))
    // The rest is derived.
    .addColumn('status', type.text, startingAs(''))
    .addColumn('startedOn', type.text)
    .addColumn('endedOn', type.text)
    .addColumn('step', type.text)
    .addColumn('lastVisitOn', type.text)
    .addColumn('visitCount', type.integer, startingAs(0))
    .execute();
  await addRevisionColumns(db, type, 'enrolments');
  for (const [name, columns] of Object.entries(INDEXES)) {
    await db.schema.createIndex(name).on('enrolments').columns(columns).execute();
  }
}

/** A premises' records of one programme, up to and including a final one, are one round. */
function roundsOf(sessions) {
  const rounds = [];
  let current;
  for (const session of sessions) {
    const first = current?.[0];
    if (first?.premisesId !== session.premisesId || first.programme !== session.programme) {
      current = [];
      rounds.push(current);
    }
    current.push(session);
    if (session.final && !session.voidedAt) current = undefined;
  }
  return rounds;
}

function enrolmentOf(round) {
  const { id, localGovId, premisesId, programme, date, createdAt, closedOn } = round[0];
  const { officerId, final } = round.at(-1);
  const stoppedOn = final ? null : closedOn;
  return {
    ...{ id, localGovId, premisesId, programme, officerId, createdAt, stoppedOn },
    origin: 'record',
    year: Number(date.slice(0, 4)),
    enrolledOn: date,
    stoppedAs: stoppedOn && 'closed',
    stoppedAt: stoppedOn && new Date().toISOString(),
  };
}

async function enrolExistingRecords(db) {
  const sessions = await db
    .selectFrom('consultingSessions as record')
    .innerJoin('premises', 'premises.id', 'premisesId')
    .select(['record.id', 'record.localGovId', 'record.officerId', 'record.createdAt'])
    .select(['premisesId', 'programme', 'date', 'final', 'voidedAt', 'closedOn'])
    .orderBy('premisesId')
    .orderBy('programme')
    .orderBy('date')
    .orderBy('recordedAt')
    .orderBy('record.id')
    .execute();
  const rounds = roundsOf(sessions);
  for (const batch of inBatches(rounds)) {
    await db.insertInto('enrolments').values(batch.map(enrolmentOf)).execute();
  }
  for (const round of rounds) {
    const ids = round.map(({ id }) => id);
    await db
      .updateTable('consultingSessions')
      .set({ enrolmentId: ids[0] })
      .where('id', 'in', ids)
      .execute();
  }
}

export async function up(db, type) {
  await createEnrolments(db, type);
  const added = [
    ['users', 'isConsultant', type.integer, startingAs(0)],
    // As its author then was.
    ['reports', 'byConsultant', type.integer, startingAs(0)],
    ['consultingSessions', 'enrolmentId', type.text, references('enrolments')],
  ];
  for (const [table, ...column] of added) {
    await db.schema
      .alterTable(table)
      .addColumn(...column)
      .execute();
  }
  await db.schema
    .createIndex('consultingByEnrolment')
    .on('consultingSessions')
    .column('enrolmentId')
    .execute();
  await enrolExistingRecords(db);
}
