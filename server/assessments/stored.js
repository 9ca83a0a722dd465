import { sql } from 'kysely';
import { BLANK_FIELDS } from '../../rules/assessments/parts.js';
import { conflict, notFound } from '../http/errors.js';
import { signaturesIn } from './signatures.js';

const COLUMNS = [
  'id',
  'authorId',
  'premisesId',
  'templateVersion',
  'type',
  'startedAt',
  ...Object.keys(BLANK_FIELDS),
  'answers',
];

export const presentAssessment = (row) => ({
  submittedAt: null,
  ...row,
  ...signaturesIn(row),
  answers: JSON.parse(row.answers),
  edits: JSON.parse(row.edits),
});

/**
 * The user's assessment of that id, with the `status` 'draft', 'submitted' or 'discarded'; or
 * undefined if the id is unused. Someone else's is a 404.
 */
export async function findAssessment(db, user, id) {
  const report = db
    .selectFrom('reports')
    .select([...COLUMNS, sql.lit('submitted').as('status'), 'submittedAt as updatedAt'])
    .select(sql.lit(null).as('edits'))
    .where('id', '=', id);
  const draft = db
    .selectFrom('drafts')
    .select([...COLUMNS, 'status', 'updatedAt', 'edits'])
    .where('id', '=', id);
  const rows = await report.unionAll(draft).execute();
  const submitted = rows.find(({ status }) => status === 'submitted');
  const asDraft = rows.find((one) => one !== submitted);
  const row = submitted
    ? { ...submitted, submittedAt: submitted.updatedAt, edits: asDraft?.edits ?? null }
    : asDraft;
  if (row && row.authorId !== user.id) throw notFound('assessment');
  return row && presentAssessment(row);
}

export const selectOpenDrafts = (db, user) =>
  db
    .selectFrom('drafts')
    .innerJoin('premises', 'premises.id', 'drafts.premisesId')
    .select([...COLUMNS, 'status', 'updatedAt', 'edits'].map((column) => `drafts.${column}`))
    .select('premises.name as premisesName')
    .where('drafts.authorId', '=', user.id)
    .where('drafts.status', '=', 'draft');

export const staleDraft = (current) =>
  conflict('staleDraft', 'The stored draft has edits that this version lacks.', { current });

export const alreadySubmitted = (current) =>
  conflict('alreadySubmitted', 'This assessment has been submitted, and cannot be changed.', {
    current,
  });

// Apps of release 1.0 read the `answers` of any `current`.
export const discarded = ({ id, status, edits }) =>
  conflict('discarded', 'This draft has been discarded.', {
    current: { id, status, edits, answers: [], attendees: '' },
  });
