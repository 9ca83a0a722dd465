import { useQuery } from '@tanstack/react-query';
import { api } from '../../api/client';
import { queryClient } from '../queryClient';

const keyOf = (version) => ['templates', version];

/** Also files the checklist under its number, where a draft begun on it will look offline. */
async function fetchTemplate(version, options) {
  const template = await api.get(`/api/templates/${version}`, options);
  if (version === 'current') queryClient.setQueryData(keyOf(template.version), template);
  return template;
}

/** A published version never changes, so only 'current' is ever asked for again. */
export const templateQuery = (version) => ({
  queryKey: keyOf(version),
  queryFn: ({ signal }) => fetchTemplate(version, { signal }),
  enabled: Boolean(version),
  ...(version !== 'current' && { staleTime: 'static' }),
});

const PATIENCE_MS = 1500;

/** The newest checklist, or the copy on this device when the server does not answer promptly. */
export async function templateToStartOn() {
  const kept = queryClient.getQueryData(keyOf('current'));
  const newest = fetchTemplate('current');
  if (!kept) return newest;
  queryClient.setQueryData(keyOf(kept.version), kept);
  return new Promise((resolve, reject) => {
    // Not the request's own time limit, which does not count a renewal of the sign-in before it.
    const timer = setTimeout(resolve, PATIENCE_MS, kept);
    newest
      .then(resolve, (error) => (error.transient ? resolve(kept) : reject(error)))
      .finally(() => clearTimeout(timer));
  });
}

/** The query for a checklist, by version number or 'current'. It waits while there is no version. */
export default function useTemplate(version) {
  return useQuery(templateQuery(version));
}
