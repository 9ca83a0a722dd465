import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

/** The browser named by CHROMIUM_PATH or found on the PATH; undefined leaves it to Playwright. */
export function findChromium(names = NAMES) {
  const folders = process.env.PATH.split(delimiter);
  const candidates = names.flatMap((name) => folders.map((folder) => join(folder, name)));
  return process.env.CHROMIUM_PATH ?? candidates.find(existsSync);
}

/** The headless shell has the same engine, and builds no window and toolbar for each test. */
export const findTestBrowser = () => findChromium(['chromium-headless-shell', ...NAMES]);
