const resultAt = (premises, prefix) => ({
  id: premises[`${prefix}ReportId`],
  type: premises[`${prefix}Type`],
  total: premises[`${prefix}Total`],
  verdict: premises[`${prefix}Verdict`],
  submittedAt: premises[`${prefix}SubmittedAt`],
});

/** The latest result, then the latest of an officer where that is another: it is never hidden. */
export function latestResults(premises) {
  const [last, officer] = [resultAt(premises, 'last'), resultAt(premises, 'officer')];
  return [last, officer.id !== last.id && officer].filter((result) => result?.id);
}
