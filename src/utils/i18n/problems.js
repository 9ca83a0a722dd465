import i18n from './index';

/** Words the code of what is wrong with a field, from the namespace `ns` or else the common one. */
export function problemText(code, { ns = 'common', ...values } = {}) {
  const keys = [`${ns}:problems.${code}`, `common:problems.${code}`, 'common:problems.invalid'];
  return i18n.t(keys, values);
}
