import Toast from 'react-native-toast-message';

const SHOWN_MS = { fail: 8000, other: 4000 };

let toolbarHeight = 0;

/** The page in view says how tall its pinned toolbar is, so that no toast covers it. */
export function keepToastsBelow(height) {
  toolbarHeight = height;
}

export function showToast(text, tone = 'good') {
  const visibilityTime = SHOWN_MS[tone] ?? SHOWN_MS.other;
  Toast.show({ type: 'message', text1: text, props: { tone, toolbarHeight }, visibilityTime });
}
