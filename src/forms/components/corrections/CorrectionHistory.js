import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import AppText from '../../../components/AppText';
import Column from '../../../components/Column';
import MoreButton from '../../../components/MoreButton';
import wholeDates from '../../../components/wholeDates';
import { useOlderHistory } from '../../../hooks/corrections';
import useFormat from '../../../hooks/useFormat';
import { colors, spacing } from '../../../theme';
import { eventTitle } from '../../../utils/i18n/corrections';
import PhotoStrip from '../photos/PhotoStrip';

function Entry({ entry }) {
  const { kind, at, actorName, note, photoIds, correctBy } = entry;
  const { t } = useTranslation('corrections');
  const format = useFormat();
  const title = eventTitle(entry, t);
  const day = kind !== 'met' && correctBy && t('correctBy', { day: format.day(correctBy) });
  return (
    <Column gap="xs" style={styles.entry}>
      <AppText variant="label">{title}</AppText>
      <AppText variant="secondary">
        {wholeDates([actorName, format.dateTime(at), day].filter(Boolean).join(' · '))}
      </AppText>
      {Boolean(note) && <AppText selectable>{note}</AppText>}
      <PhotoStrip photoIds={photoIds} label={title} />
    </Column>
  );
}

export default function CorrectionHistory({ correction }) {
  const older = useOlderHistory(correction);
  const oldestFirst = [...older.items].reverse().concat(correction.history);
  return (
    <>
      <MoreButton query={older} compact />
      {oldestFirst.map((entry) => (
        <Entry key={entry.revision} entry={entry} />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  entry: { paddingLeft: spacing.md, borderLeftWidth: 2, borderLeftColor: colors.border },
});
