// "fixed" is the operator's word and "verified" an officer's. "resolved" is an operator's or
// a consultant's finding, which a later assessment by either no longer showed.
const MOVES = {
  operator: { open: ['fixed'] },
  officer: {
    open: ['verified'],
    fixed: ['verified', 'open'],
    verified: ['open'],
    resolved: ['open'],
  },
};

/** The statuses to which someone in that role may move a correction. */
export const correctionMoves = (role, status) => MOVES[role][status] ?? [];

export const mayEverMoveTo = (role, status) => Object.values(MOVES[role]).flat().includes(status);

export const isClosed = (status) => status === 'verified' || status === 'resolved';

/** One that is marked as fixed waits for an officer, so it is not held against the operator. */
export const isOverdue = ({ status, correctBy }, today) =>
  status === 'open' && Boolean(correctBy) && correctBy < today;

const AWAITED_OF = { operator: 'open', officer: 'fixed' };

/** Those that wait for this role come first; then non-compliance; then the earliest date. */
export function mostPressingFirst(corrections, role) {
  const rank = ({ status, answer, correctBy, itemCode }) =>
    [
      status !== AWAITED_OF[role],
      answer.verdict !== 'noncompliant',
      correctBy ?? '9',
      itemCode,
    ].join();
  return [...corrections].sort((one, other) => (rank(one) < rank(other) ? -1 : 1));
}

const entryAt = ({ history }, instant, kinds) =>
  history.find(({ at, kind }) => at === instant && kinds.includes(kind));

/** The entry of its history that says how it was put right, if it has been. */
export const fixOf = (correction) =>
  entryAt(correction, correction.fixedAt, ['fixed', 'met', 'verified']);

/** The entry in which an officer sent the fix back, if that is why it is open. */
export const reopeningOf = (correction) =>
  correction.status === 'open' && entryAt(correction, correction.failedAt, ['reopened']);
