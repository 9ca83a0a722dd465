// Every move that is allowed, written out by role. Any other pair of statuses is refused.
const EITHER_ROLE = [
  'proposed → confirmed',
  'proposed → rescheduleRequested',
  'confirmed → rescheduleRequested',
];

const ALLOWED = {
  operator: EITHER_ROLE,
  officer: [
    ...EITHER_ROLE,
    'confirmed → done',
    'proposed → cancelled',
    'confirmed → cancelled',
    'rescheduleRequested → cancelled',
    'done → cancelled',
    'cancelled → cancelled',
  ],
};

const STATUSES = ['proposed', 'confirmed', 'rescheduleRequested', 'done', 'cancelled'];

function problemOf(role, from, to) {
  if (ALLOWED[role].includes(`${from} → ${to}`)) return null;
  const officersAct = to === 'done' || to === 'cancelled';
  return role === 'operator' && officersAct ? 'officerOnly' : 'invalidTransition';
}

export const APPOINTMENT_MOVES = Object.keys(ALLOWED).flatMap((role) =>
  STATUSES.flatMap((from) =>
    STATUSES.map((to) => ({ role, from, to, problem: problemOf(role, from, to) })),
  ),
);
