import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { problemText } from '../utils/i18n/problems';
import TextField from './TextField';

/** Any field, bound to react-hook-form. Its error is a problem code, worded here. */
export default function FormField({
  control,
  name,
  as: Field = TextField,
  ns,
  problemValues,
  onChange,
  ...props
}) {
  const { field, fieldState } = useController({ control, name });
  const { ref, value, onBlur, onChange: setValue } = field;
  const lng = useTranslation().i18n.language;
  const code = fieldState.error?.message;
  return (
    <Field
      {...{ ref, value, onBlur }}
      error={code && problemText(code, { ns, lng, limit: props.limit, ...problemValues })}
      onChange={(next) => {
        setValue(next);
        onChange?.(next);
      }}
      {...props}
    />
  );
}
