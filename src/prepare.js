// What a phone needs before the app starts.
// Hermes has no plural rules, and without them i18next would give Korean readers English singulars.
import 'intl-pluralrules';
import { reportError } from './platform/crashReports';
import { storeInterrupted } from './platform/interruptedPicture.js';

storeInterrupted().catch(reportError);
