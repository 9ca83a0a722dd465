// What a browser needs before the app starts.
import followSignIn from './navigation/signInAddress';
import { reportError } from './platform/crashReports';
import loadLateScripts from './platform/loadLateScripts';
import { keepAppOffline } from './platform/releases.web';

// The content policy forbids `new Function`, which zod would try. This is its
// `config({ jitless: true })`, without loading zod before Sign-in.
globalThis.__zod_globalConfig = { jitless: true };

new Worker('/warm-dates.js');

// The rest of the app arrives while the user types.
loadLateScripts().then(keepAppOffline, reportError);
followSignIn();
