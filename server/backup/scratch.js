import { rmSync } from 'node:fs';
import { mkdtemp } from 'node:fs/promises';
import { join } from 'node:path';

const ENDING_SIGNALS = ['SIGINT', 'SIGTERM', 'SIGHUP'];

/** Calls `use(file)` with a path in a new folder, which goes afterwards, also on an interrupt. */
export async function withScratchFile(prefix, use) {
  const folder = await mkdtemp(prefix);
  function clear(signal) {
    for (const name of ENDING_SIGNALS) process.off(name, clear);
    rmSync(folder, { recursive: true, force: true });
    if (signal) process.kill(process.pid, signal);
  }
  for (const name of ENDING_SIGNALS) process.on(name, clear);
  try {
    return await use(join(folder, 'backup.db'));
  } finally {
    clear();
  }
}
