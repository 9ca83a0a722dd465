import { useTranslation } from 'react-i18next';
import { usableFilters } from '../../../rules/reports/schemas.js';
import { usualPeriods } from '../../../rules/summary/periods.js';
import { SUMMARY_FILTERS } from '../../../rules/summary/schemas.js';
import useFormat from '../../hooks/useFormat';

/** The `filters` that a route's params come to, those of them `chosen`, and the `reader`'s words. */
export default function useSummaryView(params) {
  const { t, i18n } = useTranslation('summary');
  const format = useFormat();
  const chosen = usableFilters(params, SUMMARY_FILTERS);
  const filters = { ...usualPeriods(format.today()).twelveMonths, ...chosen };
  return { chosen, filters, reader: { t, format, language: i18n.language } };
}
