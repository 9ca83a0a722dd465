import { create } from 'zustand';
import { isBrowserStep } from '../platform/browserPage';

/** The open dialogs as `{ id, close, isQuestion }`, the uppermost last. */
export const useDialogs = create(() => ({ open: [] }));

/** Lists a dialog until the result is called. */
export function listDialog(dialog) {
  useDialogs.setState(({ open }) => ({ open: [...open, dialog] }));
  return () => useDialogs.setState(({ open }) => ({ open: open.filter((one) => one !== dialog) }));
}

/** The dialog that the browser's Back is meant for, while that is being handled. */
export const dialogUnderBack = () => isBrowserStep() && useDialogs.getState().open.at(-1);

export const closeDialogs = () => useDialogs.getState().open.forEach(({ close }) => close());
