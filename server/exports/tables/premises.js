import { searchFor } from '../../../rules/premises/search.js';
import { presentPremisesList } from '../../premises/present.js';
import { listQuery } from '../../premises/routes.js';
import { countPremises, premisesPage } from '../../premises/search.js';
import * as column from '../columns.js';
import { filtersOf, lookUp } from '../records.js';

const { day, longText, name, number, text, time, word } = column;

export const searching = ({ q = '', ...filters }) => ({ ...filters, search: searchFor(q) });

// No one gave the dates of an assumed term.
const termDay = (field) =>
  day(field, (premises) => (premises.termAssumed ? null : premises[field]));

export default {
  filters: filtersOf(listQuery),
  // A search ranks all its matches anew for each page.
  pageSize: 1000,
  count: async (db, user, filters) =>
    (await countPremises(db, user, searching(filters)).executeTakeFirstOrThrow()).total,

  async page(db, user, query) {
    const page = await premisesPage(db, user, searching(query));
    const records = await presentPremisesList(db, user, page.items);
    if (user.role !== 'officer') return page;
    const officers = await lookUp(db, 'users', ['displayName'], { records, key: 'officerId' });
    for (const one of records) one.officerInCharge = officers.get(one.officerId)?.displayName;
    return page;
  },

  // The import reads those up to the designation's number, and must know no later header.
  ...column.rowEach([
    name('name'),
    name('licenceNo'),
    column.registrationNumber('bizRegNo'),
    text('category'),
    longText('address'),
    text('phone'),
    text('neighbourhood'),
    day('closedOn'),
    word('standing', 'designation', (one) =>
      one.designationExpired ? 'expired' : one.designation,
    ),
    termDay('designatedFrom'),
    termDay('validUntil'),
    text('designationNo'),
    text('officerInCharge'),
    time('lastSubmittedAt'),
    word('assessmentType', 'lastType'),
    number('lastTotal'),
    word('verdict', 'lastVerdict'),
    time('officerSubmittedAt'),
    number('officerTotal'),
    word('verdict', 'officerVerdict'),
    number('openCorrections'),
    number('correctionsToVerify'),
    word('consultingStatus', 'consultingStatus'),
    time('nextAppointment', ({ nextAppointment }) => nextAppointment?.startsAt),
  ]),
};
