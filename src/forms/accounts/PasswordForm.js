import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { PASSWORD_MIN } from '../../../rules/accounts/passwords.js';
import { passwordChangeSchema } from '../../../rules/accounts/schemas.js';
import { foldPassword } from '../../../rules/text.js';
import Button from '../../components/Button';
import Column from '../../components/Column';
import FormField from '../../components/FormField';
import { changePassword } from '../../stores/session';
import { putErrorsOnForm } from '../putErrorsOnForm';
import { showToast } from '../../stores/toast';

const typedTwice = (schema) =>
  schema
    .safeExtend({ repeated: z.string() })
    .refine(({ newPassword, repeated }) => foldPassword(newPassword) === foldPassword(repeated), {
      path: ['repeated'],
      error: 'passwordsDiffer',
    });

const changeSchema = typedTwice(passwordChangeSchema);
const firstSchema = typedTwice(passwordChangeSchema.omit({ currentPassword: true }));

const BLANK = { currentPassword: '', newPassword: '', repeated: '' };

/** A `temporary` password was typed a moment ago, to sign in, and is not asked for again. */
export default function PasswordForm({ temporary, onChanged }) {
  const { t } = useTranslation('accounts');
  const schema = temporary ? firstSchema : changeSchema;
  const form = useForm({ resolver: zodResolver(schema), defaultValues: BLANK });
  const { isSubmitting } = form.formState;

  const submit = form.handleSubmit(async ({ currentPassword, newPassword }) => {
    try {
      await changePassword(currentPassword, newPassword);
    } catch (error) {
      putErrorsOnForm(error, form.setError, 'accounts');
      return;
    }
    showToast(t('password.changed'));
    onChanged?.();
  });

  const shared = { control: form.control, ns: 'accounts', secret: true, blurOnSubmit: false };
  const leadsTo = (name) => ({ enterKeyHint: 'next', onSubmitEditing: () => form.setFocus(name) });
  return (
    <Column gap="lg">
      {!temporary && (
        <FormField
          {...shared}
          {...leadsTo('newPassword')}
          name="currentPassword"
          label={t('password.current')}
          autoComplete="current-password"
        />
      )}
      <FormField
        {...shared}
        {...leadsTo('repeated')}
        name="newPassword"
        label={t('password.new')}
        hint={t('password.hint', { minimum: PASSWORD_MIN })}
        problemValues={{ minimum: PASSWORD_MIN }}
        autoComplete="new-password"
      />
      <FormField
        {...shared}
        name="repeated"
        label={t('password.repeat')}
        autoComplete="new-password"
        enterKeyHint="go"
        onSubmitEditing={() => isSubmitting || submit()}
      />
      <Button label={t('password.submit')} busy={isSubmitting} onPress={submit} />
    </Column>
  );
}
