import { useTranslation } from 'react-i18next';
import MoreButton from '../../components/MoreButton';
import Section from '../../components/Section';
import ReportCard from '../../forms/components/reports/ReportCard';
import { useReports } from '../../hooks/reports';

const PAGE_SIZE = 5;

/** For a lead officer: the reports whose authors have asked that they be voided, if any. */
export default function VoidRequests() {
  const { t } = useTranslation('voids');
  const query = useReports({ voidRequested: true, limit: PAGE_SIZE });
  if (query.items.length === 0) return null;
  return (
    <Section title={t('request.list')}>
      {query.items.map((report) => (
        <ReportCard key={report.id} report={report} showPremises />
      ))}
      <MoreButton query={query} label={t('request.more')} />
    </Section>
  );
}
