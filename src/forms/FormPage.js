import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import ActionBar from '../components/ActionBar';
import Button from '../components/Button';
import Page from '../components/Page';
import useLeaveGuard from '../hooks/useLeaveGuard';
import { putErrorsOnForm } from './putErrorsOnForm';
import { showToast } from '../stores/toast';

/**
 * A page around a react-hook-form that is saved straight to the server. A failure keeps it open.
 * The namespace `ns` words its problems, and has a text named `saved`.
 */
export default function FormPage({ title, form, ns, saveLabel, save, onSaved, children }) {
  const { t } = useTranslation(ns);
  const { isDirty, isSubmitting } = useFormState({ control: form.control });
  const allowLeave = useLeaveGuard(isDirty);

  const submit = form.handleSubmit((values) =>
    save(values).then(
      (saved) => {
        showToast(t('saved'));
        allowLeave();
        onSaved?.(saved);
      },
      (error) => putErrorsOnForm(error, form.setError, ns),
    ),
  );

  return (
    <Page
      title={title}
      narrow
      footer={
        <ActionBar>
          <Button label={saveLabel} busy={isSubmitting} onPress={submit} />
        </ActionBar>
      }
    >
      {children}
    </Page>
  );
}
