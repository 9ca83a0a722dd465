import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { NOTE_LIMIT } from '../../../rules/limits.js';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import TextField from '../../components/TextField';
import { showToast } from '../../stores/toast';
import { errorText } from '../../utils/i18n/errorText';
import { problemText } from '../../utils/i18n/problems';
import ChangeDialog from '../ChangeDialog';

/**
 * A step of a request, `apply`, `decline` or `withdraw`, behind a dialog. `change` is its mutation,
 * and `field` names the text that it takes, if any. It is part of Home, which loads no form
 * library: the server checks the text.
 */
export default function RequestButton({ step, change, field, ...button }) {
  const { t } = useTranslation('designation');
  const [open, setOpen] = useState(false);
  const [text, setText] = useState('');
  const words = (key) => t(`request.${step}.${key}`);
  const problem = change.error?.fields?.[field];

  // The button is gone by then, and `mutate` would drop its callbacks with it.
  const send = () =>
    change.mutateAsync(field && { [field]: text }).then(
      () => showToast(words('done')),
      (error) => error.status === 409 && showToast(errorText(error, 'designation'), 'fail'),
    );

  return (
    <>
      <Button compact label={words('button')} onPress={() => setOpen(true)} {...button} />
      <ChangeDialog
        visible={open}
        ns="designation"
        title={words('button')}
        change={problem ? { ...change, error: null } : change}
        button={{ label: words('send'), onPress: send }}
        onClose={() => setOpen(false)}
      >
        <AppText>{words('effect')}</AppText>
        {field && (
          <TextField
            label={words(field)}
            error={problem && problemText(problem, { limit: NOTE_LIMIT })}
            limit={NOTE_LIMIT}
            multiline
            value={text}
            onChange={setText}
          />
        )}
      </ChangeDialog>
    </>
  );
}
