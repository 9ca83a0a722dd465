import { useTranslation } from 'react-i18next';
import ActionBar from '../../components/ActionBar';
import AppText from '../../components/AppText';
import Column from '../../components/Column';
import { PrintButton } from '../../components/DocumentButtons';
import DocumentSheet from '../../components/DocumentSheet';
import Fact from '../../components/Fact';
import Page from '../../components/Page';
import QueryState, { hasData } from '../../components/QueryState';
import { CLOSING_CSS, closingHtml } from '../../exporters/consulting/closingHtml';
import { photoIdsIn } from '../../exporters/consulting/consultingParts';
import PairsPart from '../../forms/components/consulting/PairsPart';
import SheetPart from '../../forms/components/consulting/SheetPart';
import ThingList from '../../forms/components/consulting/ThingList';
import { useClosingReport } from '../../hooks/enrolments';
import { photosForPrint } from '../../hooks/photos';
import useFormat from '../../hooks/useFormat';
import useGovernmentName from '../../hooks/useGovernmentName';
import describeClosing from '../../utils/i18n/closingReport';

function Visit({ visit: { heading, officerName, findings, recommendations } }) {
  const { t } = useTranslation('consulting');
  return (
    <Column gap="xs">
      <AppText bold level={4}>{`${heading} · ${officerName}`}</AppText>
      <AppText selectable>{findings}</AppText>
      {Boolean(recommendations.trim()) && (
        <Fact label={t('fields.recommendations')} value={recommendations} />
      )}
    </Column>
  );
}

export default function ClosingReportScreen({ route }) {
  const { t } = useTranslation();
  const format = useFormat();
  const issuer = useGovernmentName();
  const query = useClosingReport(route.params.id);
  const words = hasData(query) && describeClosing(query.data, t, format);
  const footer = words && (
    <ActionBar>
      <PrintButton
        variant="primary"
        title={`${words.title} ${query.data.enrolment.premisesName}`}
        issuer={issuer}
        css={CLOSING_CSS}
        photos={photosForPrint(photoIdsIn(words))}
        body={(photos) => closingHtml(words, photos)}
        printsScreen
      />
    </ActionBar>
  );

  return (
    <Page title={t('routes.ClosingReport')} desk narrow footer={footer}>
      <QueryState query={query}>
        {() => (
          <DocumentSheet title={words.title} fields={words.fields}>
            <SheetPart title={words.visitsTitle}>
              <Column gap="lg">
                {words.visits.map((visit) => (
                  <Visit key={visit.id} visit={visit} />
                ))}
              </Column>
            </SheetPart>
            {words.things.length > 0 && (
              <SheetPart title={words.thingsTitle}>
                <ThingList things={words.things} />
              </SheetPart>
            )}
            <PairsPart pairs={words.pairs} />
          </DocumentSheet>
        )}
      </QueryState>
    </Page>
  );
}
