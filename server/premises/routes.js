import { z } from 'zod';
import { NAME_LIMIT } from '../../rules/limits.js';
import {
  FINDINGS_PER_REQUEST,
  packRows,
  PREMISES_PER_REQUEST,
} from '../../rules/premises/offlineDay.js';
import { PREMISES_VIEWS } from '../../rules/premises/views.js';
import * as field from '../../rules/fields.js';
import { CONSULTING_STATUSES, DESIGNATIONS } from '../../rules/vocabulary.js';
import { findPremises } from '../access.js';
import { recordDownload } from '../accounts/securityLog.js';
import { correctionReply } from '../corrections/replies.js';
import { notFound } from '../http/errors.js';
import { pageQuery } from '../http/paging.js';
import { extend, listOf, number, object, pageOf } from '../http/replies.js';
import { idParams } from '../http/validation.js';
import { lastFindings, withCorrections } from './findings.js';
import { presentPremisesInDetail, presentPremisesList } from './present.js';
import {
  findingsReply,
  OFFLINE_COLUMNS,
  offlinePageReply,
  premisesDetailReply,
  premisesReply,
} from './replies.js';
import { searchPremises } from './search.js';

const FOR_OFFICERS = { role: 'officer', consultants: true };

// A write that is stamped but not yet committed must fall within the next refresh.
const COMMIT_ALLOWANCE_MS = 60_000;

const view = field.choice(PREMISES_VIEWS).optional();

export const listQuery = pageQuery.extend({
  // A decomposed Korean name has three times the code points of the composed one.
  q: field.freeText(3 * NAME_LIMIT).optional(),
  view,
  designation: field.choice(DESIGNATIONS).optional(),
  consultingStatus: field.choice(CONSULTING_STATUSES).optional(),
  neighbourhood: field.freeText(NAME_LIMIT).optional(),
  officerId: field.recordId.optional(),
  forOfficer: field.recordId.optional(),
  closed: z.stringbool('invalidChoice').optional(),
  numberClaimed: z.stringbool('invalidChoice').optional(),
});

const offlineQuery = pageQuery
  .pick({ cursor: true })
  .extend({ view, changedSince: field.instant.optional() });

const findingsBody = z.object({
  premisesIds: z.array(field.recordId).min(1).max(FINDINGS_PER_REQUEST),
  corrections: z.boolean().optional(),
});

const list = { querystring: listQuery, reply: extend(pageOf(premisesReply), { total: number }) };
const detail = { params: idParams, reply: premisesDetailReply };
const manyFindings = {
  body: findingsBody,
  reply: object({ items: listOf(extend(findingsReply, { corrections: listOf(correctionReply) })) }),
};

export default async function premisesRoutes(app) {
  const { db } = app;

  app.get('/api/premises', { schema: list }, async ({ user, query }) => {
    const page = await searchPremises(db, user, query);
    return { ...page, items: await presentPremisesList(db, user, page.items) };
  });

  app.get('/api/premises/:id', { schema: detail }, async ({ user, params }) =>
    presentPremisesInDetail(db, user, await findPremises(db, user, params.id)),
  );

  app.get(
    '/api/premises/:id/findings',
    { schema: { params: idParams, reply: findingsReply } },
    async ({ user, params }) => {
      const [findings] = await lastFindings(db, user, [params.id]);
      if (!findings) throw notFound('premises');
      return findings;
    },
  );

  app.get(
    '/api/offline-day/premises',
    { config: FOR_OFFICERS, schema: { querystring: offlineQuery, reply: offlinePageReply } },
    async (request) => {
      const { user, query } = request;
      const beginsWholeCopy = !query.cursor && !query.view && !query.changedSince;
      if (beginsWholeCopy) await recordDownload(request, 'offlineCopy');
      const nextSince = new Date(Date.now() - COMMIT_ALLOWANCE_MS).toISOString();
      const filters = { ...query, limit: PREMISES_PER_REQUEST };
      const { items, ...page } = await searchPremises(db, user, filters);
      const premises = await presentPremisesList(db, user, items);
      return { ...page, nextSince, ...packRows(premises, OFFLINE_COLUMNS) };
    },
  );

  app.post(
    '/api/offline-day/findings',
    { config: { ...FOR_OFFICERS, onlyReads: true }, schema: manyFindings },
    async ({ user, body }) => {
      const items = await lastFindings(db, user, body.premisesIds);
      return { items: body.corrections ? await withCorrections(db, items) : items };
    },
  );
}
