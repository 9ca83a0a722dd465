import { useTranslation } from 'react-i18next';
import { titleOf } from '../../../rules/accounts/roles.js';
import Button from '../../components/Button';
import ButtonRow from '../../components/ButtonRow';
import Chip from '../../components/Chip';
import EmptyState from '../../components/EmptyState';
import IdentityHeader from '../../components/IdentityHeader';
import Page from '../../components/Page';
import QueryState from '../../components/QueryState';
import Row from '../../components/Row';
import Section from '../../components/Section';
import { useDashboard } from '../../hooks/dashboard';
import { refreshAfter } from '../../hooks/refreshAfter';
import useGovernmentName from '../../hooks/useGovernmentName';
import { useUser } from '../../stores/session';
import { ConsultingFigures, KeyFigures } from './AreaFigures';
import Halves from './Halves';
import IneligiblePremises from './IneligiblePremises';
import Today from './Today';
import ServerNotices from '../admin/ServerNotices';
import OpenDrafts from '../outbox/OpenDrafts';
import OutboxBanner from '../outbox/OutboxBanner';
import SummaryButton from '../summary/SummaryButton';

const PLACES = {
  PremisesList: 'map-pin',
  ConsultingList: 'message-square',
  Schedule: 'calendar',
  Chase: 'phone',
  Reports: 'file-text',
};

const WHY_NONE = { admin: 'forAdmin', officer: 'forOfficer', consultant: 'forConsultant' };

function NoPremises({ user, navigation }) {
  const { t } = useTranslation('dashboard');
  const load = () => navigation.navigate('AdminImport');
  const add = () => navigation.navigate('AdminPremises', { id: 'new' });
  return (
    <EmptyState
      icon="map-pin"
      title={t('firstPremises.title')}
      message={t(`firstPremises.${WHY_NONE[titleOf(user)]}`)}
      action={
        user.isAdmin && (
          <>
            <Button icon="upload" label={t('premises:list.import')} onPress={load} />
            <Button variant="quiet" icon="plus" label={t('firstPremises.add')} onPress={add} />
          </>
        )
      }
    />
  );
}

export default function OfficerDashboardScreen({ navigation }) {
  const { t } = useTranslation('dashboard');
  const user = useUser();
  const { displayName, isAdmin } = user;
  const governmentName = useGovernmentName();
  const query = useDashboard();
  const places = { ...PLACES, ...(isAdmin && { Admin: 'sliders' }) };

  const header = (
    <IdentityHeader title={governmentName} subtitle={displayName}>
      <Row>
        <Chip outlined tone="action" label={t(`common:role.${titleOf(user)}`)} />
        {query.data && (
          <Chip outlined label={t('premisesCount', { count: query.data.premisesCount })} />
        )}
      </Row>
    </IdentityHeader>
  );

  return (
    <Page
      title={t('common:routes.OfficerDashboard')}
      header={header}
      onRefresh={() => refreshAfter('dashboard', 'planned-visits')}
    >
      <OutboxBanner />
      {isAdmin && <ServerNotices />}
      <OpenDrafts />
      {query.data?.premisesCount !== 0 && <Today />}
      <QueryState
        query={query}
        isEmpty={(figures) => figures.premisesCount === 0}
        empty={<NoPremises {...{ user, navigation }} />}
      >
        {(figures) => (
          <Section title={t('area')} action={<SummaryButton />}>
            <KeyFigures figures={figures} />
            <Halves>
              <IneligiblePremises figures={figures} />
              <ConsultingFigures figures={figures} />
            </Halves>
          </Section>
        )}
      </QueryState>
      <Section title={t('goTo')}>
        <ButtonRow>
          {Object.entries(places).map(([screen, icon]) => (
            <Button
              key={screen}
              variant="secondary"
              icon={icon}
              label={t([`common:navigation.${screen}`, `common:routes.${screen}`])}
              onPress={() => navigation.navigate(screen)}
            />
          ))}
        </ButtonRow>
      </Section>
    </Page>
  );
}
