import { boolean, each, extend, nullable, object, revisionFields, text } from '../http/replies.js';

export const upcomingReply = object(each(text, 'id', 'startsAt', 'programme', 'status'));

export const appointmentReply = extend(upcomingReply, {
  ...each(text, 'localGovId', 'premisesId', 'premisesName', 'officerId', 'note'),
  ...each(text, 'officerName', 'address', 'phone', 'createdAt', 'updatedAt'),
  ...each(nullable(text), 'operatorNote', 'operatorNoteAbout'),
  recorded: boolean,
  ...revisionFields,
});
