import { useEffect, useState } from 'react';
import { earlierByCode } from '../../../rules/assessments/earlier.js';
import { useTemplate } from '../../hooks/checklists';
import { useCorrections } from '../../hooks/corrections';
import { useLastFindings } from '../../hooks/premises';

const LONGEST_WAIT_MS = 2000;

const isAwaited = ({ data, isFetching, isFetched, failureCount }) =>
  !data && isFetching && !isFetched && failureCount === 0;

/** The last answers of an officer and of the operator and, for an officer, the open corrections. */
export function useEarlier(premisesId, forOfficer) {
  const findings = useLastFindings(premisesId);
  const corrections = useCorrections(premisesId, 'current', forOfficer);
  const { officer, self, verified } = findings.data ?? {};
  const officerTemplate = useTemplate(officer?.templateVersion);
  const officerItems = officerTemplate.data?.items;
  const selfItems = useTemplate(self?.templateVersion).data?.items;
  const open = forOfficer && corrections.data ? corrections.items : undefined;

  const byCode = earlierByCode({
    officer: officer && { ...officer, items: officerItems },
    self: self && { ...self, items: selfItems },
    corrections: open,
    forOfficer,
  });
  const needed = [findings, officer && officerTemplate, forOfficer && corrections].filter(Boolean);
  const isLoading = needed.some(isAwaited);
  const isUnavailable = !isLoading && needed.some(({ data }) => !data);
  return { byCode, verified, isLoading, isUnavailable };
}

/** Whether to hold the wizard back for the page that it should begin on. It never does so twice. */
export function useWaitToBegin(isWanted) {
  const [isOver, setOver] = useState(false);
  if (!isWanted && !isOver) setOver(true);
  useEffect(() => {
    const timer = setTimeout(() => setOver(true), LONGEST_WAIT_MS);
    return () => clearTimeout(timer);
  }, []);
  return isWanted && !isOver;
}
