import { KeyboardAvoidingView, StyleSheet } from 'react-native';

/** Fills the screen, less the keyboard. Android draws edge to edge, so it needs this as iOS does. */
export default function KeyboardRoom({ style, children }) {
  return (
    <KeyboardAvoidingView behavior="padding" style={[styles.room, style]}>
      {children}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({ room: { flex: 1 } });
