import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect } from 'react';
import { useForm, useFormState } from 'react-hook-form';
import useRevision from '../hooks/useRevision';

/**
 * A form for `FormPage` that edits `record`, or makes one if there is none. `valuesOf(record)` gives
 * its fields, and `factsOf(record)` is as for `useRevision`. A colleague's change shows in the
 * fields that this user has not touched.
 */
export default function useRecordForm({ schema, record, valuesOf, factsOf }) {
  const form = useForm({ resolver: zodResolver(schema), defaultValues: valuesOf(record) });
  const { control, reset } = form;
  const { isDirty: isEdited } = useFormState({ control });
  const edit = useRevision(record, factsOf, isEdited);
  const stored = JSON.stringify(valuesOf(edit.current));
  useEffect(() => {
    reset(JSON.parse(stored), { keepDirtyValues: true, keepDirty: true, keepErrors: true });
  }, [reset, stored]);
  return { ...form, edit, isEdited };
}

/** The usual `factsOf`: each field's value under its label. */
export const labelledValues = (valuesOf, labelOf) => (record) =>
  Object.fromEntries(
    Object.entries(valuesOf(record)).map(([name, value]) => [labelOf(name), value]),
  );
