import { photoIdsOf, sameAssessment } from '../../../../rules/assessments/answers.js';
import { NOTE_LIMIT } from '../../../../rules/limits.js';
import { draftPath, DRAFTS_PATH, submitPath } from '../../../api/assessments.js';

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
  const { premisesId, templateVersion, type, startedAt } = content;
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
    type,
    answers,
    attendees: text(content.attendees),
    startedAt,
  };
}

async function listFrom(server, cursor) {
  const { items, nextCursor } = await server.get(DRAFTS_PATH, { cursor });
  return nextCursor ? [...items, ...(await listFrom(server, nextCursor))] : items;
}

/**
 * Every kind has a `name`, the subject that a delivery has `changed`, and `deliver`, whose reply
 * names the entry's id. The rest is optional; with `serverDrafts` come `contentOf`, `isStoredAs`
 * and `isPartOf`.
 */
export default {
  name: 'assessment',
  changed: 'reports',
  hasDraft: true,

  begin: (content, now) => ({ answers: [], attendees: '', ...content, startedAt: now }),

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
      ...bodyOf(entry.content, asTyped),
      updatedAt: entry.updatedAt,
      submittedAt: entry.sentAt,
    }),

  serverDrafts: {
    list: (server) => listFrom(server),
    store: (entry, server) =>
      server.put(draftPath(entry.id), {
        ...bodyOf(entry.content, asStorable),
        updatedAt: entry.updatedAt,
      }),
    remove: (entry, server) => server.delete(draftPath(entry.id)),
  },

  contentOf: (stored) => ({ ...bodyOf(stored, asTyped), premisesName: stored.premisesName }),

  isStoredAs: (content, stored) => sameAssessment(bodyOf(content, asStorable), stored),

  /** Whether a submitted assessment says all that this content does. */
  isPartOf(content, submitted) {
    const codes = new Set(content.answers.map(({ itemCode }) => itemCode));
    return sameAssessment(content, {
      attendees: content.attendees && submitted.attendees,
      answers: submitted.answers.filter(({ itemCode }) => codes.has(itemCode)),
    });
  },
};
