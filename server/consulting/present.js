import { sessionContent } from '../../rules/consulting/progress.js';
import { isWithheld, voidOf, withheld } from '../voids/visibility.js';

const LISTS = ['photoIds', 'thingsToDo', 'photoPairs'];

const withLists = (record, convert) => ({
  ...record,
  ...Object.fromEntries(LISTS.map((name) => [name, convert(record[name])])),
});

export const contentOf = (row) => ({
  ...sessionContent(withLists(row, JSON.parse)),
  final: row.final === 1,
});

export const contentColumns = (session) => ({
  ...withLists(sessionContent(session), JSON.stringify),
  final: Number(session.final),
});

export const toVersion = (row) => ({
  ...contentOf(row),
  revision: row.revision,
  revisedBy: row.revisedBy,
  revisedAt: row.updatedAt,
  updatedAt: row.updatedAt,
});

export const toSession = (row) => ({
  id: row.id,
  premisesId: row.premisesId,
  premisesName: row.premisesName,
  enrolmentId: row.enrolmentId,
  officerId: row.officerId,
  officerName: row.officerName,
  ...toVersion(row),
  edited: row.revision > 1,
  recordedAt: row.recordedAt,
  createdAt: row.createdAt,
  readAt: row.readAt,
  voided: voidOf(row),
});

export const sessionFor = (user, row) =>
  isWithheld(user, row) ? withheld(row, { date: row.date }) : toSession(row);
