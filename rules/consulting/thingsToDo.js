// A thing to do keeps its id from visit to visit. In each record that names it, its `state` is the
// officer's word. Its `status` adds the operator's: one that is open, and that they ticked, is "ticked".
import { THINGS_PER_SESSION } from '../limits.js';

export const THING_STATES = ['open', 'done', 'dropped'];

export const thingContent = ({ id, text, dueOn = null, carried = false, state = 'open' }) => ({
  ...{ id, text, dueOn, carried, state },
});

export const thingKey = (id) => `thing:${id}`;

export const isDone = ({ status }) => status === 'ticked' || status === 'done';

/**
 * Each thing that these records (oldest first) name, as the last of them has it, with its `status`.
 * `ticks` is a Map by key.
 */
export function thingsOf(records, ticks) {
  const byId = new Map();
  for (const { id: recordId, programme, date, withdrawn, thingsToDo } of records) {
    for (const { id, text, dueOn, state } of thingsToDo) {
      const { tickedAt = null, photoIds = [] } = ticks.get(thingKey(id)) ?? {};
      byId.set(id, {
        ...{ id, text, dueOn, recordId, programme, withdrawn, tickedAt },
        status: state === 'open' && tickedAt ? 'ticked' : state,
        setOn: byId.get(id)?.setOn ?? date,
        lastNamedOn: date,
        photoIds: tickedAt ? photoIds : [],
      });
    }
  }
  return [...byId.values()];
}

/** A new record's list: what is still open in its programme, then what the officer has added. */
export function carryThings(written, earlier) {
  const own = written.filter(({ carried }) => !carried);
  const carried = earlier.flatMap(({ id, text, dueOn, status }) => {
    const inForm = written.find((thing) => thing.id === id);
    if (status === 'open') return inForm ?? thingContent({ id, text, dueOn, carried: true });
    // The operator has ticked it meanwhile. What the officer has said of it stays.
    return inForm && inForm.state !== 'open' ? inForm : [];
  });
  // Any that find no room stay open under their earlier record.
  return [...carried.slice(0, THINGS_PER_SESSION - own.length), ...own];
}
