import { create } from 'zustand';

export const useToast = create(() => ({ toast: null }));

export function hideToast() {
  useToast.setState({ toast: null });
}

export function showToast(text, tone = 'good') {
  useToast.setState({ toast: { text, tone } });
}
