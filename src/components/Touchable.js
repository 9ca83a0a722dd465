import { Pressable, StyleSheet } from 'react-native';

// In a browser, Pressable answers Space for buttons only, and leaves a link's Enter to an anchor
// that is not there.
const UNANSWERED_KEYS = { checkbox: ' ', radio: ' ', switch: ' ', tab: ' ', link: 'Enter' };

/** Whatever can be pressed, with the look of being pressed. */
export default function Touchable({ role = 'button', style, onKeyDown, ...props }) {
  function handleKey(event) {
    onKeyDown?.(event);
    if (event.key !== UNANSWERED_KEYS[role] || props.disabled) return;
    event.preventDefault();
    props.onPress(event);
  }
  return (
    <Pressable
      role={role}
      {...props}
      onKeyDown={handleKey}
      style={({ pressed, hovered }) => [
        style,
        hovered && styles.hovered,
        pressed && styles.pressed,
        props.disabled && styles.disabled,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  hovered: { filter: 'brightness(0.97)' },
  pressed: { opacity: 0.7 },
  disabled: { opacity: 0.45 },
});
