import { Modal as NativeModal, StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { colors } from '../theme';
import KeyboardRoom from './KeyboardRoom';

/** Dims the screen and lies over it. `style` lays out the room that is left for the children. */
export default function Modal({ label, onClose, style, children }) {
  return (
    <NativeModal transparent statusBarTranslucent aria-label={label} onRequestClose={onClose}>
      <KeyboardRoom style={styles.scrim}>
        <SafeAreaView style={style}>{children}</SafeAreaView>
      </KeyboardRoom>
    </NativeModal>
  );
}

const styles = StyleSheet.create({ scrim: { backgroundColor: colors.scrim } });
