import BareInput from './BareInput.web';

// Safari ends a composition before the Enter that ended it, and marks that key with this code.
const COMPOSING_KEY = 229;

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
  blurOnSubmit = true,
  placeholderTextColor,
  onChangeText,
  onSubmitEditing,
  onFocus,
  ...props
}) {
  function handleFocus(event) {
    if (selectTextOnFocus) event.target.select();
    onFocus?.(event);
  }

  function submitOnEnter(event) {
    const isComposing = event.nativeEvent.isComposing || event.keyCode === COMPOSING_KEY;
    if (event.key !== 'Enter' || isComposing) return;
    event.preventDefault();
    onSubmitEditing?.(event);
    if (blurOnSubmit) event.target.blur();
  }

  const plainType = ['search', 'tel'].includes(props.inputMode) ? props.inputMode : 'text';
  const line = { type: secureTextEntry ? 'password' : plainType, onKeyDown: submitOnEnter };
  return (
    <BareInput
      {...props}
      {...(multiline ? { as: 'textarea' } : line)}
      autoCorrect={autoCorrect ? 'on' : 'off'}
      spellCheck={autoCorrect}
      onChange={onChangeText}
      onFocus={handleFocus}
      onMouseDown={selectTextOnFocus ? focusWithoutCaret : undefined}
    />
  );
}
