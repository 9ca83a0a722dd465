import elementStyle from './elementStyle';

/** The browser's own button. Its hovered and pressed looks are in public/index.html. */
export default function Touchable({ onPress, style, accessibilityState, ...props }) {
  function handleClick(event) {
    // React would pass it on to a card that holds this button, or that opened its dialog.
    event.stopPropagation();
    onPress(event);
  }
  return (
    // Safari lets a button take the focus only if it has a tab index.
    <button
      type="button"
      tabIndex={0}
      {...props}
      onClick={handleClick}
      {...elementStyle('view touchable', style)}
    />
  );
}
