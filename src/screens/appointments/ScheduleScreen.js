import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { addMonths } from '../../../rules/calendar.js';
import ActionBar from '../../components/ActionBar';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import Page from '../../components/Page';
import Row from '../../components/Row';
import useFormat from '../../hooks/useFormat';
import { usePlansVisits } from '../../hooks/visits';
import { useUser } from '../../stores/session';
import MonthList from './MonthList';
import ShareProgress from '../consulting/ShareProgress';
import ExportButton from '../exports/ExportButton';

const MONTH = /^2\d{3}-(0[1-9]|1[0-2])$/;

export default function ScheduleScreen({ navigation, route }) {
  const { t } = useTranslation('appointments');
  const format = useFormat();
  const { role } = useUser();
  const plansVisits = usePlansVisits();
  const thisMonth = format.today().slice(0, 7);
  const month = MONTH.test(route.params?.month) ? route.params.month : thisMonth;

  const turn = (count) =>
    navigation.setParams({ month: addMonths(`${month}-01`, count).slice(0, 7) });

  const turnButton = (count, label, icon) => (
    <Button label={t(label)} icon={icon} iconOnly variant="secondary" onPress={() => turn(count)} />
  );

  return (
    <Page
      title={t('common:routes.Schedule')}
      actions={
        <>
          <ExportButton
            names={plansVisits ? ['appointments', 'visits'] : ['appointments']}
            filters={{ month }}
          />
          <ShareProgress variant="quiet" iconOnly />
        </>
      }
      scroll={false}
      narrow={role !== 'officer'}
      toolbar={
        <Row wrap={false}>
          {turnButton(-1, 'previousMonth', 'chevron-left')}
          <AppText variant="cardTitle" align="center" aria-live="polite" style={styles.month}>
            {format.month(month)}
          </AppText>
          {month !== thisMonth && (
            <Button
              compact
              variant="quiet"
              label={t('thisMonth')}
              onPress={() => navigation.setParams({ month: thisMonth })}
            />
          )}
          {turnButton(1, 'nextMonth', 'chevron-right')}
        </Row>
      }
      footer={
        role === 'officer' && (
          <ActionBar>
            {plansVisits && (
              <Button
                variant="secondary"
                label={t('common:routes.PlanVisits')}
                onPress={() => navigation.navigate('PlanVisits')}
              />
            )}
            <Button
              label={t('form.new')}
              icon="plus"
              onPress={() => navigation.navigate('Appointment', { id: 'new' })}
            />
          </ActionBar>
        )
      }
    >
      <MonthList key={month} month={month} role={role} />
    </Page>
  );
}

const styles = StyleSheet.create({
  month: { flex: 1 },
});
