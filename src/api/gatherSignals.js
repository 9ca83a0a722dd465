// Long enough for the signals of one change to arrive together.
const GATHER_MS = 20;
const SHORTEST_PAUSE_MS = 200;
const LONGEST_PAUSE_MS = 5000;
const PAUSE_GROWTH = 4;

/**
 * Turns a stream of changed subjects into few calls of `deliver(subjects)`. A lone change goes at
 * once. A pause follows each call, and grows while one subject keeps changing.
 */
export default function gatherSignals(deliver) {
  const waiting = new Set();
  let isBurst = false;
  let timer = null;

  function endPause(pauseMs) {
    timer = null;
    if (waiting.size === 0) return;
    const longer = Math.min(pauseMs * PAUSE_GROWTH, LONGEST_PAUSE_MS);
    const next = Math.max(isBurst ? longer : 0, SHORTEST_PAUSE_MS);
    const subjects = [...waiting];
    waiting.clear();
    isBurst = false;
    timer = setTimeout(() => endPause(next), next);
    deliver(subjects);
  }

  return {
    add(subject) {
      isBurst ||= waiting.has(subject);
      waiting.add(subject);
      timer ??= setTimeout(() => endPause(0), GATHER_MS);
    },
    cancel() {
      clearTimeout(timer);
      timer = null;
      waiting.clear();
    },
  };
}
