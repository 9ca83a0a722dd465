const STEPS = { ArrowLeft: -1, ArrowUp: -1, ArrowRight: 1, ArrowDown: 1 };

/**
 * Props for one of a group of sibling radios or tabs. With a keyboard, the group is one Tab stop
 * and the arrows move the choice.
 */
export default function arrowKeys(options, index, value, onChange) {
  const chosenIndex = options.findIndex((option) => option.value === value);
  return {
    tabIndex: index === Math.max(chosenIndex, 0) ? 0 : -1,
    onKeyDown(event) {
      if (!STEPS[event.key]) return;
      event.preventDefault();
      const next = (index + STEPS[event.key] + options.length) % options.length;
      event.currentTarget.parentNode.children[next].focus();
      onChange(options[next].value);
    },
  };
}
