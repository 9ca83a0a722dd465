import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import AppText from '../../../components/AppText';
import Column from '../../../components/Column';
import Icon from '../../../components/Icon';
import Row from '../../../components/Row';
import wholeDates from '../../../components/wholeDates';
import useFormat from '../../../hooks/useFormat';
import { spacing } from '../../../theme';
import { thingRemark } from '../../../utils/i18n/consulting';
import PhotoStrip from '../photos/PhotoStrip';

const LOOKS = {
  open: { name: 'circle', tone: 'neutral' },
  ticked: { name: 'check-circle', tone: 'good' },
  done: { name: 'check-circle', tone: 'good' },
  dropped: { name: 'minus-circle', tone: 'neutral' },
};

/** Things to do, each with what has become of it and the operator's photos. */
export default function ThingList({ things }) {
  const { t } = useTranslation('consulting');
  const format = useFormat();
  return things.map((thing) => (
    <Row key={thing.id} role="group" aria-label={thing.text} wrap={false} align="flex-start">
      <Icon {...LOOKS[thing.status]} style={styles.icon} />
      <Column gap="xs" style={styles.words}>
        <AppText selectable>{thing.text}</AppText>
        <AppText variant="secondary">{wholeDates(thingRemark(thing, t, format))}</AppText>
        <PhotoStrip photoIds={thing.photoIds} label={thing.text} />
      </Column>
    </Row>
  ));
}

const styles = StyleSheet.create({
  icon: { marginTop: spacing.xs / 2 },
  words: { flex: 1 },
});
