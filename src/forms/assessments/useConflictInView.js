import { useLayoutEffect } from 'react';
import { useDraft } from '../../hooks/outbox';
import { focusRegion } from '../../platform/browserPage';
import { hideToast } from '../../stores/toast';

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
    scrollRef.current.scrollTo({ y: 0, animated: false });
    // A number key must not answer the card that has just left the screen.
    focusRegion(scrollRef.current);
  }, [conflict, scrollRef]);
}
