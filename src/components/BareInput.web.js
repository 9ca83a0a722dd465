import { useImperativeHandle, useLayoutEffect, useRef } from 'react';
import { unstable_createElement as createElement } from 'react-native-web';

const Element = ({ as = 'input', ...props }) => createElement(as, props);

/**
 * A browser's own input, kept equal to `value`. React would copy a `value` prop to the input's
 * default too, which costs a layout at each letter and is what an iPhone's Reset goes back to.
 */
export default function BareInput({ value, onChange, ref, ...props }) {
  const input = useRef(null);
  useImperativeHandle(ref, () => input.current, []);
  useLayoutEffect(() => {
    if (input.current.value !== value) input.current.value = value;
  });
  return <Element {...props} ref={input} onChange={({ target }) => onChange(target.value)} />;
}
