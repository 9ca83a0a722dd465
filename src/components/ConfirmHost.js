import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { dropQuestion, useQuestion } from '../stores/confirm';
import AppText from './AppText';
import Button from './Button';
import Dialog from './Dialog';

/** Shows the question that `confirm` asks. Mounted once. */
export default function ConfirmHost() {
  const { t } = useTranslation();
  const { question } = useQuestion();
  // It leaves at sign-out, and the next user must not answer for this one.
  useEffect(() => dropQuestion, []);
  if (!question) return null;
  const { title, message, confirmLabel, cancelLabel, danger, answer } = question;
  const actions = (
    <>
      <Button
        variant="secondary"
        label={cancelLabel ?? t('actions.cancel')}
        onPress={() => answer(false)}
      />
      <Button
        variant={danger ? 'danger' : 'primary'}
        label={confirmLabel ?? t('actions.confirm')}
        onPress={() => answer(true)}
      />
    </>
  );
  return (
    <Dialog visible title={title} onClose={() => answer(false)} actions={actions}>
      {message ? <AppText>{message}</AppText> : null}
    </Dialog>
  );
}
