import { useTranslation } from 'react-i18next';
import ActionBar from '../components/ActionBar';
import AppText from '../components/AppText';
import Button from '../components/Button';
import { useNewRelease } from '../platform/releases';

/** Shown on main screens only, where no form is open. */
export default function ReleaseNotice() {
  const { t } = useTranslation('accounts');
  const takeUp = useNewRelease();
  if (!takeUp) return null;
  return (
    <ActionBar status={<AppText role="status">{t('release.ready')}</AppText>}>
      <Button compact variant="secondary" label={t('release.takeUp')} onPress={takeUp} />
    </ActionBar>
  );
}
