import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { NOTE_LIMIT } from '../../../rules/limits.js';
import { voidSchema } from '../../../rules/voids/schemas.js';
import FormField from '../../components/FormField';
import ChangeDialog from '../ChangeDialog';

/** Asks why. It stays mounted while hidden, so that closing it loses nothing that was typed. */
export default function ReasonDialog({ suggested = '', button, onSend, children, ...dialog }) {
  const { t } = useTranslation('voids');
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(voidSchema),
    values: { reason: suggested },
    resetOptions: { keepDirtyValues: true },
  });
  const onPress = handleSubmit(({ reason }) => onSend(reason));
  return (
    <ChangeDialog ns="voids" {...dialog} button={{ ...button, onPress }}>
      {children}
      <FormField
        {...{ control, name: 'reason', ns: 'voids' }}
        label={t('reason')}
        placeholder={t('reasonHint')}
        limit={NOTE_LIMIT}
        multiline
      />
    </ChangeDialog>
  );
}
