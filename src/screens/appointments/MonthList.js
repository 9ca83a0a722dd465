import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { inOrderOfVisits, isAppointment } from '../../../rules/visits/agenda.js';
import Column from '../../components/Column';
import DatePill from '../../components/DatePill';
import EmptyState from '../../components/EmptyState';
import PagedList from '../../components/PagedList';
import WithDetail from '../../components/WithDetail';
import { useAppointments } from '../../hooks/appointments';
import useFormat from '../../hooks/useFormat';
import useSelection from '../../hooks/useSelection';
import useWideScreen from '../../hooks/useWideScreen';
import { useVisitsIn } from '../../hooks/visits';
import PlannedVisit, { placeOfVisit } from '../visits/PlannedVisit';
import ListedAppointment from './ListedAppointment';
import { ScheduleTableHeader, ScheduleTableRow, VisitPreview } from './ScheduleTable';

/** The query for a month's appointments, with its planned visits among them. */
function useMonth(month) {
  const { timeZone } = useFormat();
  const query = useAppointments({ month });
  const plans = useVisitsIn(month);
  const visits = inOrderOfVisits(plans.items, query.items, timeZone);
  // Plans past the last appointment fetched wait for their page, so that no row comes between.
  const end = query.hasNextPage ? visits.map(isAppointment).lastIndexOf(true) + 1 : visits.length;
  const plansAlone = !query.data && query.error && visits.length > 0;
  const kept = plansAlone && { data: visits, dataUpdatedAt: plans.dataUpdatedAt };
  return { ...query, ...kept, items: visits.slice(0, end) };
}

export default function MonthList({ month, role }) {
  const { t } = useTranslation('appointments');
  const navigation = useNavigation();
  const format = useFormat();
  const query = useMonth(month);
  const isOfficer = role === 'officer';
  const isTable = useWideScreen() && isOfficer;
  const open = (visit) => navigation.navigate(...placeOfVisit(visit));
  const selection = useSelection(query.items, open, isOfficer);
  const { chosen, press, clear } = selection;

  function renderItem({ item, index }) {
    if (isTable) {
      return <ScheduleTableRow visit={item} isChosen={item.id === chosen?.id} onPress={press} />;
    }
    const { date } = item;
    const label =
      date === format.today() ? t('today', { day: format.day(date) }) : format.dayWithWeekday(date);
    return (
      <Column gap="sm">
        {query.items[index - 1]?.date !== date && <DatePill label={label} />}
        {isAppointment(item) ? (
          <ListedAppointment appointment={item} named={isOfficer} underDate />
        ) : (
          <PlannedVisit visit={item} />
        )}
      </Column>
    );
  }

  return (
    <WithDetail
      selection={selection}
      detail={
        chosen && <VisitPreview key={chosen.id} visit={chosen} onOpen={open} onClose={clear} />
      }
    >
      <PagedList
        query={query}
        renderItem={renderItem}
        header={isTable && query.items.length > 0 && <ScheduleTableHeader />}
        gap={isTable ? null : 'md'}
        empty={<EmptyState icon="calendar" title={t('empty.title')} message={t(`empty.${role}`)} />}
      />
    </WithDetail>
  );
}
