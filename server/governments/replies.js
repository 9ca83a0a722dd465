import { each, object, text } from '../http/replies.js';

export const governmentReply = object(
  each(text, 'id', 'name', 'level', 'timeZone', 'phone', 'address'),
);
