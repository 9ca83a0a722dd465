import { reportError } from '../../platform/crashReports';
import photoFiles from '../../platform/photoFiles';

const isRefused = (outbox, id) => outbox.read(id)?.state === 'refused';

/** Tells the server that these photos are let go, but for those that unsent work still names. */
export function releasePhotos(outbox, premisesId, photoIds) {
  const inUse = outbox.photoIdsInUse();
  for (const id of new Set(photoIds)) {
    if (!inUse.has(id)) outbox.queue('photo', { premisesId, withdraws: id });
  }
}

/** A photo refused at the account's bound is taken once a record uses it. */
function resendRefusedPhotos(outbox, photoIds) {
  photoIds.filter((id) => isRefused(outbox, id)).forEach((id) => outbox.sendAgain(id));
}

// Its refusal asks nothing more of the user. Unattached photos are outside the bound, so one can still go.
function letRefusedPhotoGo(outbox, id) {
  if (outbox.read(id).refusal.error === 'tooManyUnusedPhotos')
    outbox.sendAgain(id, { spare: true });
  else outbox.discard(id);
}

/** Keeps photos in step with the drafts and records that name them. */
export function watchPhotos(outbox, deliveries) {
  const namedBy = ({ kind }, copies) =>
    copies.flatMap(({ content }) => outbox.kinds[kind].photoIds?.(content) ?? []);

  outbox.subscribe(({ type, entry, reply }) => {
    if (type === 'discarded') {
      if (entry.kind === 'photo') photoFiles.remove(entry.id).catch(reportError);
      releasePhotos(outbox, entry.content.premisesId, namedBy(entry, [entry, ...entry.copies]));
    }
    if (type === 'delivered') {
      resendRefusedPhotos(outbox, namedBy(entry, [entry]));
      if (isRefused(outbox, reply.withdrawn)) letRefusedPhotoGo(outbox, reply.withdrawn);
      else if (reply.withdrawn) deliveries.forgetPhoto(reply.withdrawn).catch(reportError);
    }
    if (type === 'notStored') deliveries.makeRoom().catch(reportError);
  });
}
