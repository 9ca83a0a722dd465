import { useState } from 'react';
import { differences } from '../../rules/revisions.js';

const isNewer = (one, other) => (one?.revision ?? 0) > (other?.revision ?? 0);

/** What `ConflictNotice` shows, or null when the two copies read the same. */
function conflictBetween(seen, current, factsOf, accept) {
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
  // Until a save is answered, a newer copy may be that very save. Only the server can tell.
  const [isUnanswered, setUnanswered] = useState(false);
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
    conflict: isUnanswered ? null : conflict,
    isUnanswered,

    /** Calls `send(revision)`. Resolves to the saved record, or to null on a conflict. */
    async save(send) {
      if (conflict && !isUnanswered) return null;
      setUnanswered(true);
      const saved = await attempt(send, conflict ? seen : latest).catch((error) => {
        setUnanswered(Boolean(error.transient));
        throw error;
      });
      setUnanswered(false);
      return saved;
    },
  };
}
