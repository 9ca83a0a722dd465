import loadLateScripts from './loadLateScripts';

/** Sentry is the largest library, so a browser fetches it only when there is an error to send. */
export default function connectSentry({ fetchDsn, onError }) {
  window.addEventListener('error', ({ error }) => error && onError(error));
  window.addEventListener('unhandledrejection', ({ reason }) => onError(reason));
  let send;
  return async () => {
    const dsn = !send && (await fetchDsn());
    if (!dsn) return send;
    await loadLateScripts();
    const { startSentry } = await import('./sentry');
    send ??= startSentry(dsn, { defaultIntegrations: false });
    return send;
  };
}
