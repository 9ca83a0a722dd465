const WRONG_CLOCK_MS = 60_000;

let last = 0;

/** The time for a log's entry. Two in one millisecond are still listed in order. */
export function nextStamp() {
  const now = Date.now();
  last = now <= last && last - now < WRONG_CLOCK_MS ? last + 1 : now;
  return new Date(last).toISOString();
}
