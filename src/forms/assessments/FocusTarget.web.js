import { useLayoutEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radius, spacing } from '../../theme';
import { useWizard } from './WizardContext';

// By position and not by letter, so that the keys also work while the keyboard is set to Korean.
const KEY_COMMANDS = { KeyF: 'restIsFine', KeyN: 'note', KeyS: 'score', KeyU: 'unanswered' };
// Inside a card these keys belong to its choices and buttons.
const CARD_COMMANDS = { ArrowDown: 'next', ArrowUp: 'previous', Enter: 'enter' };
const NAVIGATION_KEY = /^(End|Page|Arrow)/;
const NO_BOX = { display: 'contents' };

function actionFor(event, commands) {
  const { currentTarget: card, target } = event;
  // A dialog opened from a card is its child for React, though not on the page.
  if (!card.contains(target) || event.ctrlKey || event.metaKey || event.altKey) return null;
  if (target.matches('input, textarea')) {
    const leaves = event.key === 'Escape' && !event.nativeEvent.isComposing;
    return leaves && (() => card.focus({ preventScroll: true }));
  }
  // A key held down must not answer items that nobody has read, nor submit.
  if (event.repeat && !event.key.startsWith('Arrow')) return null;
  if (target === card && event.key in CARD_COMMANDS) return commands[CARD_COMMANDS[event.key]];
  const digit = /^(?:Digit|Numpad)([1-9])$/.exec(event.code);
  // With Num Lock off, the number pad's keys are arrows and End.
  if (digit && !NAVIGATION_KEY.test(event.key))
    return () => commands.choose?.(digit[1] - 1, event.shiftKey);
  return commands[KEY_COMMANDS[event.code]];
}

const isChoosingStepByKeys = () => document.activeElement.matches('[role=tab]:focus-visible');

/** A place that the wizard can move to, which takes the keys for its `commands`. */
export default function FocusTarget({ name, label, commands, style, children }) {
  const { moves, wide } = useWizard();
  const view = useRef(null);
  const [current, setCurrent] = useState(false);

  useLayoutEffect(
    () =>
      moves.register(name, ({ scroll, isNudge }) => {
        const node = view.current;
        if (isNudge) return node.scrollIntoView({ block: 'nearest' });
        if (!isChoosingStepByKeys()) node.focus({ preventScroll: true });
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
      style={[styles.target, style, current && styles.current]}
    >
      {/* At each letter a browser's autofill reads the whole form, or else the whole page. */}
      <form onSubmit={(event) => event.preventDefault()} noValidate style={NO_BOX}>
        {children}
      </form>
    </View>
  );
}

const styles = StyleSheet.create({
  target: { borderRadius: radius.card, outlineStyle: 'none', scrollMarginTop: spacing.md },
  current: { outlineStyle: 'solid', outlineWidth: 2, outlineColor: colors.blue },
});
