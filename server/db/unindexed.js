import { sql } from 'kysely';

/**
 * A text column that no index will be searched by. SQLite takes any equality for a narrow one, and
 * would walk a whole government to find the rows of a few premises.
 */
export const unindexed = (column) => sql`${sql.ref(column)} || ''`;
