import { useState } from 'react';
import Button from '../../../components/Button';
import { useDraftActions } from '../../../hooks/useDrafts';
import { showToast } from '../../../utils/toast';
import useTranslation from '../../../utils/useTranslation';

export default function SendNowButton(props) {
  const { t } = useTranslation('sync');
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
