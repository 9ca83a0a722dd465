import { warnBeforeClosing } from '../../platform/browserPage';
import { versionsIn } from './entry';

/** Has the browser ask before closing while memory holds the only copy of some work. */
export default function guardClosing({ store, kinds }) {
  function isOnlyCopy(entry) {
    if (!entry || kinds[entry.kind].isHousekeeping?.(entry.content)) return false;
    const isOnServer = (copy) => copy.state === 'draft' && copy.onServer;
    return !versionsIn(entry).every(isOnServer);
  }

  let stopWarning = null;
  store.subscribe(({ entries, unstored }) => {
    const isAtRisk = Object.keys(unstored).some((id) => unstored[id] && isOnlyCopy(entries[id]));
    if (isAtRisk) stopWarning ??= warnBeforeClosing();
    else {
      stopWarning?.();
      stopWarning = null;
    }
  });
}
