// A "day" is 'YYYY-MM-DD' and belongs to no zone; a "time" is 'HH:MM'; an instant is ISO, in UTC.

export const DEFAULT_TIME_ZONE = 'Asia/Seoul';

const DAY_MS = 86_400_000;
const formatters = new Map();

// Making a formatter is far slower than using one.
function formatterFor(timeZone) {
  if (!formatters.has(timeZone)) {
    const twoDigits = { month: '2-digit', day: '2-digit', hour: '2-digit', minute: '2-digit' };
    const options = { timeZone, hourCycle: 'h23', year: 'numeric', ...twoDigits };
    formatters.set(timeZone, new Intl.DateTimeFormat('en-US', options));
  }
  return formatters.get(timeZone);
}

/** What the calendar and the clock on the wall show in that zone at that instant. */
export function wallClock(instant, timeZone) {
  // `formatToParts` takes several times as long, which a long export feels.
  const shown = formatterFor(timeZone).format(new Date(instant));
  const [month, day, year, hour, minute] = shown.match(/\d+/g);
  return { day: `${year}-${month}-${day}`, time: `${hour}:${minute}` };
}

export const dayInZone = (instant, timeZone) => wallClock(instant, timeZone).day;

const asIfUtc = ({ day, time }) => Date.parse(`${day}T${time}:00Z`);
const offsetAt = (ms, timeZone) => asIfUtc(wallClock(ms, timeZone)) - ms;

/** The instant of a wall-clock time. One that comes twice is the first; a skipped one moves on. */
export function instantInZone(day, time, timeZone) {
  const wanted = asIfUtc({ day, time });
  const candidates = [wanted - DAY_MS, wanted + DAY_MS].map(
    (near) => wanted - offsetAt(near, timeZone),
  );
  const exact = candidates.find((ms) => ms + offsetAt(ms, timeZone) === wanted);
  return new Date(exact ?? candidates[0]).toISOString();
}

export const startOfDay = (day, timeZone) => instantInZone(day, '00:00', timeZone);

const dayOf = (ms) => new Date(ms).toISOString().slice(0, 10);

export const addDays = (day, count) => dayOf(Date.parse(day) + count * DAY_MS);

/** `dayInZone` for thousands of instants: it asks the zone once for each day, unless clocks change. */
export function daysInZone(timeZone) {
  const offsets = new Map();
  function offsetOn(dayNumber) {
    if (!offsets.has(dayNumber)) offsets.set(dayNumber, offsetAt(dayNumber * DAY_MS, timeZone));
    return offsets.get(dayNumber);
  }
  return (instant) => {
    const ms = Date.parse(instant);
    const dayNumber = Math.floor(ms / DAY_MS);
    const offset = offsetOn(dayNumber);
    return offset === offsetOn(dayNumber + 1) ? dayOf(ms + offset) : dayInZone(ms, timeZone);
  };
}

/** 31 January plus a month is the last day of February. */
export function addMonths(day, count) {
  const [year, month, date] = day.split('-').map(Number);
  const lastOfMonth = Date.UTC(year, month + count, 0);
  return dayOf(Math.min(Date.UTC(year, month - 1 + count, date), lastOfMonth));
}
