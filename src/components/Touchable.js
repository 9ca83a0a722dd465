import { Pressable, StyleSheet } from 'react-native';

/** Whatever can be pressed, with the look of being pressed. */
export default function Touchable({ role = 'button', style, ...props }) {
  return (
    <Pressable
      role={role}
      {...props}
      style={({ pressed }) => [style, pressed && styles.pressed, props.disabled && styles.disabled]}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.7 },
  disabled: { opacity: 0.45 },
});
