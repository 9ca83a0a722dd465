import { photoIdsOf } from '../../rules/assessments/answers.js';
import { editsOf } from '../../rules/assessments/merge.js';
import { BLANK_FIELDS } from '../../rules/assessments/parts.js';
import { lockPremises } from '../access.js';
import { notFound } from '../http/errors.js';
import { markRemoved } from '../photos/removed.js';
import { acceptAssessment } from './accept.js';
import { editsAfter, isStaleSave } from './edits.js';
import { signatureColumns } from './signatures.js';
import { alreadySubmitted, discarded, findAssessment, staleDraft } from './stored.js';

// The premises' lock does not cover an id that is still unused, so the write itself is guarded.
async function writeOpenDraft(trx, user, id, columns) {
  const written = await trx
    .insertInto('drafts')
    .values({ id, authorId: user.id, localGovId: user.localGovId, ...columns })
    .onConflict((conflict) =>
      conflict
        .column('id')
        .doUpdateSet(columns)
        .where('drafts.authorId', '=', user.id)
        .where('drafts.status', '=', 'draft'),
    )
    .returning('id')
    .executeTakeFirst();
  return Boolean(written);
}

/** Stores the draft unless that would lose an edit, or its report is stored already. */
export async function storeDraft(trx, { user, id, input }) {
  const { premises, template, assessment, stored } = await acceptAssessment(trx, {
    user,
    id,
    input,
  });
  if (stored?.status === 'submitted') throw alreadySubmitted(stored);
  if (stored && isStaleSave(stored, assessment)) throw staleDraft(stored);

  const { submittedAt, ...draft } = { ...assessment, edits: editsAfter(stored, assessment) };
  const columns = {
    ...draft,
    ...signatureColumns(draft),
    answers: JSON.stringify(draft.answers),
    edits: JSON.stringify(draft.edits),
  };
  if (!(await writeOpenDraft(trx, user, id, columns))) throw discarded({ id, status: 'discarded' });
  const about = { id, authorId: user.id, premisesName: premises.name, templateId: template.id };
  return { ...about, ...draft, status: 'draft', submittedAt: null };
}

export async function readAssessment(db, user, id) {
  const stored = await findAssessment(db, user, id);
  if (!stored || stored.status === 'discarded') throw notFound('assessment');
  return stored;
}

/**
 * Empties a draft. What its last writer had `seen` stays, so that another device can tell whether
 * its own edits were taken into account.
 */
function endDraft(trx, { user, id, stored, status, seen }) {
  const edits = JSON.stringify({ last: {}, seen: seen ?? editsOf(stored ?? {}).seen });
  const updatedAt = new Date().toISOString();
  return writeOpenDraft(trx, user, id, {
    status,
    answers: '[]',
    ...BLANK_FIELDS,
    edits,
    updatedAt,
  });
}

export const endSubmittedDraft = (trx, { user, stored, assessment }) =>
  endDraft(trx, { user, id: stored.id, stored, status: 'ended', seen: assessment.edits?.seen });

/** An unused id is marked too, since a slow save of that draft may still be on its way. */
export async function discardDraft(trx, { user, id, seen }) {
  const premisesId = (await findAssessment(trx, user, id))?.premisesId;
  if (premisesId) await lockPremises(trx, user, premisesId);
  const stored = await findAssessment(trx, user, id);
  if (stored?.status === 'submitted') throw alreadySubmitted(stored);

  await endDraft(trx, { user, id, stored, status: 'discarded', seen });
  await markRemoved(trx, { user, photoIds: photoIdsOf(stored?.answers ?? []) });
  return { id, status: 'discarded' };
}
