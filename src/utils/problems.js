import i18n from './i18n';
import { showToast } from './toast';

function firstText(group, codes, { ns, ...values }) {
  const namespaces = [ns, 'common'].filter(Boolean);
  const keys = codes.flatMap((code) => namespaces.map((name) => `${name}:${group}.${code}`));
  return i18n.t(keys, values);
}

/** Words the code of what is wrong with a field. */
export const problemText = (code, options = {}) =>
  firstText('problems', [code, 'invalid'], options);

/** Words a failed call: by the server's code where we have words for it, or else by its kind. */
export function errorText(error, ns) {
  const worded = ['errors', 'problems'].flatMap((group) =>
    [ns, 'common'].filter(Boolean).map((name) => `${name}:${group}.${error.code}`),
  );
  const byStatus = error.status >= 500 ? 'server' : `status${error.status}`;
  const cause = error.kind === 'refused' ? byStatus : error.kind;
  return i18n.t([...worded, `common:errors.${cause}`, 'common:errors.unknown']);
}

/** Shows a failed save: the server's problems beside their fields, and a toast. */
export function putErrorsOnForm(error, setError, ns) {
  Object.entries(error.fields ?? {}).forEach(([name, code], index) =>
    setError(name, { type: 'server', message: code }, { shouldFocus: index === 0 }),
  );
  showToast(error.fields ? i18n.t('common:errors.status400') : errorText(error, ns), 'fail');
}
