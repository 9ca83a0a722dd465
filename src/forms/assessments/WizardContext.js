import { createContext, useContext } from 'react';
import { useDraft } from '../../hooks/outbox';

const NO_ANSWERS = [];

/**
 * What stays the same while a draft is answered: its id, items, moves and screen size. It has the
 * wording too, since a `useTranslation` in each part of each item would slow a page's drawing.
 */
export const WizardContext = createContext(null);

export const useWizard = () => useContext(WizardContext);

/** Redraws its caller when what it selects differs shallowly. */
export function useProgress(select) {
  const { id, reader } = useWizard();
  return useDraft(id, (draft) => select(reader.read(draft?.content.answers ?? NO_ANSWERS)));
}
