/** The kind of entry that a move to each status leaves in a correction's history. */
export const ENTRY_KINDS = { fixed: 'fixed', verified: 'verified', open: 'reopened' };

export const FINDING_KINDS = ['found', 'correctedOnSite'];

/** The reports that found the item short while this correction was open, the earliest first. */
export const findingReportIds = ({ history }) =>
  history.filter(({ kind }) => FINDING_KINDS.includes(kind)).map(({ reportId }) => reportId);
