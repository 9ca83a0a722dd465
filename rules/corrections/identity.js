import { findingReportIds } from './history.js';

/**
 * Says which replayed correction each known one has become, as a Map from the replayed to the
 * known. A known one is `{itemCode, reportId, reportIds}`: the report whose finding it showed, and
 * all that it held. A late or voided report can split one or merge two. The part with the finding
 * that it showed is then the same correction, and of two that merge, the one listed first.
 */
export function matchCorrections(replayed, known) {
  const byFinding = new Map(
    replayed.flatMap((correction) =>
      findingReportIds(correction).map((id) => [`${correction.itemCode} ${id}`, correction]),
    ),
  );
  const matches = new Map();
  for (const one of known) {
    const match = [one.reportId, ...one.reportIds]
      .map((id) => byFinding.get(`${one.itemCode} ${id}`))
      .find((correction) => correction && !matches.has(correction));
    if (match) matches.set(match, one);
  }
  return matches;
}
