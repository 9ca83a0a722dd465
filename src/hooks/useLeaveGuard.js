import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { confirm } from '../utils/confirm';
import { warnBeforeClosing } from '../utils/browserPage';

/** Asks before unsaved typing is left behind. Call the result before leaving after a save. */
export default function useLeaveGuard(dirty) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const allowed = useRef(false);

  usePreventRemove(dirty, async ({ data }) => {
    const question = {
      title: t('leave.title'),
      message: t('leave.message'),
      confirmLabel: t('leave.confirm'),
      cancelLabel: t('leave.cancel'),
      danger: true,
    };
    if (allowed.current || (await confirm(question))) navigation.dispatch(data.action);
  });

  useEffect(() => {
    allowed.current = false;
    return dirty ? warnBeforeClosing() : undefined;
  }, [dirty]);

  return () => {
    allowed.current = true;
  };
}
