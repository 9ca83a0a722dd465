import { queryClient } from './queryClient';

// What else a change of each subject can alter.
const FOLLOWS = {
  reports: ['premises', 'corrections', 'history', 'dashboard', 'consulting-sessions', 'drafts'],
  'consulting-sessions': ['premises', 'history', 'dashboard', 'appointments'],
  appointments: ['premises'],
  corrections: ['premises', 'reports'],
  premises: ['dashboard', 'admin'],
  photos: [],
  templates: ['admin'],
};

export const LIVE_SUBJECTS = Object.keys(FOLLOWS);

/** Marks each subject's queries stale, and all that follow from them. Those in use refetch once. */
export function refreshAfter(...changed) {
  const stale = new Set(changed.flatMap((subject) => [subject, ...(FOLLOWS[subject] ?? [])]));
  return queryClient.invalidateQueries({ predicate: ({ queryKey }) => stale.has(queryKey[0]) });
}
