import BareInput from './BareInput.web';
import FieldFrame, { fieldStyles } from './FieldFrame';

// Without a last day, browsers let the year run to six digits.
const LAST_DAY = '2999-12-31';

/** The browser's own date or time input, which can be typed in and cleared. */
export default function PickerField({ mode, value, onChange, onBlur, min, max, ref, ...frame }) {
  return (
    <FieldFrame {...frame}>
      {(ties) => (
        <BareInput
          {...{ ...ties, ref, min, onChange, onBlur }}
          type={mode}
          value={value ?? ''}
          max={max ?? (mode === 'date' ? LAST_DAY : undefined)}
          style={[fieldStyles.box, frame.error && fieldStyles.invalid]}
        />
      )}
    </FieldFrame>
  );
}
