import { useTranslation } from 'react-i18next';
import AppText from '../../../components/AppText';
import Card from '../../../components/Card';
import Chip from '../../../components/Chip';
import wholeDates from '../../../components/wholeDates';
import useFormat from '../../../hooks/useFormat';

/** A voided record in a list. One that is withheld from the reader has nothing to open. */
export default function VoidedCard({ record, title, details, onPress }) {
  const { t } = useTranslation('voids');
  const format = useFormat();
  const { at, by, reason } = record.voided;
  return (
    <Card tone="neutral" onPress={record.withheld ? undefined : onPress}>
      <AppText variant="cardTitle" tone="neutral">
        {title}
      </AppText>
      {details ? <AppText variant="secondary">{wholeDates(details)}</AppText> : null}
      <Chip label={t('voided')} icon="slash" />
      <AppText variant="secondary">
        {wholeDates(t(by ? 'voidedBy' : 'voidedOn', { by, date: format.date(at) }))}
      </AppText>
      {reason ? <AppText numberOfLines={3}>{reason}</AppText> : null}
    </Card>
  );
}
