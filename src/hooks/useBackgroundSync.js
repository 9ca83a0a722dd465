import { useEffect } from 'react';
import { AppState } from 'react-native';
import { askToKeepStorage } from '../platform/browserPage';
import { onReconnect } from '../platform/connection';
import { reportError } from '../platform/crashReports';
import i18n from '../utils/i18n/index';
import onStorageChange from '../platform/onStorageChange';
import { useSession } from '../stores/session';
import { hideToast, showToast, useToast } from '../stores/toast';
import { queryClient } from './queryClient';
import { refreshAfter } from './refreshAfter';
import { useDraftActions } from './outbox';
import useLiveUpdates from './useLiveUpdates';
import { useDropVoided } from './voids';

// These would be untrue once the server has answered.
function withdrawDelayToast() {
  const delays = ['keptOnDevice', 'stillWaiting'].map((name) => i18n.t(`outbox:toast.${name}`));
  if (delays.includes(useToast.getState().toast?.text)) hideToast();
}

const REACTIONS = {
  saved: withdrawDelayToast,
  delivered({ entry, reply }, { kinds }) {
    const { changed, replyKey } = kinds[entry.kind];
    if (replyKey) queryClient.setQueryData(replyKey(entry.id), reply);
    refreshAfter(changed);
    withdrawDelayToast();
  },
  delayed({ entry }) {
    // Only now, with an entry that the server lacks, since Firefox puts the question to the user.
    askToKeepStorage().catch(reportError);
    if (entry.state === 'draft') showToast(i18n.t('outbox:toast.keptOnDevice'), 'attention');
  },
  refused({ entry, refusal }) {
    if (refusal.error === 'alreadySubmitted') refreshAfter('reports');
    if (entry.state === 'refused') showToast(i18n.t('outbox:toast.refused'), 'fail');
  },
  // For whoever is on another screen. An open form shows its notice instead.
  conflict({ entry }) {
    if (entry.copies[0].reason === 'overtaken')
      showToast(i18n.t('outbox:toast.overtaken'), 'attention');
  },
  notStored({ entry, error }) {
    if (entry && entry.state !== 'done') showToast(i18n.t('outbox:toast.notStored'), 'fail');
    reportError(error);
  },
  fault: ({ error }) => reportError(error),
};

/** Keeps the signed-in user's drafts and outbox moving, and their screens up to date. */
export default function useBackgroundSync() {
  const outbox = useDraftActions();
  useLiveUpdates();
  useDropVoided();

  useEffect(() => {
    // Leaving the app saves the last edits; coming back looks for another device's.
    const appState = AppState.addEventListener('change', outbox.sendNow);
    const stops = [
      outbox.subscribe((event) => REACTIONS[event.type]?.(event, outbox)),
      onReconnect(outbox.sendNow),
      useSession.subscribe((now, before) => now.restoreId !== before.restoreId && outbox.sendNow()),
      onStorageChange(outbox.load),
      () => appState.remove(),
      outbox.stop,
    ];
    outbox.start();
    return () => stops.forEach((stop) => stop());
  }, [outbox]);
}
