/** The days that a designation covers, or '' when it has none. `t` is of its namespace. */
export function termText({ designatedFrom, validUntil }, t, format) {
  if (!validUntil) return '';
  const until = format.day(validUntil);
  return designatedFrom
    ? t('term', { from: format.day(designatedFrom), until })
    : t('until', { until });
}
