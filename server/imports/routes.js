import iconv from 'iconv-lite';
import { z } from 'zod';
import { dayInZone } from '../../rules/calendar.js';
import * as field from '../../rules/fields.js';
import { IMPORT_FIELDS } from '../../rules/imports/columns.js';
import { IMPORT_COLUMN_LIMIT, IMPORT_MEGABYTE_LIMIT } from '../../rules/imports/limits.js';
import { planImport } from '../../rules/imports/plan.js';
import { LANGUAGES } from '../../rules/vocabulary.js';
import { isUniqueViolation } from '../db/engine.js';
import { lockGovernment } from '../governments/lock.js';
import { MEGABYTE, oneAtATime } from '../http/bodies.js';
import { conflict } from '../http/errors.js';
import { bytes } from '../http/replies.js';
import { announceClosings } from '../premises/closing.js';
import { offThread } from './offThread.js';
import { presentPlan, wordProblems } from './present.js';
import { importReply, progressReply } from './replies.js';
import { storePlan } from './store.js';
import { storedPremises } from './stored.js';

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

function refuseOvertaken(error) {
  if (!isUniqueViolation(error)) throw error;
  throw conflict('importOvertaken', 'A premises changed meanwhile. Nothing was stored; try again.');
}

export default async function importRoutes(app) {
  const { db } = app;
  // Programs label a spreadsheet with all kinds of types, and its bytes say what it is.
  app.removeAllContentTypeParsers();
  app.addContentTypeParser('*', { parseAs: 'buffer' }, async (request, body) => body);

  const progressByGovernment = new Map();

  async function read({ user, query, body = Buffer.alloc(0) }) {
    const options = { ...query, today: dayInZone(Date.now(), user.government.timeZone) };
    const { file, rows } = await offThread('readFile', body, options);
    const plan = async (from, lock = false) =>
      planImport(rows, await storedPremises(from, user, { ...query, lock }), options);
    return { file, plan };
  }

  async function store(user, planFrom) {
    const { localGovId } = user;
    const onProgress = (done, total) => progressByGovernment.set(localGovId, { done, total });
    const { plan, pausedUserIds } = await db
      .transaction()
      .execute(async (trx) => {
        await lockGovernment(trx, localGovId);
        const planned = await planFrom(trx, true);
        return { plan: planned, pausedUserIds: await storePlan(trx, user, planned, onProgress) };
      })
      .catch(refuseOvertaken)
      .finally(() => progressByGovernment.delete(localGovId));
    app.announce('premises', { localGovId });
    if (plan.closed.length > 0) announceClosings(app, user, pausedUserIds);
    return plan;
  }

  app.post(PATH, upload(fileQuery.extend({ dryRun: flag(false) }), importReply), (request) =>
    oneAtATime(async () => {
      const { user, query } = request;
      const { file, plan } = await read(request);
      return presentPlan(await (query.dryRun ? plan(db) : store(user, plan)), file, query.language);
    }),
  );

  app.post(`${PATH}/problems`, upload(fileQuery, bytes), (request, reply) =>
    oneAtATime(async () => {
      const { file, plan } = await read(request);
      const { language } = request.query;
      const problems = wordProblems((await plan(db)).problems, file, language);
      const options = { encoding: file.encoding, language, problems };
      const workbook = await offThread('problemWorkbook', request.body, options);
      reply.type(XLSX);
      return Buffer.from(workbook);
    }),
  );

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
