import { useNavigation } from '@react-navigation/native';
import Column from '../../components/Column';
import DatePill from '../../components/DatePill';
import ReportCard from '../../forms/components/reports/ReportCard';
import ConsultingCard from '../../forms/components/consulting/ConsultingCard';
import ReadMark from '../../forms/components/consulting/ReadMark';
import useFormat from '../../hooks/useFormat';

/** One entry of a premises' history, under a date pill if it is the first of its day. */
export default function TimelineRow({ entry, previous, level }) {
  const { kind, id, day, unread, record } = entry;
  const format = useFormat();
  const navigation = useNavigation();
  return (
    <Column>
      {day !== previous?.day && <DatePill label={format.dayWithWeekday(day)} level={level} />}
      {kind === 'report' ? (
        <ReportCard report={record} underDayHeading>
          {record.type !== 'self' && <ReadMark unread={unread} />}
        </ReportCard>
      ) : (
        <ConsultingCard
          session={record}
          underDayHeading
          onPress={() => navigation.navigate('ConsultingRecord', { id })}
        />
      )}
    </Column>
  );
}
