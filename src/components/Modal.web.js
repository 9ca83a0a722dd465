import { useEffect, useState } from 'react';
import { Modal as WebModal, StyleSheet, View } from 'react-native';
import { colors } from '../theme';

/** A browser makes room for its own keyboard and bars. */
export default function Modal({ label, onClose, style, children }) {
  // The library looks for the opener too late, when a field inside has already taken the focus.
  const [opener] = useState(() => document.activeElement);
  useEffect(
    () => () => {
      if (document.activeElement === document.body) opener.focus({ preventScroll: true });
    },
    [opener],
  );
  return (
    <WebModal transparent aria-label={label} onRequestClose={onClose}>
      <View style={[styles.scrim, style]}>{children}</View>
    </WebModal>
  );
}

const styles = StyleSheet.create({ scrim: { backgroundColor: colors.scrim } });
