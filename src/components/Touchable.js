import { Pressable, StyleSheet } from 'react-native';
import { isStrayTap } from '../platform/pointer';

// In browsers, Pressable takes Enter unless it is a link, and Space only if it is a button.
const EXTRA_KEYS = { link: 'Enter', radio: ' ', checkbox: ' ', switch: ' ', tab: ' ' };

/** Whatever can be pressed, with the look of being pressed. */
export default function Touchable({ role = 'button', style, onPress, onKeyDown, ...props }) {
  function handleKey(event) {
    onKeyDown?.(event);
    if (event.key !== EXTRA_KEYS[role] || event.repeat || props.disabled) return;
    event.preventDefault();
    onPress(event);
  }
  return (
    <Pressable
      role={role}
      {...props}
      onPress={(event) => isStrayTap(event) || onPress(event)}
      onKeyDown={handleKey}
      style={({ pressed }) => [style, pressed && styles.pressed, props.disabled && styles.disabled]}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.7 },
  disabled: { opacity: 0.45 },
});
