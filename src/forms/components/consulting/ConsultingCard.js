import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../../components/AppText';
import Card from '../../../components/Card';
import Chip from '../../../components/Chip';
import Column from '../../../components/Column';
import Fact from '../../../components/Fact';
import Row from '../../../components/Row';
import Touchable from '../../../components/Touchable';
import wholeDates from '../../../components/wholeDates';
import useFormat from '../../../hooks/useFormat';
import { spacing } from '../../../theme';
import { sessionTitle } from '../../../utils/i18n/consulting';
import PhotoStrip from '../photos/PhotoStrip';
import VoidedCard from '../voids/VoidedCard';
import ReadMark from './ReadMark';

const PREVIEW_LINES = 3;

/** A consulting record in a list, with the start of what was found and recommended. */
export default function ConsultingCard({ session, underDayHeading, onPress }) {
  const { t } = useTranslation('consulting');
  const format = useFormat();
  if (session.voided) {
    const title = session.withheld ? t('common:routes.ConsultingRecord') : sessionTitle(session, t);
    return <VoidedCard record={session} details={session.officerName} {...{ title, onPress }} />;
  }
  const toDo = (session.thingsToDo ?? []).filter(({ state }) => state === 'open');
  const passages = [
    [t('fields.findings'), session.findings.trim()],
    [t('fields.recommendations'), session.recommendations.trim()],
    [t('things.title'), toDo.map(({ text }) => `• ${text}`).join('\n')],
  ].filter(([, text]) => text);
  return (
    <Card tone={session.final ? 'good' : 'info'}>
      <Touchable onPress={() => onPress()} style={styles.summary}>
        <Column gap="xs">
          <AppText variant="cardTitle">{sessionTitle(session, t)}</AppText>
          <AppText variant="secondary">
            {session.officerName}
            {!underDayHeading && wholeDates(` · ${format.day(session.date)}`)}
          </AppText>
        </Column>
        {passages.map(([label, text]) => (
          <Fact key={label} label={label}>
            <AppText numberOfLines={PREVIEW_LINES}>{text}</AppText>
          </Fact>
        ))}
        <Row>
          <Chip
            label={t('common:routes.ConsultingRecord')}
            tone="info"
            icon="message-square"
            outlined
          />
          {session.final && <Chip label={t('marks.final')} tone="good" />}
          {session.edited && <Chip label={t('marks.edited')} icon="edit-2" outlined />}
          <ReadMark unread={!session.readAt} />
        </Row>
      </Touchable>
      {session.photoIds.length > 0 && (
        <View style={styles.photos}>
          <PhotoStrip photoIds={session.photoIds} label={t('common:routes.ConsultingRecord')} />
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  // It covers the card's padding, and leaves out the photos, which are buttons themselves.
  summary: { gap: spacing.sm, margin: -spacing.lg, padding: spacing.lg },
  photos: { marginTop: spacing.xs },
});
