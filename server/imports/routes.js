import iconv from 'iconv-lite';
import { z } from 'zod';
import * as field from '../../rules/fields.js';
import { IMPORT_FIELDS } from '../../rules/imports/columns.js';
import { IMPORT_COLUMN_LIMIT, IMPORT_MEGABYTE_LIMIT } from '../../rules/imports/limits.js';
import { LANGUAGES } from '../../rules/vocabulary.js';
import { MEGABYTE, oneAtATime } from '../http/bodies.js';
import { bytes } from '../http/replies.js';
import { announceClosings } from '../premises/closing.js';
import { importReply, progressReply } from './replies.js';
import { previewImport, problemRows, runImport } from './run.js';

const PATH = '/api/admin/premises/import';
const XLSX = 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet';

const flag = (byDefault) => z.stringbool('invalidChoice').default(byDefault);

// "neighbourhood:12,phone:" reads the neighbourhood from the thirteenth column, and no phone.
const columnChoices = z
  .string()
  .transform((text) => text.split(',').map((choice) => choice.split(':')))
  .transform((pairs) => pairs.map(([name, column]) => [name, column ? Number(column) : null]))
  .transform(Object.fromEntries)
  .pipe(z.partialRecord(z.enum(IMPORT_FIELDS), z.int().min(0).lt(IMPORT_COLUMN_LIMIT).nullable()));

const kindQuery = z.object({
  designated: flag(false),
  language: field.choice(LANGUAGES).default('en'),
});

const fileQuery = kindQuery.extend({
  create: flag(true),
  encoding: z.string().refine(iconv.encodingExists, 'invalidChoice').optional(),
  columns: columnChoices.optional(),
});

const config = { role: 'admin' };
const upload = (querystring, reply) => ({
  config,
  bodyLimit: IMPORT_MEGABYTE_LIMIT * MEGABYTE,
  schema: { querystring, reply },
});

export default async function importRoutes(app) {
  const { db } = app;
  // Programs label a spreadsheet with all kinds of types, and its bytes say what it is.
  app.removeAllContentTypeParsers();
  app.addContentTypeParser('*', { parseAs: 'buffer' }, async (request, body) => body);

  const progressByGovernment = new Map();

  async function store(request) {
    const { localGovId } = request.user;
    const onProgress = (done, total) => progressByGovernment.set(localGovId, { done, total });
    const { reply, pausedUserIds } = await runImport(db, request, onProgress).finally(() =>
      progressByGovernment.delete(localGovId),
    );
    app.announce('premises', { localGovId });
    if (reply.closed > 0) announceClosings(app, request.user, pausedUserIds);
    return reply;
  }

  app.post(PATH, upload(fileQuery.extend({ dryRun: flag(false) }), importReply), (request) =>
    oneAtATime(() => (request.query.dryRun ? previewImport(db, request) : store(request))),
  );

  app.post(`${PATH}/problems`, upload(fileQuery, bytes), async (request, reply) => {
    const workbook = await oneAtATime(() => problemRows(db, request));
    return reply.type(XLSX).send(Buffer.from(workbook));
  });

  app.get(
    `${PATH}/progress`,
    { config, schema: { reply: progressReply } },
    async ({ user }) => progressByGovernment.get(user.localGovId) ?? { done: 0, total: 0 },
  );

  app.get(
    `${PATH}/blank`,
    { config, schema: { querystring: kindQuery, reply: bytes } },
    async ({ query }, reply) => {
      const { blankWorkbook } = await import('./writeFile.js');
      return reply.type(XLSX).send(await blankWorkbook(query));
    },
  );
}
