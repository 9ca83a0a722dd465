import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { LANGUAGES } from '../../../rules/vocabulary.js';
import enAccounts from '../../locales/en/accounts.json';
import enCommon from '../../locales/en/common.json';
import koAccounts from '../../locales/ko/accounts.json';
import koCommon from '../../locales/ko/common.json';
import deviceLanguages from '../../platform/deviceLanguages';

const FALLBACK = 'en';

export const deviceLanguage = () =>
  deviceLanguages().find((code) => LANGUAGES.includes(code)) ?? FALLBACK;

// i18next searches a text again after each value goes in, so a name holding "{{count}}" or "$t(x)"
// would be read as markup. Inside a value, those marks are held apart until the text is finished.
const GUARD = '\uffff';
const guard = (value) => value.replace(/[{$]/g, `$&${GUARD}`);
const unguard = {
  type: 'postProcessor',
  name: 'unguard',
  process: (text) => text.replaceAll(GUARD, ''),
};

const i18n = createInstance();

i18n
  .use(initReactI18next)
  .use(unguard)
  .init({
    resources: {
      en: { common: enCommon, accounts: enAccounts },
      ko: { common: koCommon, accounts: koAccounts },
    },
    lng: deviceLanguage(),
    fallbackLng: FALLBACK,
    defaultNS: 'common',
    initAsync: false,
    interpolation: { escape: guard },
    postProcess: unguard.name,
    saveMissing: true,
    // Browser and screen tests fail on a console error.
    missingKeyHandler: (_languages, namespace, key) =>
      console.error(`Missing translation ${namespace}:${key}`),
    react: { useSuspense: false },
  });

export default i18n;
