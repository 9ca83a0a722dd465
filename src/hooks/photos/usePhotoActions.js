import { useState } from 'react';
import { create } from 'zustand';
import { releasePhotos } from '../../stores/outbox/photoUpkeep';
import newId from '../../platform/newId';
import photoFiles from '../../platform/photoFiles';
import { choosePictures, failingAs, takePicture, toPhoto } from '../../platform/pickPhotos';
import { useDraftActions } from '../outbox/useDrafts';

const usePreparingFields = create(() => 0);

/** Whether a picked photo has yet to reach its form, which would be sent without it. */
export const usePreparingPhotos = () => usePreparingFields((count) => count > 0);

/**
 * Adds photos to a list of ids and takes them out. `problem` is the code of the last failure.
 * A form with no draft can vanish without a word, so it sends its photos as `spare`.
 */
export default function usePhotoActions({ premisesId, photoIds, onChange, limit, spare }) {
  const work = useDraftActions();
  const [busy, showBusy] = useState(false);
  const [problem, setProblem] = useState(null);
  const room = limit - photoIds.length;

  function setBusy(isBusy) {
    showBusy(isBusy);
    usePreparingFields.setState((count) => count + (isBusy ? 1 : -1));
  }

  // The bytes and the job come first, so that no answer ever names a photo that was not kept.
  async function keep(picture) {
    const id = newId();
    await photoFiles.keep(id, await toPhoto(picture)).catch(failingAs('notKept'));
    await work.queue('photo', { premisesId, spare }, id);
    return id;
  }

  async function addFrom(pick) {
    setProblem(null);
    const fail = (error) => setProblem(error.code ?? 'notKept');
    const pictures = (await pick(room).catch(fail)) ?? [];
    if (pictures.length > room) setProblem('tooMany');
    setBusy(true);
    let ids = photoIds;
    for (const picture of pictures.slice(0, room)) {
      const id = await keep(picture).catch(fail);
      if (id) onChange((ids = [...ids, id]));
    }
    setBusy(false);
  }

  function remove(id) {
    setProblem(null);
    onChange(photoIds.filter((other) => other !== id));
    releasePhotos(work, premisesId, [id]);
  }

  return {
    room,
    busy,
    problem,
    remove,
    take: () => addFrom(takePicture),
    choose: () => addFrom(choosePictures),
  };
}
