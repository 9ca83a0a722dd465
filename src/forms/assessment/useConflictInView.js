import { useLayoutEffect } from 'react';
import { useDraft } from '../../hooks/useDrafts';
import { hideToast } from '../../utils/toast';

function overtakenAt(draft) {
  const copy = draft?.copies[0];
  return copy?.reason === 'overtaken' && copy.updatedAt;
}

/** Scrolls to the notice that another device's copy has won, which its toast would only cover. */
export default function useConflictInView(id, scrollRef) {
  const conflict = useDraft(id, overtakenAt);
  useLayoutEffect(() => {
    if (!conflict) return;
    hideToast();
    scrollRef.current?.scrollTo({ y: 0, animated: false });
  }, [conflict, scrollRef]);
}
