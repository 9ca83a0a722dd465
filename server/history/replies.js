import { sessionReply } from '../consulting/replies.js';
import { boolean, each, extend, number, object, pageOf, text } from '../http/replies.js';
import { reportSummaryReply } from '../reports/replies.js';

const entry = object({
  ...each(text, 'kind', 'id', 'at', 'day'),
  unread: boolean,
  // It has the fields of one or the other. With `anyOf`, each would be validated as it is sent.
  record: extend(reportSummaryReply, sessionReply.properties),
});

export const historyReply = extend(pageOf(entry), { unread: number });
