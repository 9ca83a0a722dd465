import { z } from 'zod';
import { NAME_LIMIT } from '../../rules/limits.js';
import {
  FINDINGS_PER_REQUEST,
  packRows,
  PREMISES_PER_REQUEST,
} from '../../rules/premises/offlineDay.js';
import { PREMISES_VIEWS } from '../../rules/premises/views.js';
import { designationSchema } from '../../rules/designation/schemas.js';
import * as field from '../../rules/fields.js';
import { CONSULTING_STATUSES, DESIGNATIONS } from '../../rules/vocabulary.js';
import { findPremises } from '../access.js';
import { notFound } from '../http/errors.js';
import { pageQuery } from '../http/paging.js';
import { idParams } from '../http/validation.js';
import { decideDesignation, designationHistory } from '../designation/decide.js';
import { lastFindings } from './findings.js';
import { presentPremises, presentPremisesList } from './present.js';
import { searchPremises } from './search.js';

const FOR_OFFICERS = { role: 'officer' };

// A write that is stamped but not yet committed must fall within the next refresh.
const COMMIT_ALLOWANCE_MS = 60_000;

const view = field.choice(PREMISES_VIEWS).optional();

const listQuery = pageQuery.extend({
  // A decomposed Korean name has three times the code points of the composed one.
  q: field.freeText(3 * NAME_LIMIT).optional(),
  view,
  designation: field.choice(DESIGNATIONS).optional(),
  consultingStatus: field.choice(CONSULTING_STATUSES).optional(),
});

const offlineQuery = pageQuery
  .pick({ cursor: true })
  .extend({ view, changedSince: field.instant.optional() });

const findingsBody = z.object({
  premisesIds: z.array(field.recordId).min(1).max(FINDINGS_PER_REQUEST),
});

export default async function premisesRoutes(app) {
  const { db } = app;

  async function inDetail(user, row) {
    const premises = await presentPremises(db, user, row);
    return { ...premises, designationHistory: await designationHistory(db, row.id) };
  }

  app.get('/api/premises', { schema: { querystring: listQuery } }, async ({ user, query }) => {
    const page = await searchPremises(db, user, query);
    return { ...page, items: await presentPremisesList(db, user, page.items) };
  });

  app.get('/api/premises/:id', { schema: { params: idParams } }, async ({ user, params }) =>
    inDetail(user, await findPremises(db, user, params.id)),
  );

  app.put(
    '/api/premises/:id/designation',
    { config: FOR_OFFICERS, schema: { params: idParams, body: designationSchema } },
    async ({ user, params, body }) => {
      const row = await db
        .transaction()
        .execute((trx) => decideDesignation(trx, user, params.id, body));
      app.announce('premises', { localGovId: row.localGovId, premisesId: row.id });
      return inDetail(user, row);
    },
  );

  app.get(
    '/api/premises/:id/findings',
    { config: FOR_OFFICERS, schema: { params: idParams } },
    async ({ user, params }) => {
      const [findings] = await lastFindings(db, user, [params.id]);
      if (!findings) throw notFound('premises');
      return findings;
    },
  );

  app.get(
    '/api/offline-day/premises',
    { config: FOR_OFFICERS, schema: { querystring: offlineQuery } },
    async ({ user, query }) => {
      const nextSince = new Date(Date.now() - COMMIT_ALLOWANCE_MS).toISOString();
      const filters = { ...query, limit: PREMISES_PER_REQUEST };
      const { items, ...page } = await searchPremises(db, user, filters);
      const premises = await presentPremisesList(db, user, items, { withSearchKey: true });
      return { ...page, nextSince, ...packRows(premises) };
    },
  );

  app.post(
    '/api/offline-day/findings',
    { config: FOR_OFFICERS, schema: { body: findingsBody } },
    async ({ user, body }) => ({ items: await lastFindings(db, user, body.premisesIds) }),
  );
}
