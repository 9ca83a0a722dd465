import { readdirSync } from 'node:fs';
import { join } from 'node:path';

/** Every file under a folder, in a fixed order, leaving out the names that `skipped` matches. */
export function filesUnder(folder, skipped = /^node_modules$/) {
  return readdirSync(folder, { withFileTypes: true })
    .filter(({ name }) => !skipped.test(name))
    .flatMap((entry) => {
      const path = join(folder, entry.name);
      return entry.isDirectory() ? filesUnder(path, skipped) : [path];
    })
    .sort();
}
