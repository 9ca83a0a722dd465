import { waitingIn } from './entry.js';
import oneAtATime from '../../utils/oneAtATime.js';
import * as steps from './serverSteps.js';

const FIRST_RETRY_MS = 2000;
const LONGEST_RETRY_MS = 30_000;
const WORDED_DELAYS = ['writeLimit', 'diskFull'];

// Only our own server's considered "no" is final. Silence, a portal's page, a 5xx and a lapsed
// sign-in all mean "later".
const isFinal = (error) =>
  error.kind === 'refused' &&
  !error.transient &&
  error.status !== 401 &&
  error.code !== 'mustChangePassword';

function refusalIn({ code, status, body }) {
  const { message = '', fields = null, current = null } = body ?? {};
  return { error: code, status, message, fields, current };
}

const badReply = () =>
  Object.assign(new Error('The reply is about something else'), { kind: 'badReply' });

// Submissions go before drafts, oldest first.
const turnOf = (entry) => waitingIn(entry)?.sentAt ?? 'last';
const byTurn = (one, other) =>
  Number(turnOf(one) > turnOf(other)) - Number(turnOf(one) < turnOf(other));

/**
 * Sends entries to the server. Each kind has its own lane, and within a lane an entry that fails
 * is passed over, so nothing holds up the rest. It never asks whether the device is online: it
 * tries, and tries again on a timer.
 */
