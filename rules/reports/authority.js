/** Whether a report speaks for the office: only then does it replace or close an officer's word. */
export const isByOfficer = (report) => report.type !== 'self' && !report.byConsultant;
