const waiting = new Set();

function runWaiting() {
  const tasks = [...waiting];
  waiting.clear();
  tasks.forEach((task) => task());
}

/** Runs the task once, just after the next frame. Tasks run together, so React draws once for all. */
export default function afterPaint(task) {
  if (waiting.size === 0) requestAnimationFrame(() => setTimeout(runWaiting));
  waiting.add(task);
}
