import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import Checkbox from '../../components/Checkbox';
import { useUser } from '../../stores/session';
import { changeSettings, useSettings } from '../../stores/settings';
import { reportError } from '../../platform/crashReports';
import { canUnlock, confirmOwner } from '../../platform/deviceUnlock';
import { showToast } from '../../stores/toast';

export default function UnlockSetting() {
  const { t } = useTranslation('accounts');
  const user = useUser();
  const isOn = useSettings((settings) => settings.unlockUserId === user.id);
  const [offered, setOffered] = useState(false);
  useEffect(() => {
    canUnlock().then(setOffered, reportError);
  }, []);

  // It is tried before it is turned on, so that nobody finds out in a basement that it fails.
  async function turn(on) {
    if (on && !(await confirmOwner(t('unlock.prompt'))))
      showToast(t('unlock.notConfirmed'), 'fail');
    else await changeSettings({ unlockUserId: on ? user.id : null });
  }

  if (!offered && !isOn) return null;
  return (
    <Checkbox
      asSwitch
      label={t('unlock.setting')}
      description={t('unlock.settingHelp')}
      value={isOn}
      onChange={turn}
    />
  );
}
