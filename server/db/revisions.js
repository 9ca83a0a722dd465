// A record that can be edited counts its edits, so that a stale screen cannot undo a colleague.
import { sql } from 'kysely';
import { conflict } from '../http/errors.js';

/**
 * Refuses an edit that names another revision than the stored one, whose row the caller has
 * locked. `present` gives the record as the API shows it, for the refusal's `current`.
 */
export async function checkRevision(stored, seen, present, code = 'staleRevision') {
  if (seen === undefined || seen === stored.revision) return;
  const message = `This record has changed since revision ${seen}.`;
  throw conflict(code, message, { current: await present() });
}

/** The columns that every edit sets. */
export const nextRevision = (stored, user) => ({
  revision: stored.revision + 1,
  revisedBy: user.displayName,
  revisedAt: new Date().toISOString(),
});

/** The same, for an update of rows that are not in hand. */
export const nextRevisions = (user) => ({
  ...nextRevision({ revision: 0 }, user),
  revision: sql`revision + 1`,
});
