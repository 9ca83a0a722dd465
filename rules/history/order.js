// Records count in the order in which they happened, whatever order they arrived in, unless the
// server's clock was wrong when it received them.

/** Processes on several machines may disagree by this much, and no clock is blamed. */
const CLOCK_TOLERANCE_MS = 5 * 60_000;

export const runsBackwards = (receipt, nextReceipt) =>
  receipt > nextReceipt && Date.parse(receipt) - Date.parse(nextReceipt) > CLOCK_TOLERANCE_MS;

export const later = (one, other) => (one > other ? one : other);

function misdatedAmong(arrivals) {
  const misdated = new Set();
  let earliestSince;
  for (const record of [...arrivals].reverse()) {
    if (runsBackwards(record.createdAt, earliestSince)) misdated.add(record);
    if (!earliestSince || record.createdAt < earliestSince) earliestSince = record.createdAt;
  }
  return misdated;
}

const byPlace = (one, other) => Number(one.place > other.place) - Number(one.place < other.place);

/**
 * Takes records in their order of arrival, each with its time of receipt as `createdAt`, and gives
 * `{record, place, misdated}` for each, the earliest first. `placeOf` gives text that sorts by when
 * a record happened.
 *
 * A record is misdated if a later arrival has a much earlier receipt. All that is then known is
 * that it came after the sound ones before it, so it takes its place right behind those.
 */
export function inOrderOfEvents(arrivals, placeOf) {
  const misdated = misdatedAmong(arrivals);
  let lastSoundPlace = '';
  let timesSetBack = 0;
  const placed = arrivals.map((record, index) => {
    const place = placeOf(record);
    if (runsBackwards(arrivals[index - 1]?.createdAt, record.createdAt)) timesSetBack += 1;
    if (!misdated.has(record)) lastSoundPlace = later(lastSoundPlace, place);
    const behindSound = () => [lastSoundPlace, String(timesSetBack).padStart(6), place].join('\t');
    return {
      record,
      place: place > lastSoundPlace ? behindSound() : place,
      misdated: misdated.has(record),
    };
  });
  return placed.sort(byPlace);
}