export default function createSync({ entries, deliveries, store, server, kinds, clock, emit }) {
  let running = false;
  let timer = null;
  let checkIsDue = true;

  const note = (field, id, value) =>
    store.setState((state) => ({ [field]: { ...state[field], [id]: value } }));

  const reportFault = (error) => emit({ type: 'fault', error });

  function requestFor(entry, kind) {
    const submission = waitingIn(entry);
    if (submission) {
      const { delivered: accepted, submissionRefused: refused } = steps;
      return { sent: submission, call: kind.deliver, accepted, refused };
    }
    if (entry.state === 'discarding') {
      const { discardConfirmed } = steps;
      const call = kind.serverDrafts.remove;
      return { sent: entry, call, accepted: discardConfirmed, refused: discardConfirmed };
    }
    const isRefused = entry.refusal && !entry.refusal.isOfOlderCopy;
    if (entry.state !== 'draft' || !kind.serverDrafts || entry.onServer || isRefused) return null;
    const { draftStored: accepted, draftRefused: refused } = steps;
    return { sent: entry, call: kind.serverDrafts.store, accepted, refused };
  }

  // The entry that it follows is earlier in the same lane, and brings about the next try.
  const isHeldBack = ({ content }, kind) =>
    entries.get(kind.waitsFor?.(content))?.state === 'queued';

  async function send({ sent, call, accepted }, kind) {
    const restoreId = server.restoreId();
    const reply = await call(sent, server);
    if (reply?.id !== sent.id) throw badReply();
    const isDelivery = sent.state === 'queued';
    emit({ type: isDelivery ? 'delivered' : 'saved', entry: sent, reply });
    note('delays', sent.id, null);
    await entries.change(sent.id, (entry) => accepted(entry, sent, reply, kind));
    if (isDelivery && !kind.isHousekeeping?.(sent.content)) {
      await deliveries.add(sent, reply, restoreId).catch(reportFault);
    }
  }

  async function takeRefusal({ sent, refused }, kind, refusal) {
    const stored = entries.change(sent.id, (entry) => refused(entry, sent, refusal, kind));
    const entry = entries.get(sent.id);
    if (entry.state === 'draft' && entry.refusal) delay(sent, refusal.error);
    else note('delays', sent.id, null);
    emit({ type: 'refused', entry, refusal });
    await stored;
  }

  function delay(sent, reason) {
    if (!store.getState().delays[sent.id]) emit({ type: 'delayed', entry: sent });
    note('delays', sent.id, reason);
  }

  // An error with no `kind` is not the network's: it is a fault of ours, worth reporting.
  function reasonFor(error) {
    if (!error.kind) reportFault(error);
    if (WORDED_DELAYS.includes(error.code)) return error.code;
    return error.kind === 'refused' || !error.kind ? 'serverTrouble' : error.kind;
  }

  /** Resolves to false when the entry must be tried again. */
  async function attempt(id, kind, { isRetry = false } = {}) {
    const time = clock.read();
    // Until the server has answered, it may be the clock that is wrong, and not the entry's time.
    const isTimeKnown = store.getState().check === 'answered';
    await entries.change(id, (entry) => (isTimeKnown ? steps.correctClock(entry, time) : entry));
    const request = running && requestFor(entries.get(id), kind);
    if (!request || isHeldBack(request.sent, kind)) return true;
    note('sending', id, true);
    try {
      await send(request, kind);
      return true;
    } catch (error) {
      if (!isFinal(error)) {
        delay(request.sent, reasonFor(error));
        return false;
      }
      await takeRefusal(request, kind, refusalIn(error));
      // A stale draft has now been merged, and goes again.
      return (
        error.code !== 'staleDraft' || (!isRetry && (await attempt(id, kind, { isRetry: true })))
      );
    } finally {
      note('sending', id, false);
    }
  }

  async function resendMissing() {
    const requeue = (sent) =>
      entries.change(sent.id, (entry) => steps.requeue(entry, sent, kinds[sent.kind]));
    const resent = await deliveries
      .resendMissing({ server, requeue })
      .catch((error) => (error.kind ? Promise.reject(error) : reportFault(error)));
    if (!resent) return;
    store.setState({ resent });
    runIn(0);
  }

  /** Compares the device's drafts with the server's. Resolves to whether the server answered. */
  async function check(kind) {
    checkIsDue = false;
    store.setState({ check: 'running' });
    try {
      const drafts = await kind.serverDrafts.list(server);
      // That reply showed whether the server was restored. What it lost goes before its older drafts.
      await resendMissing();
      const listed = new Set(drafts.map(({ id }) => id));
      const unlisted = entries
        .all()
        .filter(({ id, kind: name }) => name === kind.name && !listed.has(id));
      const time = clock.read();
      const meet = (current) => (entry) =>
        steps.meetDraft(entry && steps.correctClock(entry, time), current, kind);
      await Promise.all([
        ...drafts.map((current) => entries.change(current.id, meet(current))),
        ...unlisted.map(({ id }) => entries.change(id, steps.missFromServer)),
      ]);
      store.setState({ check: 'answered' });
      return true;
    } catch (error) {
      store.setState({ check: reasonFor(error) });
      return false;
    }
  }

  function laneFor(kind) {
    let retryMs = FIRST_RETRY_MS;
    return oneAtATime(async () => {
      await entries.refresh();
      const outcomes = [];
      if (running && kind.serverDrafts && checkIsDue) outcomes.push(await check(kind));
      const due = entries
        .all()
        .filter((entry) => entry.kind === kind.name && requestFor(entry, kind));
      for (const { id } of due.sort(byTurn)) outcomes.push(await attempt(id, kind));

      if (outcomes.includes(false)) {
        checkIsDue = true;
        runIn(retryMs);
        retryMs = Math.min(retryMs * 2, LONGEST_RETRY_MS);
        return;
      }
      retryMs = FIRST_RETRY_MS;
      // Storage that was full may have room by then.
      if (Object.values(store.getState().unstored).includes(true)) runIn(LONGEST_RETRY_MS);
    });
  }

  const lanes = new Map(Object.values(kinds).map((kind) => [kind, laneFor(kind)]));

  async function run() {
    timer?.cancel();
    timer = null;
    await Promise.all([...lanes.values()].map((lane) => lane()));
  }

  /** Asks for a run within that time. An earlier wish stands. */
  function runIn(ms) {
    const at = clock.read().device + ms;
    if (!running || (timer && timer.at <= at)) return;
    timer?.cancel();
    timer = { at, cancel: clock.after(ms, run) };
  }

  return {
    runIn,
    async checkDrafts() {
      checkIsDue = true;
      await Promise.all([...lanes].map(([kind, lane]) => kind.serverDrafts && lane()));
    },
    catchUp() {
      checkIsDue = true;
      return run();
    },
    setRunning(value) {
      running = value;
      if (running) return;
      timer?.cancel();
      timer = null;
    },
  };
}
