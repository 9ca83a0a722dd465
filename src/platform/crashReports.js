import connectSentry from './connectSentry';
import { onReconnect } from './connection';

const REPORTS_PER_LAUNCH = 20;

const waiting = [];
let reported = 0;
let getSender = null;

async function sendWaiting() {
  if (waiting.length === 0) return;
  try {
    const send = await getSender?.();
    if (send) waiting.splice(0).forEach(send);
  } catch (error) {
    console.warn('Crash reports will wait for a connection.', error);
  }
}

function queue(error) {
  reported += 1;
  if (reported > REPORTS_PER_LAUNCH) return;
  waiting.push(error);
  sendWaiting();
}

/** Nothing is sent anywhere unless `fetchDsn` gives an address. */
export function startCrashReports(fetchDsn) {
  getSender = connectSentry({ fetchDsn, onError: queue });
  sendWaiting();
  return onReconnect(sendWaiting);
}

/** For a failure that the app carries on from. */
export function reportError(error) {
  console.warn(error);
  queue(error);
}
