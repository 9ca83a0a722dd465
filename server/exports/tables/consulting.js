import { sessionFor } from '../../consulting/present.js';
import { sessionsQuery } from '../../consulting/routes.js';
import { matchingSessions, sessionPage } from '../../consulting/sessions.js';
import { matchingEnrolments } from '../../enrolments/read.js';
import { listQuery as enrolmentsQuery } from '../../enrolments/routes.js';
import { day, flag, longText, rowEach, text, time, word } from '../columns.js';
import {
  countOf,
  filtersOf,
  givenOf,
  PREMISES_COLUMNS,
  VOID_COLUMNS,
  withPremises,
} from '../records.js';

const enrolmentFilters = filtersOf(enrolmentsQuery).omit({ premisesId: true });

/** The Consulting list shows enrolments, so its filters choose the records of those. */
function chosenSessions(db, user, filters) {
  const sessions = matchingSessions(db, user, filters);
  const given = givenOf(enrolmentFilters, filters);
  if (!given) return sessions;
  const enrolments = matchingEnrolments(db, user, given).clearSelect().select('enrolments.id');
  return sessions.where('enrolmentId', 'in', enrolments);
}

// As the visit left them, one to a line. A withheld record has none.
const thingsLeft = ({ thingsToDo = [] }) =>
  thingsToDo
    .filter(({ state }) => state === 'open')
    .map((thing) => (thing.dueOn ? `${thing.text} (${thing.dueOn})` : thing.text))
    .join('\n');

export default {
  filters: filtersOf(sessionsQuery).extend(enrolmentFilters.shape),
  pageSize: 200,
  count: (db, user, filters) => countOf(chosenSessions(db, user, filters)),

  async page(db, user, query) {
    const page = await sessionPage(chosenSessions(db, user, query), query);
    return withPremises(db, { ...page, items: page.items.map((row) => sessionFor(user, row)) });
  },

  ...rowEach([
    day('date'),
    ...PREMISES_COLUMNS,
    word('programme', 'programme'),
    // An officer may have typed it.
    { ...word('step', 'step'), kind: 'text' },
    flag('final'),
    text('officerName'),
    longText('findings'),
    longText('recommendations'),
    longText('thingsToDo', thingsLeft),
    time('recordedAt'),
    ...VOID_COLUMNS,
  ]),
};
