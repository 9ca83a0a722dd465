import Toast from 'react-native-toast-message';

const SHOWN_MS = { fail: 8000, other: 4000 };

export function showToast(text, tone = 'good') {
  const visibilityTime = SHOWN_MS[tone] ?? SHOWN_MS.other;
  Toast.show({ type: 'message', text1: text, props: { tone }, visibilityTime });
}
