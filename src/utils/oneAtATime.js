/**
 * Keeps runs of a task from overlapping. Calls made during a run share the next one, so the
 * promise that a caller gets is always of a run that began after its call.
 */
export default function oneAtATime(task) {
  let running = Promise.resolve();
  let next = null;
  const start = () => {
    next = null;
    running = task();
    return running;
  };
  return () => (next ??= running.then(start, start));
}
