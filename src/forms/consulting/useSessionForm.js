import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { sessionContent } from '../../../rules/consulting/progress.js';
import { sessionUpTo } from '../../../rules/consulting/schemas.js';
import { useDraftActions } from '../../hooks/outbox';
import useFormat from '../../hooks/useFormat';

const isBlank = ({ findings, recommendations, photoIds, assessmentId }) =>
  !findings.trim() && !recommendations.trim() && photoIds.length === 0 && !assessmentId;

/**
 * The form of a consulting draft, each change of which is kept on the device. `field(name)` gives a
 * FormField's props; `set(changes)` is for buttons, and `suggest(changes)` for the app's guesses,
 * which stop once the officer has touched anything, unless they left it blank on an earlier day.
 */
export default function useSessionForm(id) {
  const drafts = useDraftActions();
  const { dayOf, today } = useFormat();
  const form = useForm({
    defaultValues: sessionContent(drafts.read(id).content),
    resolver: zodResolver(sessionUpTo(today).omit({ premisesId: true })),
    mode: 'onTouched',
  });

  const { control, setValue, getValues, handleSubmit } = form;
  const keep = (changes) =>
    drafts.edit(id, ({ local }) => ({ ...changes, local: { ...local, touched: true } }));
  const show = (changes) =>
    Object.entries(changes).forEach(([name, value]) =>
      setValue(name, value, { shouldValidate: Boolean(value) }),
    );
  return {
    control,
    getValues,
    handleSubmit,
    field: (name) => ({
      control,
      name,
      ns: 'consulting',
      onChange: (value) => keep({ [name]: value }),
    }),
    set(changes) {
      show(changes);
      keep(changes);
    },
    suggest(changes) {
      const { content, updatedAt } = drafts.read(id);
      const { local } = content;
      const wasLeftBlank = isBlank(content) && dayOf(updatedAt) < today();
      if (local?.amending || (local?.touched && !wasLeftBlank)) return;
      show(changes);
      drafts.edit(id, { ...changes, local: { ...local, touched: false } });
    },
  };
}
