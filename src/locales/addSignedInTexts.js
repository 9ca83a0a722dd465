// These texts load with the screens that use them, so that Sign-in does not wait for them.
import i18n from '../utils/i18n/index';
import en from './en/signedIn';
import ko from './ko/signedIn';

for (const [language, namespaces] of Object.entries({ en, ko })) {
  for (const [namespace, texts] of Object.entries(namespaces)) {
    i18n.addResourceBundle(language, namespace, texts, false, false, { skipCopy: true });
  }
}
