import { useEffect, useLayoutEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { layout, shadow, spacing } from '../theme';
import { hideToast, useToast } from '../stores/toast';
import useWideScreen from '../hooks/useWideScreen';
import Button from './Button';
import Notice from './Notice';

const SHOWN_MS = { fail: 8000, other: 4000 };
const BAR_HEIGHT = layout.target + spacing.lg;

// It appears in its place: sliding in over the title bar, it would swallow a tap on Back.
function Toast({ toast }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  // On a wide screen the main navigation lies above the title.
  const bars = useWideScreen() ? 2 : 1;
  const top = insets.top + bars * BAR_HEIGHT + toast.toolbarHeight + spacing.sm;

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
    <Notice tone={toast.tone} aside={dismiss} style={[styles.toast, { top }]}>
      {toast.text}
    </Notice>
  );
}

/** Shows what `showToast` says, under the page's bars and clear of the keyboard. Mounted once. */
export default function ToastHost() {
  const { toast } = useToast();
  // It mounts at each sign-in, and what was said to the last user is not for this one.
  useLayoutEffect(hideToast, []);
  return toast && <Toast toast={toast} />;
}

const styles = StyleSheet.create({
  toast: {
    ...shadow.raised,
    position: 'absolute',
    alignSelf: 'center',
    width: '92%',
    maxWidth: layout.dialogWidth,
  },
  dismiss: { alignSelf: 'flex-start', margin: -spacing.sm - 2, marginLeft: 0 },
});
