import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { agendaOf, inOrderOfVisits, onDaysMade } from '../../../rules/visits/agenda.js';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import Checkbox from '../../components/Checkbox';
import Column from '../../components/Column';
import QueryState from '../../components/QueryState';
import Row from '../../components/Row';
import { useToday } from '../../hooks/dashboard';
import useFormat from '../../hooks/useFormat';
import { useCurrentVisits, usePlansVisits } from '../../hooks/visits';
import { useUser } from '../../stores/session';
import { changeSettings, useSettings } from '../../stores/settings';
import { layout } from '../../theme';
import OfflineCopyStatus from '../premises/OfflineCopyStatus';
import DayVisits from './DayVisits';
import Halves from './Halves';
import Tasks from './Tasks';

function Part({ title, action, children }) {
  return (
    <Column gap="xs">
      <Row justify="space-between" style={styles.head}>
        <AppText bold level={3}>
          {title}
        </AppText>
        {action}
      </Row>
      {children}
    </Column>
  );
}

export default function Today() {
  const { t } = useTranslation('dashboard');
  const navigation = useNavigation();
  const format = useFormat();
  const user = useUser();
  const plansVisits = usePlansVisits();
  const isEveryones = useSettings((settings) => settings.everyonesDayFor === user.id);
  const forOfficer = isEveryones ? undefined : user.id;
  const day = useToday();
  const plans = useCurrentVisits();
  // Every visit that a consultant may see is at a premises of theirs, whoever proposed it.
  const showsAll = isEveryones || user.isConsultant;

  function agendaWith(planned, booked) {
    const { timeZone } = format;
    const visits = inOrderOfVisits(onDaysMade(planned, timeZone), booked, timeZone);
    return agendaOf(
      visits.filter(({ officerId }) => showsAll || officerId === user.id),
      format.today(),
    );
  }

  const plan = plansVisits && (
    <Button
      compact
      variant="quiet"
      icon="plus"
      label={t('common:routes.PlanVisits')}
      onPress={() => navigation.navigate('PlanVisits')}
    />
  );
  const onDevice = { items: [], isOffline: Boolean(day.error), refetch: day.refetch };

  return (
    <Column gap="xs">
      <Row justify="space-between">
        <View>
          <AppText variant="title" level={2}>
            {t('today.title')}
          </AppText>
          <AppText variant="secondary">{format.dayWithWeekday(format.today())}</AppText>
        </View>
        {!user.isConsultant && (
          <Checkbox
            asSwitch
            label={t('today.everyone')}
            value={isEveryones}
            onChange={(isOn) => changeSettings({ everyonesDayFor: isOn ? user.id : null })}
          />
        )}
      </Row>
      <QueryState quiet query={day}>
        {({ appointments, tasks }) => (
          <Halves>
            <Part title={t(isEveryones ? 'today.visits' : 'today.myVisits')} action={plan}>
              <QueryState quiet query={plans}>
                {(planned) => (
                  <DayVisits
                    agenda={agendaWith(planned, appointments)}
                    namesOfficer={isEveryones}
                  />
                )}
              </QueryState>
              <OfflineCopyStatus list={onDevice} plans={plans.data} />
            </Part>
            {plansVisits && (
              <Part title={t(isEveryones ? 'today.tasks' : 'today.myTasks')}>
                <Tasks groups={tasks[isEveryones ? 'everyone' : 'mine']} forOfficer={forOfficer} />
              </Part>
            )}
          </Halves>
        )}
      </QueryState>
    </Column>
  );
}

const styles = StyleSheet.create({ head: { minHeight: layout.target, alignContent: 'center' } });
