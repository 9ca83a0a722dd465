import { ASSESSMENT_TYPES, REPORT_VERDICTS } from '../vocabulary.js';
import * as field from '../fields.js';
import { onlyIfTrue } from '../voids/schemas.js';

export const REPORT_FILTERS = {
  premisesId: field.recordId.optional(),
  type: field.choice(ASSESSMENT_TYPES).optional(),
  verdict: field.choice(REPORT_VERDICTS).optional(),
  from: field.day.optional(),
  to: field.day.optional(),
  voided: onlyIfTrue,
  openOnly: onlyIfTrue,
};

/** The filters that are set and make sense, which a half-typed date does not. */
export const usableFilters = (given, schemas = REPORT_FILTERS) =>
  Object.fromEntries(
    Object.entries(schemas)
      .filter(([name, schema]) => given[name] && schema.safeParse(given[name]).success)
      .map(([name]) => [name, given[name]]),
  );
