import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Button from '../../components/Button';
import ButtonRow from '../../components/ButtonRow';
import Chip from '../../components/Chip';
import Column from '../../components/Column';
import EmptyState from '../../components/EmptyState';
import IdentityHeader from '../../components/IdentityHeader';
import Notice from '../../components/Notice';
import Page from '../../components/Page';
import QueryState from '../../components/QueryState';
import Row from '../../components/Row';
import Section from '../../components/Section';
import { useDashboard } from '../../hooks/dashboard';
import useGovernmentName from '../../hooks/useGovernmentName';
import { useUser } from '../../stores/session';
import VoidRequests from '../voids/VoidRequests';
import { ConsultingFigures, KeyFigures } from './AreaFigures';
import IneligiblePremises from './IneligiblePremises';
import ServerNotices from '../admin/ServerNotices';
import OpenDrafts from '../outbox/OpenDrafts';
import OutboxBanner from '../outbox/OutboxBanner';

const PLACES = {
  PremisesList: 'map-pin',
  ConsultingList: 'message-square',
  Schedule: 'calendar',
  Reports: 'file-text',
};

function NoPremises({ isAdmin, navigation }) {
  const { t } = useTranslation('dashboard');
  const load = () => navigation.navigate('AdminImport');
  const add = () => navigation.navigate('AdminPremises', { id: 'new' });
  return (
    <EmptyState
      icon="map-pin"
      title={t('firstPremises.title')}
      message={t(isAdmin ? 'firstPremises.forAdmin' : 'firstPremises.forOfficer')}
      action={
        isAdmin && (
          <>
            <Button icon="upload" label={t('premises:list.import')} onPress={load} />
            <Button variant="quiet" icon="plus" label={t('firstPremises.add')} onPress={add} />
          </>
        )
      }
    />
  );
}

function NumberClaims({ count, navigation }) {
  const { t } = useTranslation('dashboard');
  if (!count) return null;
  const open = () => navigation.navigate('PremisesList', { numberClaimed: 'true' });
  const settle = <Button compact variant="secondary" label={t('settle')} onPress={open} />;
  return (
    <Notice tone="attention" actions={settle}>
      {t('numberClaims', { count })}
    </Notice>
  );
}

export default function OfficerDashboardScreen({ navigation }) {
  const { t } = useTranslation('dashboard');
  const { displayName, isAdmin } = useUser();
  const governmentName = useGovernmentName();
  const query = useDashboard();
  const places = { ...PLACES, ...(isAdmin && { Admin: 'sliders' }) };

  const header = (
    <IdentityHeader title={governmentName} subtitle={displayName}>
      <Row>
        <Chip outlined tone="action" label={t(`common:role.${isAdmin ? 'admin' : 'officer'}`)} />
        {query.data && (
          <Chip outlined label={t('premisesCount', { count: query.data.premisesCount })} />
        )}
      </Row>
    </IdentityHeader>
  );

  return (
    <Page title={t('common:routes.OfficerDashboard')} header={header} onRefresh={query.refetch}>
      <OutboxBanner />
      {isAdmin && <ServerNotices />}
      <OpenDrafts />
      {isAdmin && <VoidRequests />}
      <QueryState
        query={query}
        isEmpty={(figures) => figures.premisesCount === 0}
        empty={<NoPremises {...{ isAdmin, navigation }} />}
      >
        {(figures) => (
          <>
            <NumberClaims count={figures.numberClaimCount} navigation={navigation} />
            <KeyFigures figures={figures} />
            <Row gap="lg" align="flex-start">
              <Column style={styles.half}>
                <IneligiblePremises figures={figures} />
              </Column>
              <Column style={styles.half}>
                <ConsultingFigures figures={figures} />
              </Column>
            </Row>
          </>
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

const styles = StyleSheet.create({
  half: { flexGrow: 1, flexShrink: 1, flexBasis: 320 },
});
