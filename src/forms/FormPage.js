import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions } from 'react-native';
import ActionBar from '../components/ActionBar';
import Button from '../components/Button';
import Page from '../components/Page';
import useLeaveGuard from '../hooks/useLeaveGuard';
import { showToast } from '../stores/toast';
import ConflictNotice from './ConflictNotice';
import { putErrorsOnForm } from './putErrorsOnForm';

// Beside the button that it holds back, wherever the page has been scrolled to.
function PinnedConflict({ conflict }) {
  const { height } = useWindowDimensions();
  return (
    <ScrollView style={{ maxHeight: height / 2 }} keyboardShouldPersistTaps="handled">
      <ConflictNotice conflict={conflict} />
    </ScrollView>
  );
}

/**
 * A page around a react-hook-form that is saved straight to the server. A failure keeps it open.
 * The namespace `ns` words its problems, and has a text named `saved`. A form from `useRecordForm`
 * is saved with its `revision`. `children` may be a function of `submitWith(anotherSave)`.
 */
export default function FormPage({ title, form, ns, saveLabel, save, onSaved, children }) {
  const { t } = useTranslation(ns);
  const { isDirty, isSubmitting } = useFormState({ control: form.control });
  const allowLeave = useLeaveGuard(isDirty);
  const conflict = form.edit?.conflict;

  function finish(saved) {
    if (saved === null) return;
    showToast(t('saved'));
    allowLeave();
    onSaved?.(saved);
  }

  const submitWith = (send) =>
    form.handleSubmit((values) =>
      (form.edit?.save((revision) => send({ ...values, revision })) ?? send(values)).then(
        finish,
        (error) => putErrorsOnForm(error, form.setError, ns),
      ),
    )();

  return (
    <Page
      title={title}
      narrow
      onSubmit={() => isSubmitting || conflict || submitWith(save)}
      footer={
        <ActionBar status={conflict && <PinnedConflict conflict={conflict} />}>
          <Button
            label={saveLabel}
            busy={isSubmitting}
            disabled={Boolean(conflict)}
            onPress={() => submitWith(save)}
          />
        </ActionBar>
      }
    >
      {typeof children === 'function' ? children(submitWith) : children}
    </Page>
  );
}
