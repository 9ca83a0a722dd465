import { boolean, each, nullable, object, text } from '../http/replies.js';

export const restoreReply = nullable(object(each(text, 'id', 'restoredAt', 'backupTakenAt')));

export const serverStatusReply = object({
  lastBackupAt: nullable(text),
  ...each(boolean, 'backupIsOld', 'backupFailed'),
  disk: { ...text, enum: ['ok', 'low', 'full'] },
  lastRestore: restoreReply,
});
