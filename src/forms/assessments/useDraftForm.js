import { zodResolver } from '@hookform/resolvers/zod';
import { useLayoutEffect } from 'react';
import { useForm } from 'react-hook-form';

/**
 * A form whose values live in the draft. It follows changes made elsewhere, such as by a button
 * or another device, but never writes over a field that already holds the same text, which would
 * break a Korean syllable being composed.
 */
export default function useDraftForm(schema, values, wrong) {
  const form = useForm({ resolver: zodResolver(schema), mode: 'onChange', defaultValues: values });
  const { getFieldState, getValues, setValue, trigger } = form;

  useLayoutEffect(() => {
    for (const [name, value] of Object.entries(values)) {
      if (getValues(name) === value) continue;
      setValue(name, value, { shouldValidate: wrong || getFieldState(name).invalid });
    }
  });

  // An entry that was wrong when the page was left shows its error again.
  useLayoutEffect(() => {
    if (wrong) trigger();
  }, [wrong, trigger]);

  return form;
}
