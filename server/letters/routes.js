import { z } from 'zod';
import * as field from '../../rules/fields.js';
import { LETTERS_PER_REQUEST, NAME_LIMIT } from '../../rules/limits.js';
import { pageQuery } from '../http/paging.js';
import { each, extend, listOf, number, object, pageOf, text } from '../http/replies.js';
import { presentPremisesList } from '../premises/present.js';
import { premisesReply } from '../premises/replies.js';
import { issueLetters } from './issue.js';
import { listRecipients } from './recipients.js';

const config = { role: 'admin' };

const recipients = {
  querystring: pageQuery.extend({
    neighbourhood: field.freeText(NAME_LIMIT).optional(),
    replace: z.stringbool().optional(),
  }),
  reply: extend(
    pageOf(object(each(text, 'id', 'name', 'address'))),
    each(number, 'total', 'holders'),
  ),
};

const letterReply = object({
  premises: premisesReply,
  ...each(text, 'loginId', 'temporaryPassword', 'expiresOn'),
});
const letters = {
  body: z.object({
    premisesIds: z.array(field.recordId).min(1).max(LETTERS_PER_REQUEST, 'tooManyLetters'),
    replace: z.boolean().default(true),
  }),
  reply: object({ items: listOf(letterReply) }),
};

export default async function letterRoutes(app) {
  app.get('/api/admin/letters/recipients', { config, schema: recipients }, ({ user, query }) =>
    listRecipients(app.db, user, query),
  );

  app.post('/api/admin/letters', { config, schema: letters }, async ({ user, body }) => {
    const items = await issueLetters(app.db, user, body);
    const rows = items.map(({ premises }) => premises);
    const premises = await presentPremisesList(app.db, user, rows);
    return { items: items.map((letter, index) => ({ ...letter, premises: premises[index] })) };
  });
}
