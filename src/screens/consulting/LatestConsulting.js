import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import Section from '../../components/Section';
import ConsultingCard from '../../forms/components/consulting/ConsultingCard';
import { useLatestSession } from '../../hooks/consulting';
import { useHistory } from '../../hooks/history';
import { useUser } from '../../stores/session';

/** The operator's newest consulting record, if there is one, and the way to their history. */
export default function LatestConsulting() {
  const { t } = useTranslation('consulting');
  const navigation = useNavigation();
  const { premisesId } = useUser();
  const session = useLatestSession(premisesId).data;
  const { unread } = useHistory(premisesId, 1);
  const toHistory = (
    <Button
      variant="secondary"
      icon={unread > 0 ? 'bell' : 'clock'}
      label={unread > 0 ? t('history.openWithNew', { unread }) : t('common:routes.History')}
      onPress={() => navigation.navigate('History')}
    />
  );
  if (!session) return unread > 0 && toHistory;
  return (
    <Section title={t('history.latest')}>
      <ConsultingCard
        session={session}
        onPress={() => navigation.navigate('ConsultingRecord', { id: session.id })}
      />
      {toHistory}
    </Section>
  );
}
