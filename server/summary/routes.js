import { z } from 'zod';
import {
  endsBeforeStart,
  FIGURE_CHOICE,
  lacksKey,
  SUMMARY_FILTERS,
} from '../../rules/summary/schemas.js';
import { inScope } from '../access.js';
import { byIndex } from '../db/engine.js';
import { pageQuery } from '../http/paging.js';
import { isOpen } from '../premises/open.js';
import { listBehind } from './list.js';
import { categoriesReply, listReply, summaryReply } from './replies.js';
import { summarise } from './summarise.js';

const CATEGORY_LIMIT = 500;

const inOrder = (query) =>
  query.refine((period) => !endsBeforeStart(period), { path: ['to'], error: 'invalidDate' });

const summaryQuery = inOrder(z.object(SUMMARY_FILTERS));
export const figureQuery = inOrder(z.object({ ...SUMMARY_FILTERS, ...FIGURE_CHOICE })).refine(
  (choice) => !lacksKey(choice),
  { path: ['key'], error: 'required' },
);
const listQuery = figureQuery.safeExtend(pageQuery.shape);

async function categoriesOf(db, user) {
  const rows = await byIndex(db, (reader) =>
    reader
      .selectFrom('premises')
      .select('category')
      .distinct()
      .where(inScope(user, 'premises'))
      .where(isOpen)
      .where('category', 'is not', null)
      .orderBy('category')
      .limit(CATEGORY_LIMIT)
      .execute(),
  );
  return { items: rows.map(({ category }) => category) };
}

export default async function summaryRoutes(app) {
  const get = (url, schema, read) =>
    app.get(url, { config: { role: 'officer' }, schema }, ({ user, query }) =>
      read(app.db, user, query),
    );
  get('/api/summary', { querystring: summaryQuery, reply: summaryReply }, summarise);
  get('/api/summary/list', { querystring: listQuery, reply: listReply }, listBehind);
  get('/api/summary/categories', { reply: categoriesReply }, categoriesOf);
}
