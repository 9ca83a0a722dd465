import { useTranslation } from 'react-i18next';
import Notice from '../../components/Notice';
import { useSender } from '../../hooks/letters';

const THIS_COMPUTER = /^https?:\/\/(localhost|127\.[\d.]+|\[::1\])(:|$)/;

export default function LocalAddressNotice() {
  const { t } = useTranslation('letters');
  const { webAddress } = useSender();
  if (!THIS_COMPUTER.test(webAddress)) return null;
  return (
    <Notice tone="attention" title={t('localAddress.title')}>
      {t('localAddress.message', { address: webAddress })}
    </Notice>
  );
}
