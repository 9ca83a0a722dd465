import ActionBar from '../components/ActionBar';
import Button from '../components/Button';
import Page from '../components/Page';
import useLeaveGuard from '../hooks/useLeaveGuard';
import { putErrorsOnForm } from '../utils/problems';

/** A page around a react-hook-form that is saved straight to the server. A failure keeps it open. */
export default function FormPage({ title, form, ns, saveLabel, save, onSaved, children }) {
  const { isDirty, isSubmitting } = form.formState;
  const allowLeave = useLeaveGuard(isDirty);

  const submit = form.handleSubmit((values) =>
    save(values).then(
      (saved) => {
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
