import { useLayoutEffect, useRef } from 'react';
import { AccessibilityInfo, Keyboard, View } from 'react-native';
import { spacing } from '../../theme';
import { useWizard } from './WizardContext';

/** A place that the wizard can move to. In a browser it also takes the keys for its `commands`. */
export default function FocusTarget({ name, style, children }) {
  const { moves, scrollRef } = useWizard();
  const view = useRef(null);

  useLayoutEffect(
    () =>
      moves.register(name, ({ scroll, isNudge }) => {
        if (!isNudge) Keyboard.dismiss();
        if (!scroll && !isNudge) return;
        view.current.measureLayout(scrollRef.current.getInnerViewRef(), (_x, y) =>
          scrollRef.current.scrollTo({ y: y - spacing.lg }),
        );
        if (!isNudge) AccessibilityInfo.sendAccessibilityEvent(view.current, 'focus');
      }),
    [moves, name, scrollRef],
  );

  return (
    <View ref={view} testID={`target-${name}`} collapsable={false} style={style}>
      {children}
    </View>
  );
}
