// Who may do what about a record that should not have been made.

export const mayVoidReport = (user) => Boolean(user.isAdmin);

export const mayVoidSession = (user, session) =>
  Boolean(user.isAdmin) || session.officerId === user.id;

export const mayAskToVoid = (user, report) =>
  user.role === 'officer' && report.authorId === user.id;

/** An operator can assess no premises but their own, so theirs is never of the wrong one. */
export const mayCopyReport = (user, report) =>
  report.type !== 'self' && (mayVoidReport(user) || mayAskToVoid(user, report));
