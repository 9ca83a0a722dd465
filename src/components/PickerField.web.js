import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import BareInput from './BareInput.web';
import Button from './Button';
import FieldFrame, { fieldStyles } from './FieldFrame';

// Without a last day, browsers let the year run to six digits.
const LAST_DAY = '2999-12-31';
// A browser gives '' for a half-typed or impossible date, which would pass for a field left empty.
// This stands for it: no schema takes it, and it sorts before every day.
const INCOMPLETE = '(incomplete)';

/** The browser's own date or time input, which can be typed in and cleared. */
export default function PickerField(props) {
  const { mode, value, onChange, onBlur, min, max, optional, ref, ...frame } = props;
  const { t } = useTranslation();
  const [clearings, setClearings] = useState(0);
  const isIncomplete = value === INCOMPLETE;
  const error = isIncomplete ? t('problems.incompleteDate') : frame.error;

  function report(input) {
    const next = optional && input.validity.badInput ? INCOMPLETE : input.value;
    if (next !== (value ?? '')) onChange(next);
  }

  function handleBlur({ target }) {
    report(target);
    onBlur?.();
  }

  // Only a new input is sure to drop the parts that were typed.
  function clear() {
    setClearings(clearings + 1);
    onChange('');
  }

  const clearButton = <Button compact variant="quiet" label={t('actions.clear')} onPress={clear} />;
  return (
    <FieldFrame {...frame} error={error} aside={isIncomplete && clearButton}>
      {(ties) => (
        <BareInput
          key={clearings}
          {...{ ...ties, ref, min }}
          type={mode}
          value={isIncomplete ? '' : (value ?? '')}
          max={max ?? (mode === 'date' ? LAST_DAY : undefined)}
          onChange={(_text, input) => report(input)}
          // Typing the first parts of a date changes no value.
          onKeyUp={({ target }) => target.validity.badInput && report(target)}
          onBlur={handleBlur}
          style={[fieldStyles.box, error && fieldStyles.invalid]}
        />
      )}
    </FieldFrame>
  );
}
