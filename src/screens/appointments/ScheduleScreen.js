import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { addMonths } from '../../../rules/calendar.js';
import ActionBar from '../../components/ActionBar';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import Column from '../../components/Column';
import DatePill from '../../components/DatePill';
import EmptyState from '../../components/EmptyState';
import Page from '../../components/Page';
import PagedList from '../../components/PagedList';
import Row from '../../components/Row';
import { useAppointments } from '../../hooks/appointments';
import useFormat from '../../hooks/useFormat';
import { useUser } from '../../stores/session';
import ListedAppointment from './ListedAppointment';
import ShareProgress from '../consulting/ShareProgress';

const MONTH = /^2\d{3}-(0[1-9]|1[0-2])$/;

function MonthList({ month, role }) {
  const { t } = useTranslation('appointments');
  const format = useFormat();
  const query = useAppointments({ month });

  function renderItem({ item, index }) {
    const day = format.dayOf(item.startsAt);
    const previous = query.items[index - 1];
    const startsDay = !previous || format.dayOf(previous.startsAt) !== day;
    const label =
      day === format.today() ? t('today', { day: format.day(day) }) : format.dayWithWeekday(day);
    return (
      <Column gap="sm">
        {startsDay && <DatePill label={label} />}
        <ListedAppointment appointment={item} named={role === 'officer'} underDate />
      </Column>
    );
  }

  return (
    <PagedList
      query={query}
      renderItem={renderItem}
      empty={<EmptyState icon="calendar" title={t('empty.title')} message={t(`empty.${role}`)} />}
    />
  );
}

export default function ScheduleScreen({ navigation, route }) {
  const { t } = useTranslation('appointments');
  const format = useFormat();
  const { role } = useUser();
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
      actions={<ShareProgress variant="quiet" iconOnly />}
      scroll={false}
      narrow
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
