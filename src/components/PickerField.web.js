import { useImperativeHandle, useLayoutEffect, useRef } from 'react';
import { StyleSheet, unstable_createElement as createElement } from 'react-native-web';
import FieldFrame, { fieldStyles } from './FieldFrame';

// Without a last day, browsers let the year run to six digits.
const LAST_DAY = '2999-12-31';

/** The browser's own date or time input, which can be typed in and cleared. */
export default function PickerField({ mode, value, onChange, onBlur, min, max, ref, ...frame }) {
  const input = useRef(null);
  useImperativeHandle(ref, () => input.current, []);
  // React would make a `value` prop the default too, to which an iPhone's Reset goes back.
  useLayoutEffect(() => {
    if (input.current.value !== (value ?? '')) input.current.value = value ?? '';
  });
  return (
    <FieldFrame {...frame}>
      {(ties) =>
        createElement('input', {
          ...ties,
          ref: input,
          type: mode,
          min,
          max: max ?? (mode === 'date' ? LAST_DAY : undefined),
          onChange: (event) => onChange(event.target.value),
          onBlur,
          style: [fieldStyles.box, styles.input, frame.error && fieldStyles.invalid],
        })
      }
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  input: { boxSizing: 'border-box', width: '100%', borderStyle: 'solid' },
});
