import { useEffect, useState } from 'react';
import { Modal as NativeModal, Platform, StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { colors } from '../theme';
import KeyboardRoom from './KeyboardRoom';

const ORIENTATIONS = ['portrait', 'portrait-upside-down', 'landscape'];
// iOS refuses a modal while the last one is leaving, and React Native then leaves the screen
// frozen. One that has been unmounted cannot say when it is gone.
const LEAVING_MS = 250;

let lastLeftAt = 0;

function useTurn() {
  const [isDue, setDue] = useState(Platform.OS !== 'ios');
  useEffect(() => {
    const hasJustLeft = Math.abs(Date.now() - lastLeftAt) < LEAVING_MS;
    const timer = setTimeout(setDue, hasJustLeft ? LEAVING_MS : 0, true);
    return () => {
      clearTimeout(timer);
      lastLeftAt = Date.now();
    };
  }, []);
  return isDue;
}

/** Dims the screen and lies over it. `style` lays out the room that is left for the children. */
export default function Modal({ label, onClose, style, children }) {
  if (!useTurn()) return null;
  return (
    <NativeModal
      transparent
      statusBarTranslucent
      supportedOrientations={ORIENTATIONS}
      aria-label={label}
      onRequestClose={onClose}
    >
      <KeyboardRoom style={styles.scrim}>
        <SafeAreaView style={style}>{children}</SafeAreaView>
      </KeyboardRoom>
    </NativeModal>
  );
}

const styles = StyleSheet.create({ scrim: { backgroundColor: colors.scrim } });
