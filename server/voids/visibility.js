// A voided record counts for nothing. Officers and its author can still read it; any other operator
// learns only that it was voided, since it may describe someone else's kitchen.
import { boolean, each, nullable, object, text } from '../http/replies.js';

/** A filter for `reports` or `consultingSessions`: `.where(notVoided('reports'))`. */
export const notVoided = (table) => (eb) => eb(`${table}.voidedAt`, 'is', null);

export const VOID_COLUMNS = ['voidedAt', 'voidedBy', 'voidReason'];

export const voidOf = (row) =>
  row.voidedAt ? { at: row.voidedAt, by: row.voidedBy, reason: row.voidReason } : null;

export const isWithheld = (user, row) =>
  Boolean(row.voidedAt) && user.role === 'operator' && row.authorId !== user.id;

/** All that is told of a record that `isWithheld`. `heading` says what and when it was. */
export const withheld = ({ id, premisesId, voidedAt }, heading) => ({
  ...{ id, premisesId, ...heading },
  voided: { at: voidedAt },
  withheld: true,
});

/** For the reply schema of a record that can be voided. */
export const voidFields = {
  voided: nullable(object(each(text, 'at', 'by', 'reason'))),
  withheld: boolean,
};
