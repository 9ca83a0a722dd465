import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { sessionContent } from '../../../rules/consulting/progress.js';
import { sessionUpTo } from '../../../rules/consulting/schemas.js';
import { useDraftActions } from '../../hooks/outbox';
import useFormat from '../../hooks/useFormat';

const isBlank = ({ findings, recommendations, thingsToDo, photoIds, assessmentId }) =>
  !findings.trim() &&
  !recommendations.trim() &&
  thingsToDo.every(({ carried }) => carried) &&
  photoIds.length === 0 &&
  !assessmentId;

const isEmptyLine = ({ text, dueOn }) => !text.trim() && !dueOn;

/**
 * The form of a consulting draft, each change of which is kept on the device. `field(name)` gives a
 * FormField's props; `set(changes)` is for buttons, and `suggest(changes)` for the app's guesses,
 * which stop once the officer has touched anything, unless they left it blank on an earlier day.
 * `fill(changes)` is for what the app brings in whatever was touched.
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
  function set(changes) {
    show(changes);
    keep(changes);
  }
  return {
    control,
    getValues,
    handleSubmit: (onValid, onInvalid) => () => {
      const things = getValues('thingsToDo');
      if (things.some(isEmptyLine)) set({ thingsToDo: things.filter((one) => !isEmptyLine(one)) });
      return handleSubmit(onValid, onInvalid)();
    },
    field: (name) => ({
      control,
      name,
      ns: 'consulting',
      onChange: (value) => keep({ [name]: value }),
    }),
    set,
    fill(changes) {
      show(changes);
      drafts.edit(id, changes);
    },
    suggest(changes) {
      const { content, updatedAt } = drafts.read(id);
      const { local } = content;
      const wasLeftBlank = isBlank(sessionContent(content)) && dayOf(updatedAt) < today();
      if (local?.amending || (local?.touched && !wasLeftBlank)) return;
      show(changes);
      drafts.edit(id, { ...changes, local: { ...local, touched: false } });
    },
  };
}
