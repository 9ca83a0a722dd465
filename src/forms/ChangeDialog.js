import { useTranslation } from 'react-i18next';
import Button from '../components/Button';
import Dialog from '../components/Dialog';
import Notice from '../components/Notice';
import { errorText } from '../utils/i18n/errorText';

/** A dialog around one call to the server, the mutation `change`. `button` is the one that makes it. */
export default function ChangeDialog({ visible, title, change, button, ns, onClose, children }) {
  const { t } = useTranslation();
  function close() {
    change.reset();
    onClose();
  }
  return (
    <Dialog
      {...{ visible, title }}
      onClose={close}
      actions={
        <>
          <Button label={t('actions.cancel')} variant="secondary" onPress={close} />
          <Button {...button} busy={change.isPending} />
        </>
      }
    >
      {change.error && <Notice tone="fail">{errorText(change.error, ns)}</Notice>}
      {children}
    </Dialog>
  );
}
