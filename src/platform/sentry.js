import * as Sentry from '@sentry/react-native';

const SCRIPT = /^[^\s?#]*(\.js|bundle)(?=$|[?#])/;
const EVENT_FIELDS = [
  'event_id',
  'timestamp',
  'platform',
  'level',
  'release',
  'dist',
  'environment',
  'sdk',
  'debug_meta',
];

const pick = (source, names) => Object.fromEntries(names.map((name) => [name, source[name]]));

// A line of a message can pass for a frame, so only frames in our scripts are kept.
const codeFrames = (frames = []) =>
  frames
    .map((frame) => ({
      ...pick(frame, ['function', 'lineno', 'colno', 'in_app']),
      filename: frame.filename?.match(SCRIPT)?.[0],
    }))
    .filter((frame) => frame.filename);

/**
 * A report says what kind of error arose where in the code, and no more. It is rebuilt from a list
 * of what may go, since messages, addresses and breadcrumbs can all hold what a user typed.
 */
function withoutContents(event) {
  const values = (event.exception?.values ?? []).map(({ type, mechanism, stacktrace }) => ({
    type,
    value: '(message withheld)',
    mechanism: mechanism && pick(mechanism, ['type', 'handled']),
    stacktrace: { frames: codeFrames(stacktrace?.frames) },
  }));
  return { ...pick(event, EVENT_FIELDS), exception: { values } };
}

/** Starts Sentry, and gives the way to send it an error. */
export function startSentry(dsn, options) {
  Sentry.init({
    dsn,
    beforeSend: withoutContents,
    maxBreadcrumbs: 0,
    sendDefaultPii: false,
    sendClientReports: false,
    enableAutoSessionTracking: false,
    enableAutoPerformanceTracing: false,
    ...options,
  });
  return (error) => Sentry.captureException(error);
}
