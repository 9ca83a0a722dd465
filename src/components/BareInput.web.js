import { useContext, useImperativeHandle, useLayoutEffect, useRef } from 'react';
import { unstable_createElement as createElement } from 'react-native-web';
import SubmitOnEnter from './SubmitOnEnter';

// Safari ends a composition before the Enter that ended it, and marks that key with this code.
const COMPOSING_KEY = 229;

const Element = ({ as = 'input', ...props }) => createElement(as, props);

/**
 * A browser's own input, kept equal to `value`. React would copy a `value` prop to the input's
 * default too, which costs a layout at each letter and is what an iPhone's Reset goes back to.
 */
export default function BareInput({
  value,
  onChange,
  onSubmitEditing,
  blurOnSubmit,
  ref,
  ...props
}) {
  const input = useRef(null);
  useImperativeHandle(ref, () => input.current, []);
  useLayoutEffect(() => {
    if (input.current.value !== value) input.current.value = value;
  });

  const submitForm = useContext(SubmitOnEnter);
  function submitOnEnter(event) {
    const isComposing = event.nativeEvent.isComposing || event.keyCode === COMPOSING_KEY;
    if (event.key !== 'Enter' || isComposing || props.as === 'textarea') return;
    event.preventDefault();
    if (!event.repeat) (onSubmitEditing ?? submitForm)?.();
    if (blurOnSubmit) event.target.blur();
  }

  return (
    <Element
      {...props}
      ref={input}
      onKeyDown={submitOnEnter}
      onChange={({ target }) => onChange(target.value, target)}
    />
  );
}
