import { standingOf } from '../../rules/premises/standing.js';
import { boolean, each, nullable, number, object, text } from '../http/replies.js';
import { loadFacts } from '../standing/facts.js';

const result = (of) => ({
  ...each(nullable(text), `${of}ReportId`, `${of}Verdict`, `${of}SubmittedAt`),
  [`${of}Total`]: nullable(number),
});

const standingReply = object({
  ...result('last'),
  ...result('officer'),
  ...each(number, 'openCorrections', 'correctionsToVerify'),
  lastFollowUpAt: nullable(text),
  decisionAwaited: boolean,
  consultingStatus: text,
});

export const previewReply = object({
  ...each(standingReply, 'before', 'after'),
  decidedSince: { ...boolean, description: 'Whether a designation decision came after it' },
});

function shown(facts) {
  const standing = standingOf(facts);
  const names = Object.keys(standingReply.properties);
  return Object.fromEntries(names.map((name) => [name, standing[name]]));
}

/** How the premises stands, and would stand were this record voided or, if it is, restored. */
export async function previewVoid(db, { user, kind, id }) {
  const row = await kind.find(db, user, id);
  const facts = (await loadFacts(db, [row.premisesId])).get(row.premisesId);
  const voidedAt = row.voidedAt ? null : new Date().toISOString();
  const switched = facts[kind.facts].map((one) => (one.id === id ? { ...one, voidedAt } : one));
  return {
    before: shown(facts),
    after: shown({ ...facts, [kind.facts]: switched }),
    decidedSince: facts.decisions.some(({ decidedAt }) => decidedAt > row.createdAt),
  };
}
