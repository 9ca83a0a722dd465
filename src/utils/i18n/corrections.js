// `t` is of the corrections namespace.

export const eventTitle = ({ kind, reportType }, t) =>
  t(`event.${kind}`, { source: reportType && t(`common:assessmentType.${reportType}`) });

/** What a user decides on when they move a correction, for a conflict's notice. */
export const correctionFacts = (t, format) => (correction) => {
  const latest = correction.history.at(-1);
  return {
    [t('facts.status')]: t(`status.${correction.status}`),
    [t('facts.correctBy')]: correction.correctBy && format.day(correction.correctBy),
    [t('facts.latest')]: [eventTitle(latest, t), format.dateTime(latest.at), latest.note]
      .filter(Boolean)
      .join(' · '),
  };
};
