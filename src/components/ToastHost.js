import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import { layout, shadow, spacing } from '../theme';
import useWideScreen from '../utils/useWideScreen';
import Notice from './Notice';

const BAR_HEIGHT = layout.target + spacing.lg;

const KINDS = {
  message: ({ isVisible, text1, props }) =>
    isVisible && (
      <Notice tone={props.tone} style={[styles.toast, { marginTop: props.toolbarHeight }]}>
        {text1}
      </Notice>
    ),
};

/** Shows what `showToast` says, under the page's bars and clear of the keyboard. Mounted once. */
export default function ToastHost() {
  const { top } = useSafeAreaInsets();
  // On a wide screen the main navigation lies above the title.
  const bars = useWideScreen() ? 2 : 1;
  return <Toast config={KINDS} type="message" topOffset={top + bars * BAR_HEIGHT + spacing.sm} />;
}

const styles = StyleSheet.create({
  toast: { ...shadow.raised, width: '92%', maxWidth: layout.dialogWidth },
});
