import { startSentry } from './sentry';

/** On a phone Sentry starts with the app, and catches unhandled errors by itself. */
export default function connectSentry({ fetchDsn }) {
  const started = fetchDsn().then((dsn) => dsn && startSentry(dsn));
  return () => started;
}
