import { showToast } from '../stores/toast';
import i18n from '../utils/i18n';
import { errorText } from '../utils/i18n/errorText';

/** Shows a failed save: the server's problems beside their fields, and a toast. */
export function putErrorsOnForm(error, setError, ns) {
  Object.entries(error.fields ?? {}).forEach(([name, code], index) =>
    setError(name, { type: 'server', message: code }, { shouldFocus: index === 0 }),
  );
  showToast(error.fields ? i18n.t('common:errors.status400') : errorText(error, ns), 'fail');
}
