import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import { layout, shadow, spacing } from '../theme';
import Notice from './Notice';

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
  return <Toast config={KINDS} type="message" topOffset={top + layout.target + spacing.xl} />;
}

const styles = StyleSheet.create({
  toast: { ...shadow.raised, width: '92%', maxWidth: layout.dialogWidth },
});
