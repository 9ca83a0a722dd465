import { Readable } from 'node:stream';
import { z } from 'zod';
import { dayInZone } from '../../rules/calendar.js';
import { EXPORT_TYPES } from '../../rules/exports/formats.js';
import { wordFor } from '../../rules/exports/words.js';
import * as field from '../../rules/fields.js';
import { LANGUAGES } from '../../rules/vocabulary.js';
import { findPremises } from '../access.js';
import { recordDownload } from '../accounts/securityLog.js';
import { bytes, number, object } from '../http/replies.js';
import csvFile from './csv.js';
import { OFFICIALS_TABLES, rowBatches, TABLES } from './tables.js';
import workbookFile from './workbook.js';

const FILES = {
  csv: { write: csvFile, type: `${EXPORT_TYPES.csv}; charset=utf-8` },
  xlsx: { write: workbookFile, type: EXPORT_TYPES.xlsx },
};

const ALL_TABLES = { ...TABLES, ...OFFICIALS_TABLES };
const NOT_CONSULTANTS = { consultants: false };
const rowsReply = object({ rows: number });

// A streamed file has no Content-Length, and neither Android nor every proxy reports a cut. So a
// caller may make up a `receipt`, which is sent after the last byte, and ask for progress by it.
const receipt = field.recordId;
const fileOptions = {
  language: field.choice(LANGUAGES).default('en'),
  receipt: receipt.optional(),
};

async function* followedBy(file, lastBytes) {
  yield* file;
  if (lastBytes) yield Buffer.from(lastBytes);
}

export default async function exportRoutes(app) {
  const { db } = app;
  const rowsWritten = new Map();
  const keyOf = ({ user, query }) => `${user.id}/${query.receipt}`;

  // Someone else's premises is a 404, not an empty file.
  async function preHandler({ user, query }) {
    if (query.premisesId) await findPremises(db, user, query.premisesId);
  }

  async function* counted(request, batches) {
    const key = keyOf(request);
    try {
      for await (const rows of batches) {
        rowsWritten.set(key, (rowsWritten.get(key) ?? 0) + rows.length);
        yield rows;
      }
    } finally {
      rowsWritten.delete(key);
    }
  }

  /** The file's bytes, as an async iterable. */
  async function beginFile(request, name, format) {
    const { user, query } = request;
    const { language, receipt: lastBytes, ...filters } = query;
    const table = { ...ALL_TABLES[name], ...ALL_TABLES[name].layoutFor?.(filters) };
    // Once the file has begun, it is too late to refuse its filters.
    await table.page(db, user, { ...filters, limit: 1 });
    const { timeZone } = user.government;
    const reader = { language, timeZone, today: dayInZone(Date.now(), timeZone) };
    const batches = counted(request, rowBatches(db, user, table, { filters, reader }));
    const sheet = {
      name: wordFor('table', name, language),
      columns: table.columns,
      language,
    };
    return followedBy(FILES[format].write(sheet, batches), lastBytes);
  }

  for (const [name, table] of Object.entries(ALL_TABLES)) {
    const config = name in OFFICIALS_TABLES ? { role: 'officer' } : NOT_CONSULTANTS;
    app.get(
      `/api/exports/${name}/size`,
      { config, preHandler, schema: { querystring: table.filters, reply: rowsReply } },
      async ({ user, query }) => ({ rows: await table.count(db, user, query) }),
    );

    const schema = { querystring: table.filters.safeExtend(fileOptions), reply: bytes };
    for (const [format, { type }] of Object.entries(FILES)) {
      const fileName = `${name}.${format}`;
      const options = { config, preHandler, schema, exposeHeadRoute: false };
      app.get(`/api/exports/${fileName}`, options, async (request, reply) => {
        const file = await beginFile(request, name, format);
        await recordDownload(request, fileName);
        reply.type(type).header('content-disposition', `attachment; filename="${fileName}"`);
        return reply.send(Readable.from(file, { objectMode: false }));
      });
    }
  }

  app.get(
    '/api/exports/progress',
    { config: NOT_CONSULTANTS, schema: { querystring: z.object({ receipt }), reply: rowsReply } },
    async (request) => ({ rows: rowsWritten.get(keyOf(request)) ?? 0 }),
  );
}
