import { HAS_TOUCH } from '../platform/pointer';
import BareInput from './BareInput.web';

// WebKit would put the caret where the click fell, and what is typed would join the old text.
function focusWithoutCaret(event) {
  if (event.target.matches(':focus')) return;
  event.preventDefault();
  event.target.focus();
}

/** React Native's TextInput on the bare input. Props that HTML shares with React Native pass through. */
export default function TextInput({
  multiline,
  secureTextEntry,
  autoCorrect = true,
  selectTextOnFocus,
  blurOnSubmit,
  inputAccessoryViewButtonLabel: _iosOnly,
  placeholderTextColor,
  onChangeText,
  onFocus,
  ...props
}) {
  function handleFocus(event) {
    if (selectTextOnFocus) event.target.select();
    onFocus?.(event);
  }

  const plainType = ['search', 'tel'].includes(props.inputMode) ? props.inputMode : 'text';
  const line = {
    type: secureTextEntry ? 'password' : plainType,
    blurOnSubmit: blurOnSubmit ?? HAS_TOUCH,
  };
  return (
    <BareInput
      {...props}
      {...(multiline ? { as: 'textarea' } : line)}
      autoCorrect={autoCorrect ? 'on' : 'off'}
      spellCheck={autoCorrect}
      onChange={(text) => onChangeText(text)}
      onFocus={handleFocus}
      onMouseDown={selectTextOnFocus ? focusWithoutCaret : undefined}
    />
  );
}
