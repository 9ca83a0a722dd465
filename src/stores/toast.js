import { create } from 'zustand';

export const useToast = create(() => ({ toast: null }));

let toolbarHeight = 0;

/** The page in view says how tall its pinned toolbar is, so that no toast covers it. */
export function keepToastsBelow(height) {
  toolbarHeight = height;
}

export function hideToast() {
  useToast.setState({ toast: null });
}

export function showToast(text, tone = 'good') {
  useToast.setState({ toast: { text, tone, toolbarHeight } });
}
