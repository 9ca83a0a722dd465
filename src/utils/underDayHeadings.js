/** Records in order of time, with a `{ id, heading }` row before the first of each day. */
export default function underDayHeadings(records, dayOf) {
  const days = records.map(dayOf);
  return records.flatMap((record, index) => {
    const day = days[index];
    return day === days[index - 1] ? [record] : [{ id: `day ${day}`, heading: day }, record];
  });
}
