// react-i18next's own hook is costly to mount, and nearly every component needs texts. So it is
// called once, at the top, and the components share a translator for each namespace.
import { createContext, useContext } from 'react';
import { useTranslation as useI18next } from 'react-i18next';
import i18n from '../utils/i18n/index';

const TEXTS_KEPT = 1000;

const LanguageContext = createContext(null);
const translators = new Map();

function createTranslator(language, namespace) {
  const translate = i18n.getFixedT(language, namespace);
  const texts = new Map();
  function t(key, values) {
    const name = values ? JSON.stringify([key, values]) : String(key);
    if (texts.size > TEXTS_KEPT) texts.clear();
    if (!texts.has(name)) texts.set(name, translate(key, values));
    return texts.get(name);
  }
  return { t, language };
}

/** Redraws the texts below it when the language changes. */
export function FollowLanguage({ children }) {
  return <LanguageContext value={useI18next().i18n.language}>{children}</LanguageContext>;
}

/** `t` words a key of the namespace in the reader's `language`. */
export default function useTranslation(namespace = 'common') {
  const language = useContext(LanguageContext);
  const name = `${language} ${namespace}`;
  if (!translators.has(name)) translators.set(name, createTranslator(language, namespace));
  return translators.get(name);
}
