// A table has `filters` (its list's), `count(db, user, filters)` of its rows, `page(db, user,
// query)` of its records, `columns`, and `rowsOf(reader)(record)`. A row is a list of parts, each a
// list of cells. Where the last two depend on the filters, `layoutFor(filters)` gives them.
import { setImmediate as otherRequests } from 'node:timers/promises';
import answers from './tables/answers.js';
import appointments from './tables/appointments.js';
import consulting from './tables/consulting.js';
import corrections from './tables/corrections.js';
import premises from './tables/premises.js';
import reports from './tables/reports.js';
import summary from './tables/summary.js';
import visits from './tables/visits.js';

export const TABLES = { premises, reports, answers, corrections, consulting, appointments };

/** No operator may have these. */
export const OFFICIALS_TABLES = { visits, summary };

const PAGE_SIZE = 500;
const BATCH_ROWS = 500;

/**
 * All of a table's rows, in batches. Nothing is held between pages, so a slow download keeps no
 * connection or transaction open.
 */
export async function* rowBatches(db, user, table, { filters, reader }) {
  const rowsOf = table.rowsOf(reader);
  const limit = table.pageSize ?? PAGE_SIZE;
  let cursor;
  do {
    const { items, nextCursor } = await table.page(db, user, { ...filters, cursor, limit });
    let batch = [];
    for (const record of items) {
      if (batch.length >= BATCH_ROWS) {
        yield batch;
        batch = [];
        await otherRequests();
      }
      batch.push(...rowsOf(record));
    }
    yield batch;
    await otherRequests();
    cursor = nextCursor;
  } while (cursor);
}
