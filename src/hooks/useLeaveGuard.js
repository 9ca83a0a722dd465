import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { warnBeforeClosing } from '../platform/browserPage';
import { confirm } from '../stores/confirm';
import { dialogUnderBack } from '../stores/dialogs';
import i18n from '../utils/i18n/index';

/** True when the user agrees to lose what they have typed. */
export const confirmLeaving = () =>
  confirm({
    title: i18n.t('leave.title'),
    message: i18n.t('leave.message'),
    confirmLabel: i18n.t('leave.confirm'),
    cancelLabel: i18n.t('leave.cancel'),
    danger: true,
  });

/**
 * Asks before unsaved typing is left behind, or asks `question`, which `confirm` takes. Call the
 * result before leaving after a save.
 */
export default function useLeaveGuard(dirty, question) {
  const navigation = useNavigation();
  const allowed = useRef(false);

  usePreventRemove(dirty, async ({ data }) => {
    if (dialogUnderBack()) return;
    const ask = () => (question ? confirm(question) : confirmLeaving());
    if (allowed.current || (await ask())) navigation.dispatch(data.action);
  });

  useEffect(() => {
    allowed.current = false;
    return dirty ? warnBeforeClosing() : undefined;
  }, [dirty]);

  return () => {
    allowed.current = true;
  };
}
