import { errorText } from './errorText';
import i18n from './i18n';
import { showToast } from './toast';

/** Words the code of what is wrong with a field, from the namespace `ns` or else the common one. */
export function problemText(code, { ns = 'common', ...values } = {}) {
  const keys = [`${ns}:problems.${code}`, `common:problems.${code}`, 'common:problems.invalid'];
  return i18n.t(keys, values);
}

/** Shows a failed save: the server's problems beside their fields, and a toast. */
export function putErrorsOnForm(error, setError, ns) {
  Object.entries(error.fields ?? {}).forEach(([name, code], index) =>
    setError(name, { type: 'server', message: code }, { shouldFocus: index === 0 }),
  );
  showToast(error.fields ? i18n.t('common:errors.status400') : errorText(error, ns), 'fail');
}
