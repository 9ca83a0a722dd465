import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { isEditable } from '../../../rules/appointments/transitions.js';
import { programmeProgress } from '../../../rules/consulting/progress.js';
import { LONG_TEXT_LIMIT, PHOTOS_PER_SESSION } from '../../../rules/limits.js';
import Card from '../../components/Card';
import FormField from '../../components/FormField';
import { useAppointmentsAt } from '../../hooks/appointments';
import { useEarlierPhotos, useProgrammes } from '../../hooks/consulting';
import { spacing } from '../../theme';
import useWideScreen from '../../hooks/useWideScreen';
import AssessmentLink from './AssessmentLink';
import LastAdvice from './LastAdvice';
import PairsField from './PairsField';
import Shortfalls from './Shortfalls';
import ThingsField from './ThingsField';
import useSuggestions from './useSuggestions';
import VisitFields from './VisitFields';
import PhotoField from '../photos/PhotoField';

const UNKNOWN_PROGRESS = programmeProgress([]);

const soonestFirst = (one, other) => (one.startsAt < other.startsAt ? -1 : 1);

const Photos = ({ value, ref, onBlur, error, ...props }) => (
  <PhotoField photoIds={value} {...props} />
);

/** The fields of a consulting record. None of them needs the server; what it knows only helps. */
export default function ConsultingForm({ form, premises, amending }) {
  const { t } = useTranslation('consulting');
  const wide = useWideScreen();
  const known = useProgrammes(premises.id).data;
  const progress = known ?? UNKNOWN_PROGRESS;
  const earlierPhotos = useEarlierPhotos(premises.id);
  const items = useAppointmentsAt(premises.id);
  const appointments = items.filter(isEditable).sort(soonestFirst);
  useSuggestions(form, { progress, appointments });

  const passage = (name) => (
    <FormField
      {...form.field(name)}
      label={t(`fields.${name}`)}
      limit={LONG_TEXT_LIMIT}
      multiline
      inputStyle={styles.passage}
    />
  );

  return (
    <View style={[styles.parts, wide && styles.sideBySide]}>
      <Card style={[styles.part, wide && styles.side]}>
        <VisitFields
          {...{ form, progress, appointments }}
          suggests={!amending}
          isKnown={Boolean(known)}
        />
      </Card>
      <Card style={[styles.part, wide && styles.main]}>
        {!amending && <LastAdvice form={form} progress={progress} />}
        <Shortfalls form={form} premisesId={premises.id} />
        {passage('findings')}
        {passage('recommendations')}
        <ThingsField form={form} progress={amending ? undefined : known} />
        <FormField
          {...form.field('photoIds')}
          as={Photos}
          label={t('common:routes.ConsultingRecord')}
          premisesId={premises.id}
          limit={PHOTOS_PER_SESSION}
        />
        <PairsField form={form} earlierPhotos={earlierPhotos} />
        <AssessmentLink form={form} premises={premises} />
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  parts: { gap: spacing.lg },
  sideBySide: { flexDirection: 'row', alignItems: 'flex-start' },
  part: { gap: spacing.lg },
  side: { flex: 2 },
  main: { flex: 3 },
  passage: { minHeight: 160 },
});
