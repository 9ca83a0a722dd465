import { photoIdsOf } from '../../../../rules/assessments/answers.js';
import { editsOf } from '../../../../rules/assessments/merge.js';
import {
  BLANK_FIELDS,
  fieldsOf,
  sameAssessment,
  UNSIGNED,
} from '../../../../rules/assessments/parts.js';
import { NOTE_LIMIT } from '../../../../rules/limits.js';
import { draftPath, DRAFTS_PATH, submitPath } from '../../../api/assessments.js';
import { versionOf } from '../entry.js';

// The server stores no NUL and no half of a surrogate pair.
const isStorable = (character) => {
  const code = character.codePointAt(0);
  return code !== 0 && (code < 0xd800 || code > 0xdfff);
};

// A draft may hold what the server would refuse. That part stays on the device and the rest is
// saved. A submission is never trimmed: it is taken whole, or refused with the reason.
const asTyped = { text: (text) => text ?? '', day: (day) => day || null };
const asStorable = {
  text: (text) => [...(text ?? '')].filter(isStorable).slice(0, NOTE_LIMIT).join(''),
  day: (day) => (/^2\d{3}-\d\d-\d\d$/.test(day) ? day : null),
};

function bodyOf(content, { text, day }) {
  const { premisesId, templateVersion, templateId, type, startedAt } = content;
  const answers = content.answers.map((answer) => ({
    itemCode: answer.itemCode,
    verdict: answer.verdict,
    score: answer.score,
    bonusApplied: answer.bonusApplied,
    note: text(answer.note),
    photoIds: answer.photoIds,
    correctedOnSite: answer.correctedOnSite,
    correctBy: day(answer.correctBy) ?? undefined,
  }));
  return {
    premisesId,
    templateVersion,
    templateId,
    type,
    answers,
    ...fieldsOf(content),
    attendees: text(content.attendees),
    startedAt,
  };
}

const requestBody = (entry, form) => ({
  ...bodyOf(entry.content, form),
  updatedAt: entry.updatedAt,
  edits: editsOf(versionOf(entry)),
});

// Never empty, since a discard that names nothing is taken to have seen everything.
const seenBy = (entry) =>
  Object.entries(editsOf(versionOf(entry)).seen)
    .map((pair) => pair.join(':'))
    .join() || 'none';

async function listFrom(server, cursor) {
  const { items, nextCursor } = await server.get(DRAFTS_PATH, { cursor });
  return nextCursor ? [...items, ...(await listFrom(server, nextCursor))] : items;
}

/**
 * Every kind has a `name`, the subject that a delivery has `changed`, and `deliver`, whose reply
 * names the entry's id. The rest is optional; with `serverDrafts` come `contentOf` and
 * `isStoredAs`, and drafts are merged as rules/assessments/merge.js says.
 */
export default {
  name: 'assessment',
  changed: 'reports',
  hasDraft: true,

  begin: (content, now) => ({
    answers: [],
    ...BLANK_FIELDS,
    ...content,
    ...UNSIGNED,
    startedAt: now,
  }),

  /** Other answers keep their identity, so that their items are not drawn again. */
  withAnswer(content, itemCode, patch) {
    const index = content.answers.findIndex((answer) => answer.itemCode === itemCode);
    const answers = [...content.answers];
    if (index < 0) answers.push({ itemCode, note: '', ...patch });
    else answers[index] = { ...answers[index], ...patch };
    return { ...content, answers };
  },

  photoIds: (content) => photoIdsOf(content.answers),

  deliver: (entry, server) =>
    server.post(submitPath(entry.id), {
      ...requestBody(entry, asTyped),
      replacesDraft: entry.replacesDraft,
      submittedAt: entry.sentAt,
    }),

  serverDrafts: {
    list: (server) => listFrom(server),
    store: (entry, server) => server.put(draftPath(entry.id), requestBody(entry, asStorable)),
    remove: (entry, server) => server.delete(draftPath(entry.id), { seen: seenBy(entry) }),
  },

  contentOf: (stored) => ({ ...bodyOf(stored, asTyped), premisesName: stored.premisesName }),

  isStoredAs: (content, stored) => sameAssessment(bodyOf(content, asStorable), stored),
};
