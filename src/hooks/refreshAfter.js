import { OFFLINE_COPY_KEY } from '../api/premises';
import { queryClient } from './queryClient';

// What else a change of each subject can alter.
const FOLLOWS = {
  reports: [
    'premises',
    'corrections',
    'history',
    'dashboard',
    'consulting-sessions',
    'drafts',
    'enrolments',
  ],
  'consulting-sessions': ['premises', 'history', 'dashboard', 'appointments', 'enrolments'],
  enrolments: ['premises', 'dashboard', 'appointments'],
  appointments: ['premises', 'dashboard', 'enrolments'],
  'planned-visits': [],
  chasing: [],
  corrections: ['premises', 'reports', 'dashboard'],
  premises: ['dashboard', 'admin', 'accounts', 'appointments', 'enrolments'],
  // Its time zone decides what is due, and which day or month a record falls in.
  government: ['accounts', 'admin', 'premises', 'dashboard', 'reports', 'appointments'],
  accounts: ['admin', 'enrolments'],
  ticks: ['premises', 'consulting-sessions'],
  photos: [],
  voids: [],
  templates: ['admin'],
};

export const LIVE_SUBJECTS = Object.keys(FOLLOWS);

const isFirstFetch = ({ state }) => state.data === undefined && state.fetchStatus === 'fetching';

/** Marks each subject's queries stale, and all that follow from them. Those in use refetch once. */
export async function refreshAfter(...changed) {
  const stale = new Set(changed.flatMap((subject) => [subject, ...(FOLLOWS[subject] ?? [])]));
  // A plan and a row to chase show their premises, and end by its records.
  if (stale.has('premises')) stale.add('planned-visits').add('chasing');
  const predicate = ({ queryKey }) => stale.has(queryKey[0]);
  // Not waited for: no screen shows it while the server answers.
  if (stale.has('planned-visits')) queryClient.invalidateQueries({ queryKey: OFFLINE_COPY_KEY });
  // react-query lets a first fetch run on, though its reply may be from before the change.
  const overtaken = queryClient.getQueryCache().findAll({ predicate }).filter(isFirstFetch);
  await queryClient.invalidateQueries({ predicate });
  await queryClient.invalidateQueries({ predicate: (query) => overtaken.includes(query) });
}
