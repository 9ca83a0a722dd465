import { useState } from 'react';
import { differences } from '../../rules/revisions.js';

const isNewer = (one, other) => (one?.revision ?? 0) > (other?.revision ?? 0);

/** What `ConflictNotice` shows, or null when the two copies read the same. */
export function conflictBetween(seen, current, factsOf, accept) {
  const changes = seen === current ? [] : differences(factsOf(seen), factsOf(current));
  if (changes.length === 0) return null;
  return { changes, by: current.revisedBy, at: current.revisedAt, accept };
}

/**
 * Keeps an edit from undoing someone else's. `factsOf(record)` gives what the user is deciding on,
 * as `{label: text}`. A change to those that arrives while `isEditing`, or that the server tells of
 * in a refusal, is a `conflict` until the user accepts it. `current` is the newest copy known.
 */
export default function useRevision(record, factsOf, isEditing) {
  const [{ seen, latest }, setCopies] = useState({ seen: record, latest: record });
  const [isSaving, setSaving] = useState(false);
  const settle = (copy) => setCopies({ seen: copy, latest: copy });
  const conflict = conflictBetween(seen, latest, factsOf, () => settle(latest));

  if (isNewer(record, latest)) {
    setCopies({ seen: isEditing || conflict ? seen : record, latest: record });
  }

  async function attempt(send, basis) {
    try {
      const saved = await send(basis?.revision);
      if (basis) settle(saved);
      return saved;
    } catch (error) {
      const stored = error.status === 409 && error.body?.current;
      if (!stored || stored.revision === basis?.revision) throw error;
      // It moved on in nothing that this edit is about.
      if (!conflictBetween(basis, stored, factsOf)) return attempt(send, stored);
      setCopies({ seen: basis, latest: stored });
      return null;
    }
  }

  return {
    current: isNewer(latest, record) ? latest : record,
    // The live signal of the user's own save may come before its reply.
    conflict: isSaving ? null : conflict,

    /** Calls `send(revision)`. Resolves to the saved record, or to null on a conflict. */
    async save(send) {
      if (conflict) return null;
      setSaving(true);
      return attempt(send, latest).finally(() => setSaving(false));
    },
  };
}
