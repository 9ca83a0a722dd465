import { useMutation } from '@tanstack/react-query';
import { api } from '../api/client';
import { newsAt, ticksPath, toDoAt } from '../api/toDo';
import { useUser } from '../stores/session';
import { showToast } from '../stores/toast';
import { errorText } from '../utils/i18n/errorText';
import { usePolledQuery } from './queries';
import { queryClient } from './queryClient';
import { refreshAfter } from './refreshAfter';

function useOwn(resourceAt) {
  const { premisesId } = useUser();
  return usePolledQuery({ ...resourceAt(premisesId), enabled: Boolean(premisesId) });
}

/** The query for an operator's To do list. An officer has none. */
export const useToDo = () => useOwn(toDoAt);

/** The query for what is new to an operator, or awaits them. */
export const useNews = () => useOwn(newsAt);

/** An entry's `ticked` and `photoIds`, which show a change while it is sent, and `change` for them. */
export function useTick({ key, done, thing }) {
  const { premisesId } = useUser();
  const { queryKey } = toDoAt(premisesId);
  const { mutate, isPending, variables } = useMutation({
    // One at a time, so that the last reply is the latest list.
    scope: { id: 'ticks' },
    mutationFn: (tick) => api.put(ticksPath(premisesId), { key, ...tick }),
    async onSuccess(list) {
      await queryClient.cancelQueries({ queryKey });
      queryClient.setQueryData(queryKey, list);
    },
    onError(error) {
      showToast(errorText(error, 'toDo'), 'fail');
      // It may have arrived all the same.
      refreshAfter('ticks');
    },
  });
  const stored = { ticked: done, photoIds: thing?.photoIds ?? [] };
  return { ...stored, ...(isPending && variables), change: mutate };
}
