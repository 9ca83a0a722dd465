import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import { useDraftActions } from '../../hooks/outbox';
import { showToast } from '../../stores/toast';

export default function SendNowButton(props) {
  const { t } = useTranslation('outbox');
  const drafts = useDraftActions();
  const [isTrying, setTrying] = useState(false);

  async function tryNow() {
    setTrying(true);
    await drafts.sendNow();
    setTrying(false);
    if (drafts.isWaiting()) showToast(t('toast.stillWaiting'), 'attention');
  }

  return <Button icon="send" label={t('sendNow')} busy={isTrying} onPress={tryNow} {...props} />;
}
