import { daysInZone } from '../../rules/calendar.js';
import { figuresOf } from '../../rules/enrolments/figures.js';
import { ACCEPTED_STATUSES } from '../../rules/enrolments/standing.js';
import { PROGRAMMES } from '../../rules/vocabulary.js';
import { inScope } from '../access.js';
import { scoredReports } from './scores.js';

async function designationsAt(db, user, premisesIds) {
  const acts = await db
    .selectFrom('designationActs')
    .select(['premisesId', 'designatedFrom', 'decidedAt'])
    .where('premisesId', 'in', premisesIds)
    .where('act', '=', 'designate')
    .execute();
  const dayOf = daysInZone(user.government.timeZone);
  return acts.map((act) => ({
    ...act,
    day: act.designatedFrom ?? dayOf(act.decidedAt),
  }));
}

/** A year's figures, in all and by programme. Premises that have closed since still count. */
export async function yearFigures(db, user, year) {
  const accepted = db
    .selectFrom('enrolments')
    .where(inScope(user, 'enrolments'))
    .where('status', 'in', ACCEPTED_STATUSES);
  const ofYear = accepted.where('year', '=', year);
  const [years, enrolments, reports, designations] = await Promise.all([
    accepted.select('year').distinct().orderBy('year', 'desc').execute(),
    ofYear.select(['id', 'premisesId', 'programme', 'status', 'startedOn', 'endedOn']).execute(),
    scoredReports(db, user, ofYear),
    designationsAt(db, user, ofYear.select('premisesId')),
  ]);
  const facts = { reports, designations };
  const inProgramme = (programme) => enrolments.filter((one) => one.programme === programme);
  return {
    year,
    years: years.map((row) => row.year),
    total: figuresOf(enrolments, facts),
    programmes: PROGRAMMES.map((programme) => ({
      programme,
      ...figuresOf(inProgramme(programme), facts),
    })),
  };
}
