import { useImperativeHandle, useRef } from 'react';
import { Platform, ScrollView, TextInput } from 'react-native';
import { spacing } from '../theme';

/**
 * A ScrollView that may hold fields. When the keyboard takes its room, Android and browsers keep
 * the field being typed in view by themselves, and iOS does not.
 */
export default function FormScroll({ ref, ...props }) {
  const scroll = useRef(null);
  const offset = useRef(0);
  useImperativeHandle(ref, () => scroll.current, []);

  function revealField({ nativeEvent: { layout } }) {
    const field = TextInput.State.currentlyFocusedInput();
    // A field outside this view cannot be measured against it, and is left alone.
    field?.measureLayout(scroll.current.getInnerViewRef(), (_x, top, _width, height) => {
      const y = Math.min(top, top + height + spacing.xl - layout.height);
      if (y > offset.current) scroll.current.scrollTo({ y });
    });
  }

  function noteOffset({ nativeEvent }) {
    offset.current = nativeEvent.contentOffset.y;
  }

  const onIos = Platform.OS === 'ios';
  return (
    <ScrollView
      ref={scroll}
      keyboardShouldPersistTaps="handled"
      onLayout={onIos ? revealField : undefined}
      onScroll={onIos ? noteOffset : undefined}
      {...props}
    />
  );
}
