import { useQuery } from '@tanstack/react-query';
import { api } from '../../api/client';
import { useUser } from '../../stores/session';
import { queryClient } from '../queryClient';
import useOfflineCopy, { offlineDayOf, orNewerCopy } from '../premises/useOfflineCopy';
import { templateQuery } from '../checklists/useTemplate';

async function fetchFindings(premisesId, signal) {
  const findings = await api.get(`/api/premises/${premisesId}/findings`, { signal });
  for (const report of [findings.officer, findings.self]) {
    if (report) queryClient.prefetchQuery(templateQuery(report.templateVersion));
  }
  return findings;
}

/** The query for `{officer, self}`: the latest answers of each side, or null. Officers only. */
export default function useLastFindings(premisesId) {
  const user = useUser();
  const query = useQuery({
    queryKey: ['premises', 'findings', premisesId],
    queryFn: ({ signal }) => fetchFindings(premisesId, signal),
    enabled: Boolean(premisesId) && user.role === 'officer',
  });
  const copy = useOfflineCopy();
  const { reportCount, savedAt } = copy?.findings[premisesId] ?? {};
  const { data: kept } = useQuery({
    queryKey: ['offlineFindings', premisesId, reportCount],
    queryFn: () => offlineDayOf(user.id).readFindings(premisesId),
    enabled: Boolean(reportCount),
    gcTime: 0,
    meta: { persist: false },
  });
  return orNewerCopy(query, kept, savedAt);
}
