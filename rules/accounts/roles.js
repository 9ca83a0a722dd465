/** An officer of the government itself. A consultant has an officer's account, but is not one. */
export const isOfficial = (user) => user.role === 'officer' && !user.isConsultant;

/** What an account is called: `operator`, `officer`, `consultant` or `admin`. */
export function titleOf({ role = 'officer', isAdmin, isConsultant }) {
  if (isAdmin) return 'admin';
  return isConsultant ? 'consultant' : role;
}
