import gatherSignals from './gatherSignals.js';

const TOKEN_REFUSED = 4401;
const GREETING_TIMEOUT_MS = 10_000;
const FIRST_RETRY_MS = 1000;
const LONGEST_RETRY_MS = 30_000;

/**
 * The socket on which the server says what has changed. `onChange(subjects)` hears of changes, and
 * `onReady()` of each connection, before which anything may have been missed.
 */
export default function createLive({ api, openSocket, onChange, onReady }) {
  const signals = gatherSignals(onChange);
  // The connection being made or in use. Events of any other are late, and are ignored.
  let link = null;
  let timer = null;
  let retryMs = FIRST_RETRY_MS;

  function hangUp() {
    const socket = link?.socket;
    link = null;
    clearTimeout(timer);
    socket?.close();
  }

  // The wait is spread, so that a restarted server is not met by everyone at once.
  function retry({ renew = false } = {}) {
    hangUp();
    timer = setTimeout(() => connect({ renew }), retryMs * (0.5 + Math.random() / 2));
    retryMs = Math.min(retryMs * 2, LONGEST_RETRY_MS);
  }

  function hear({ ready, changed }) {
    if (changed) signals.add(changed);
    if (!ready) return;
    clearTimeout(timer);
    retryMs = FIRST_RETRY_MS;
    onReady();
  }

  function connect({ renew }) {
    hangUp();
    const own = {};
    link = own;
    const ifCurrent = (handle) => (event) => link === own && handle(event);
    timer = setTimeout(() => retry({ renew }), GREETING_TIMEOUT_MS);

    function open(accessToken) {
      const socket = openSocket(api.socketUrl('/api/live'));
      own.socket = socket;
      socket.onopen = ifCurrent(() => socket.send(JSON.stringify({ accessToken })));
      socket.onmessage = ifCurrent(({ data }) => hear(JSON.parse(data)));
      socket.onclose = ifCurrent(({ code }) => retry({ renew: code === TOKEN_REFUSED }));
    }
    api
      .accessToken({ renew })
      .then(ifCurrent(open))
      .catch(ifCurrent(() => retry({ renew })));
  }

  return {
    /** Connects afresh: a socket can look open long after its network has gone. */
    wake() {
      retryMs = FIRST_RETRY_MS;
      connect({ renew: false });
    },
    rest() {
      hangUp();
      signals.cancel();
    },
  };
}
