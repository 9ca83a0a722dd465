import { isOfficial } from '../accounts/roles.js';

// No one moves an enrolment to `completed`: its final record does.
const BY_OPERATOR = { applied: ['cancelled'] };
const BY_OFFICIAL = {
  applied: ['enrolled', 'declined'],
  enrolled: ['withdrawn'],
  withdrawn: ['enrolled'],
};

export const NEEDS_REASON = ['declined', 'withdrawn'];

function movesOf(user) {
  if (isOfficial(user)) return BY_OFFICIAL;
  return user.role === 'operator' ? BY_OPERATOR : {};
}

/** The statuses to which this user may move an enrolment that has this one. */
export const enrolmentMoves = (user, status) => movesOf(user)[status] ?? [];

export const mayEverMoveTo = (user, status) => Object.values(movesOf(user)).flat().includes(status);
