import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { isAppointment, isMade } from '../../../rules/visits/agenda.js';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import CallButton from '../../components/CallButton';
import Row from '../../components/Row';
import RuledCard from '../../components/RuledCard';
import Touchable from '../../components/Touchable';
import { AppointmentChip } from '../../forms/components/appointments/AppointmentCard';
import { useStartAssessment } from '../../hooks/assessments';
import useFormat from '../../hooks/useFormat';
import { useIsWaiting } from '../../hooks/visits';
import { colors, layout, radius, spacing, tones } from '../../theme';
import { purposeOf } from '../../utils/i18n/visits';
import { placeOfVisit, PlanChip } from '../visits/PlannedVisit';

const SHOWN = 10;

function Visit({ visit, number, namesOfficer, onStart }) {
  const { t } = useTranslation('visits');
  const format = useFormat();
  const navigation = useNavigation();
  const { premisesId, premisesName, address, phone } = visit;
  const isWaiting = useIsWaiting(visit);
  const isBooked = isAppointment(visit);
  const isOver = isMade(visit) || isWaiting;
  const about = [
    isBooked && format.time(visit.startsAt),
    purposeOf(visit, t),
    namesOfficer && visit.officerName,
  ];

  return (
    <Row gap="xs" justify="flex-end">
      <Touchable
        role="link"
        onPress={() => navigation.navigate(...placeOfVisit(visit))}
        style={styles.place}
      >
        <View style={[styles.number, isOver && styles.over]}>
          <AppText variant="label" bold>
            {number}
          </AppText>
        </View>
        <View style={styles.words}>
          <AppText bold>{premisesName}</AppText>
          {address ? <AppText variant="secondary">{address}</AppText> : null}
          <AppText variant="secondary">{about.filter(Boolean).join(' · ')}</AppText>
          {isBooked && <AppointmentChip appointment={visit} />}
          {!isBooked && (isOver || visit.date !== format.today()) && <PlanChip visit={visit} />}
        </View>
      </Touchable>
      {!isOver && <CallButton phone={phone} name={premisesName} />}
      {!isOver && !isBooked && (
        <Button
          compact
          variant="secondary"
          label={t('start')}
          accessibilityLabel={`${t('start')}: ${premisesName}`}
          onPress={() =>
            onStart({ premises: { id: premisesId, name: premisesName }, type: visit.type })
          }
        />
      )}
    </Row>
  );
}

export default function DayVisits({ agenda: { visits, next }, namesOfficer }) {
  const { t } = useTranslation('dashboard');
  const format = useFormat();
  const start = useStartAssessment();
  const [showsAll, setShowsAll] = useState(false);
  const shown = showsAll ? visits : visits.slice(0, SHOWN);
  return (
    <RuledCard>
      {visits.length === 0 && (
        <AppText>{t(namesOfficer ? 'today.noVisits' : 'today.noneOfMine')}</AppText>
      )}
      {shown.map((visit, index) => (
        <Visit key={visit.id} {...{ visit, namesOfficer }} number={index + 1} onStart={start} />
      ))}
      {shown.length < visits.length && (
        <Button
          compact
          variant="quiet"
          label={t('seeAll', { number: visits.length })}
          onPress={() => setShowsAll(true)}
        />
      )}
      {next && (
        <AppText variant="secondary">
          {t('today.next', { count: next.count, day: format.dayWithWeekday(next.date) })}
        </AppText>
      )}
    </RuledCard>
  );
}

const styles = StyleSheet.create({
  place: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 160,
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: spacing.sm,
    minHeight: layout.target,
  },
  number: {
    minWidth: 26,
    alignItems: 'center',
    paddingVertical: 2,
    borderRadius: radius.pill,
    backgroundColor: tones.action.wash,
  },
  over: { backgroundColor: colors.mint },
  words: { flex: 1, gap: 2 },
});
