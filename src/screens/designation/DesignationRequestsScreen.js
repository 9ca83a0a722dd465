import { useTranslation } from 'react-i18next';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import Chip from '../../components/Chip';
import EmptyState from '../../components/EmptyState';
import Page from '../../components/Page';
import PagedList from '../../components/PagedList';
import Row from '../../components/Row';
import VerdictChip from '../../forms/components/reports/VerdictChip';
import { useWaitingRequests } from '../../hooks/designation';
import useFormat from '../../hooks/useFormat';

function RequestCard({ request, onPress }) {
  const { t } = useTranslation('designation');
  const format = useFormat();
  const { premisesName, renewsFrom, lastVerdict, lastType, lastTotal, note, createdAt } = request;
  return (
    <Card tone="info" onPress={onPress}>
      <AppText variant="cardTitle">{premisesName}</AppText>
      <Row>
        <Chip
          outlined
          tone="action"
          icon={null}
          label={t(renewsFrom ? 'request.renewal' : 'request.first')}
        />
        {lastVerdict && <VerdictChip verdict={lastVerdict} />}
        {lastVerdict && (
          <AppText>{`${t(`common:assessmentType.${lastType}`)} · ${lastTotal}`}</AppText>
        )}
      </Row>
      {Boolean(note) && <AppText numberOfLines={2}>{note}</AppText>}
      <AppText variant="secondary">{t('request.sentOn', { day: format.date(createdAt) })}</AppText>
    </Card>
  );
}

export default function DesignationRequestsScreen({ route, navigation }) {
  const { t } = useTranslation('designation');
  const query = useWaitingRequests(route.params?.forOfficer);
  const open = ({ premisesId }) => navigation.navigate('Designation', { id: premisesId });
  return (
    <Page title={t('common:routes.DesignationRequests')} narrow scroll={false}>
      <PagedList
        query={query}
        renderItem={({ item }) => <RequestCard request={item} onPress={() => open(item)} />}
        empty={
          <EmptyState icon="award" title={t('request.none')} message={t('request.whoApplies')} />
        }
      />
    </Page>
  );
}
