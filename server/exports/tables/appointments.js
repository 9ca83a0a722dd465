import { listAppointments, matchingAppointments } from '../../appointments/read.js';
import { listQuery } from '../../appointments/routes.js';
import { flag, longText, rowEach, text, time, word } from '../columns.js';
import { countOf, filtersOf, PREMISES_COLUMNS, withPremises } from '../records.js';

export default {
  filters: filtersOf(listQuery),
  count: (db, user, filters) => countOf(matchingAppointments(db, user, filters)),
  page: async (db, user, query) => withPremises(db, await listAppointments(db, user, query)),

  ...rowEach([
    time('startsAt'),
    ...PREMISES_COLUMNS,
    word('programme', 'programme'),
    word('appointmentStatus', 'status'),
    text('officerName'),
    flag('recorded'),
    longText('officerNote', ({ note }) => note),
    longText('operatorNote'),
  ]),
};
