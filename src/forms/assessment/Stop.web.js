import { useLayoutEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radius, spacing } from '../../theme';
import useWideScreen from '../../utils/useWideScreen';
import { useWizard } from './WizardContext';

// By position and not by letter, so that the keys also work while the keyboard is set to Korean.
const KEY_COMMANDS = { KeyN: 'note', KeyS: 'score', KeyU: 'unanswered' };
// Inside a card these keys belong to its choices and buttons.
const CARD_COMMANDS = { ArrowDown: 'next', ArrowUp: 'previous', Enter: 'next' };

function actionWhileTyping(event, commands) {
  if (event.nativeEvent.isComposing) return null;
  const card = event.currentTarget;
  if (event.key === 'Escape') return () => card.focus({ preventScroll: true });
  return event.key === 'Enter' && (event.ctrlKey || event.metaKey) ? commands.next : null;
}

function actionFor(event, commands) {
  // A dialog opened from a card is its child for React, though not on the page.
  if (!event.currentTarget.contains(event.target)) return null;
  if (event.target.matches('input, textarea')) return actionWhileTyping(event, commands);
  if (event.ctrlKey || event.metaKey || event.altKey) return null;
  if (event.target === event.currentTarget && event.key in CARD_COMMANDS) {
    return commands[event.key] ?? commands[CARD_COMMANDS[event.key]];
  }
  const digit = /^(?:Digit|Numpad)([1-9])$/.exec(event.code);
  // A key held down must not answer items that nobody has read.
  if (digit && !event.repeat) return () => commands.choose?.(digit[1] - 1, event.shiftKey);
  return commands[KEY_COMMANDS[event.code]];
}

/** A place that the wizard can move to, which takes the keys for its `commands`. */
export default function Stop({ name, label, commands, children }) {
  const { moves } = useWizard();
  const wide = useWideScreen();
  const view = useRef(null);
  const [current, setCurrent] = useState(false);

  useLayoutEffect(
    () =>
      moves.register(name, ({ scroll }) => {
        const node = view.current;
        node.focus({ preventScroll: true });
        // On a wide screen the card just answered stays in view above.
        const roomy = wide && node.offsetHeight < window.innerHeight / 2;
        if (scroll) node.scrollIntoView({ block: roomy ? 'center' : 'start' });
      }),
    [moves, name, wide],
  );

  function handleKey(event) {
    const action = actionFor(event, commands);
    if (!action) return;
    event.preventDefault();
    event.stopPropagation();
    action();
  }

  return (
    <View
      ref={view}
      role="group"
      aria-label={label}
      tabIndex={-1}
      onKeyDownCapture={handleKey}
      onFocus={() => setCurrent(wide)}
      onBlur={() => setCurrent(false)}
      style={[styles.stop, current && styles.current]}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  stop: { borderRadius: radius.card, outlineStyle: 'none', scrollMarginTop: spacing.md },
  current: { outlineStyle: 'solid', outlineWidth: 2, outlineColor: colors.blue },
});
