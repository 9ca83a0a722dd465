import { useEffect } from 'react';
import { AppState } from 'react-native';
import { api } from '../api/client';
import createLive from '../api/createLive';
import { onReconnect } from '../platform/connection';
import { LIVE_SUBJECTS, refreshAfter } from './refreshAfter';

/** Refetches what the server says has changed, for as long as the app is in view. */
export default function useLiveUpdates() {
  useEffect(() => {
    const live = createLive({
      api,
      openSocket: (url) => new WebSocket(url),
      onChange: (subjects) => refreshAfter(...subjects),
      onReady: () => refreshAfter(...LIVE_SUBJECTS),
    });
    const follow = () => (AppState.currentState === 'background' ? live.rest() : live.wake());
    const appState = AppState.addEventListener('change', follow);
    const stopListening = onReconnect(follow);
    follow();
    return () => {
      appState.remove();
      stopListening();
      live.rest();
    };
  }, []);
}
