// Runs a search of rules/premises/search.js in the database.
import { sql } from 'kysely';
import { END_OF_NAMES } from '../../rules/premises/searchWords.js';
import { contains } from '../db/engine.js';

/** A filter for the premises that meet all these conditions. */
export function meets(db, conditions) {
  const holds = ({ texts, inNames }) =>
    texts.map((text) =>
      contains(db, 'premises.searchKey', text, ...(inNames ? [END_OF_NAMES] : [])),
    );
  const each = conditions.map((condition) => sql`(${sql.join(holds(condition), sql` or `)})`);
  return sql.join(each, sql` and `);
}

/** A premises' rank, as a digit of text, which a cursor can hold. */
export function rankBy(db, ranking) {
  if (!ranking.conditions) return sql`cast(${sql.lit(ranking)} as text)`;
  const [met, unmet] = [rankBy(db, ranking.met), rankBy(db, ranking.unmet)];
  return sql`case when ${meets(db, ranking.conditions)} then ${met} else ${unmet} end`;
}
