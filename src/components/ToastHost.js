import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { layout, shadow, spacing } from '../theme';
import { hideToast, useToast } from '../stores/toast';
import Button from './Button';
import Notice from './Notice';

const SHOWN_MS = { fail: 8000, other: 4000 };

function Toast({ toast }) {
  const { t } = useTranslation();
  useEffect(() => {
    const timer = setTimeout(hideToast, SHOWN_MS[toast.tone] ?? SHOWN_MS.other);
    return () => clearTimeout(timer);
  }, [toast]);

  const dismiss = (
    <Button
      variant="quiet"
      iconOnly
      icon="x"
      label={t('actions.dismiss')}
      onPress={hideToast}
      style={styles.dismiss}
    />
  );
  return (
    <Notice announced tone={toast.tone} aside={dismiss} style={styles.toast}>
      {toast.text}
    </Notice>
  );
}

/** Shows what `showToast` says at the foot of its parent, clear of titles, bars and the keyboard. */
export default function ToastHost() {
  const { toast } = useToast();
  return toast && <Toast toast={toast} />;
}

const styles = StyleSheet.create({
  toast: {
    ...shadow.raised,
    position: 'absolute',
    bottom: spacing.sm,
    alignSelf: 'center',
    width: '92%',
    maxWidth: layout.dialogWidth,
  },
  dismiss: { alignSelf: 'flex-start', margin: -spacing.sm - 2, marginLeft: 0 },
});
