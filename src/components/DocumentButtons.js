import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import printDocument from '../platform/printDocument';
import shareText from '../platform/shareText';
import { showToast } from '../stores/toast';
import Button from './Button';

// A share sheet speaks for itself; these two would otherwise go unnoticed.
const QUIET_OUTCOMES = ['copied', 'downloaded'];

function TaskButton({ task, failure, ...button }) {
  const [busy, setBusy] = useState(false);
  async function run() {
    setBusy(true);
    try {
      await task();
    } catch (error) {
      console.warn(error);
      showToast(failure, 'fail');
    }
    setBusy(false);
  }
  return <Button {...button} busy={busy} onPress={run} />;
}

/** Shares what `text()` gives or resolves to. Other props go to the button. */
export function ShareButton({ title, text, ...button }) {
  const { t } = useTranslation('reports');
  async function share() {
    const outcome = await shareText({ title, text: await text() });
    if (QUIET_OUTCOMES.includes(outcome)) showToast(t(`share.${outcome}`));
  }
  const label = t('common:actions.share');
  return (
    <TaskButton label={label} icon="share-2" {...button} task={share} failure={t('share.failed')} />
  );
}

/** Prints the markup that `body()` gives or resolves to. Other props go to the button. */
export function PrintButton({ title, body, ...button }) {
  const { t } = useTranslation('reports');
  return (
    <TaskButton
      label={t('common:actions.print')}
      icon="printer"
      variant="secondary"
      {...button}
      task={async () => printDocument({ title, body: await body() })}
      failure={t('share.printFailed')}
    />
  );
}
