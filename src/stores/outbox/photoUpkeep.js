import { reportError } from '../../platform/crashReports';
import photoFiles from '../../platform/photoFiles';

const isRefused = (work, id) => work.read(id)?.state === 'refused';

/** Tells the server that these photos are let go, but for those that unsent work still names. */
export function releasePhotos(work, premisesId, photoIds) {
  const inUse = work.photoIdsInUse();
  for (const id of new Set(photoIds)) {
    if (!inUse.has(id)) work.queue('photo', { premisesId, withdraws: id });
  }
}

/** A photo refused at the account's bound is taken once a record uses it. */
function resendRefusedPhotos(work, photoIds) {
  photoIds.filter((id) => isRefused(work, id)).forEach((id) => work.sendAgain(id));
}

// Its refusal asks nothing more of the user. Spares are outside the bound, so one can still go.
function letRefusedPhotoGo(work, id) {
  if (work.read(id).refusal.error === 'tooManyUnusedPhotos') work.sendAgain(id, { spare: true });
  else work.discard(id);
}

/** Keeps photos in step with the drafts and records that name them. */
export function watchPhotos(work) {
  const namedBy = ({ kind }, copies) =>
    copies.flatMap(({ content }) => work.kinds[kind].photoIds?.(content) ?? []);

  work.subscribe(({ type, entry, reply }) => {
    if (type === 'discarded') {
      if (entry.kind === 'photo') photoFiles.remove(entry.id).catch(reportError);
      releasePhotos(work, entry.content.premisesId, namedBy(entry, [entry, ...entry.copies]));
    }
    if (type === 'delivered') {
      resendRefusedPhotos(work, namedBy(entry, [entry]));
      if (isRefused(work, reply.withdrawn)) letRefusedPhotoGo(work, reply.withdrawn);
    }
  });
}
