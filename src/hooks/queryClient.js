import { focusManager, QueryClient } from '@tanstack/react-query';
import { AppState } from 'react-native';
import { onReconnect } from '../platform/connection';

const RETRIES = 1;

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      // The device's word on being offline is not trusted, and a pause would look like loading.
      networkMode: 'always',
      refetchOnReconnect: true,
      // The cache serves a whole day offline; usePersistedCache bounds its size.
      gcTime: Infinity,
      retry: (failures, error) => failures < RETRIES && error.status >= 500,
    },
    mutations: { networkMode: 'always' },
  },
});

focusManager.setEventListener((setFocused) => {
  const watcher = AppState.addEventListener('change', (state) => setFocused(state === 'active'));
  return () => watcher?.remove();
});

onReconnect(() => queryClient.getQueryCache().onOnline());
