import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import Notice from '../../components/Notice';
import { useHasUnstoredEntries, useOutbox } from '../../hooks/outbox';
import NotStoredNotice from './NotStoredNotice';
import ResentNotice from './ResentNotice';
import SendNowButton from './SendNowButton';

/** Says on the main screens that something has not reached the server. */
export default function OutboxBanner() {
  const { t } = useTranslation('outbox');
  const navigation = useNavigation();
  const entries = useOutbox();
  const hasUnstored = useHasUnstoredEntries();
  const stuck = entries.filter(({ state }) => state !== 'queued').length;
  const waiting = entries.length - stuck;

  const actions = (
    <>
      {waiting > 0 && <SendNowButton compact variant="secondary" />}
      <Button
        compact
        variant={stuck > 0 ? 'secondary' : 'quiet'}
        label={t('banner.open')}
        onPress={() => navigation.navigate('Outbox')}
      />
    </>
  );
  return (
    <>
      <ResentNotice />
      {hasUnstored && <NotStoredNotice />}
      {stuck > 0 && (
        <Notice tone="fail" title={t('banner.stuck', { count: stuck })} actions={actions}>
          {waiting > 0 && t('banner.waiting', { count: waiting })}
        </Notice>
      )}
      {stuck === 0 && waiting > 0 && (
        <Notice
          tone="attention"
          icon="upload-cloud"
          title={t('banner.waiting', { count: waiting })}
          actions={actions}
        />
      )}
    </>
  );
}
