import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { foldUnhyphenated } from '../../rules/text.js';
import { showToast } from '../stores/toast';
import Button from './Button';

// The first number only: an entry may list two, or end in a remark.
const diallable = (phone) => /\+?\d{3,}/.exec(foldUnhyphenated(phone).replace(/[().]/g, ''))?.[0];

/** Nothing, if `phone` holds no number. In a list, `name` says whom it calls. */
export default function CallButton({ phone, name }) {
  const { t } = useTranslation('premises');
  const number = diallable(phone);
  if (!number) return null;
  const call = () =>
    Linking.openURL(`tel:${number}`).catch(() => showToast(t('detail.cannotCall'), 'fail'));
  const label = [t('detail.call'), name].filter(Boolean).join(': ');
  return <Button variant="quiet" iconOnly icon="phone" label={label} onPress={call} />;
}
