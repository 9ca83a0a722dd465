import { useImperativeHandle, useLayoutEffect, useRef } from 'react';
import elementStyle from './elementStyle';

/**
 * A browser's own input, kept equal to `value`. React would copy a `value` prop to the input's
 * default too, which costs a layout at each letter and is what an iPhone's Reset goes back to.
 */
export default function BareInput({ as: Tag = 'input', value, onChange, style, ref, ...props }) {
  const input = useRef(null);
  useImperativeHandle(ref, () => input.current, []);
  useLayoutEffect(() => {
    if (input.current.value !== value) input.current.value = value;
  });
  return (
    <Tag
      {...props}
      ref={input}
      onChange={({ target }) => onChange(target.value)}
      {...elementStyle('input', style)}
    />
  );
}
