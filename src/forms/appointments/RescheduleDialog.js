import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { NOTE_LIMIT } from '../../../rules/limits.js';
import Button from '../../components/Button';
import Dialog from '../../components/Dialog';
import Notice from '../../components/Notice';
import TextField from '../../components/TextField';
import ConflictNotice from '../ConflictNotice';

/**
 * Stays mounted while hidden, so that closing it loses nothing that was typed. It is part of Home,
 * which loads no form library: the server checks the note's length.
 */
export default function RescheduleDialog({ visible, busy, problem, conflict, onSend, onClose }) {
  const { t } = useTranslation('appointments');
  const [note, setNote] = useState('');
  const [tried, setTried] = useState(false);
  const isBlank = note.trim() === '';

  async function send() {
    setTried(isBlank);
    if (!isBlank && (await onSend(note))) setNote('');
  }

  return (
    <Dialog
      visible={visible}
      title={t('move.rescheduleRequested')}
      onClose={onClose}
      actions={
        <>
          <Button label={t('common:actions.close')} variant="secondary" onPress={onClose} />
          <Button
            label={t('reschedule.send')}
            busy={busy}
            disabled={Boolean(conflict)}
            onPress={send}
          />
        </>
      }
    >
      <TextField
        label={t('reschedule.note')}
        placeholder={t('reschedule.hint')}
        error={tried && isBlank ? t('common:problems.required') : undefined}
        limit={NOTE_LIMIT}
        multiline
        value={note}
        onChange={setNote}
      />
      <ConflictNotice conflict={conflict} />
      {problem ? <Notice tone="fail">{problem}</Notice> : null}
    </Dialog>
  );
}
