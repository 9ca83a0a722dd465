import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import inAppBrowser from '../platform/inAppBrowser';
import printDocument, { takeOverPrinting } from '../platform/printDocument';
import saveFile from '../platform/saveFile';
import shareText from '../platform/shareText';
import { confirm } from '../stores/confirm';
import { showToast } from '../stores/toast';
import Button from './Button';

// A share sheet speaks for itself; these two would otherwise go unnoticed.
const QUIET_OUTCOMES = ['copied', 'downloaded'];

/** A button's `busy` and `onPress`, for a task that may take a while or fail. */
function useTask(task, failure) {
  const [busy, setBusy] = useState(false);
  async function onPress() {
    if (busy) return;
    setBusy(true);
    await task().catch((error) => {
      console.warn(error);
      showToast(failure, 'fail');
    });
    setBusy(false);
  }
  return { busy, onPress };
}

// Such a browser may ignore a print or a download, and does not say.
export function adviseInAppBrowser(t) {
  if (inAppBrowser) showToast(t('documents:inAppBrowser'), 'info');
}

/** Shares what `text()` gives or resolves to, if anything. Other props go to the button. */
export function ShareButton({ title, text, ...button }) {
  const { t } = useTranslation('documents');
  const task = useTask(async () => {
    const words = await text();
    const outcome = words && (await shareText({ title, text: words }));
    if (QUIET_OUTCOMES.includes(outcome)) showToast(t(outcome));
  }, t('shareFailed'));
  return <Button label={t('common:actions.share')} icon="share-2" {...button} {...task} />;
}

/** Saves the `{name, type, bytes}` that `file()` gives or resolves to. */
export function SaveButton({ file, ...button }) {
  const { t } = useTranslation('documents');
  const task = useTask(async () => {
    await saveFile(await file());
    adviseInAppBrowser(t);
  }, t('saveFailed'));
  return <Button icon="download" variant="secondary" {...button} {...task} />;
}

const agreesToLeaveOut = (count, t) =>
  confirm({
    title: t('photosMissing.title', { count }),
    message: t('photosMissing.message'),
    confirmLabel: t('photosMissing.confirm', { count }),
  });

/**
 * Prints the markup that `body(photoUris)` gives or resolves to, if any. `title`, `issuer` and
 * `css` are as in exporters/printedPage.js, and `photos` comes from `photosForPrint`. With
 * `printsScreen` the browser's own Print gives this document too, and `body` cannot be async.
 */
export function PrintButton({ title, issuer, css, body, photos, printsScreen, ...button }) {
  const { t } = useTranslation('documents');
  // Ends when the screen is left, so that nothing printed, a password least of all, outlasts it.
  const whileInView = useRef(null);

  const task = useTask(async () => {
    const signal = whileInView.current;
    const uris = await photos?.load();
    const missing = photos ? photos.count - uris.size : 0;
    if (signal.aborted || (missing > 0 && !(await agreesToLeaveOut(missing, t)))) return;
    const markup = await body(uris);
    if (!markup || signal.aborted) return;
    await printDocument({ title, issuer, css, body: markup }, signal);
    adviseInAppBrowser(t);
  }, t('printFailed'));

  const print = useEffectEvent(task.onPress);
  const documentAtHand = useEffectEvent(() => ({
    title,
    issuer,
    css,
    body: body(photos?.atHand()),
  }));
  const inView = useIsFocused();
  useEffect(() => {
    if (!inView) return;
    const leaving = new AbortController();
    whileInView.current = leaving.signal;
    if (printsScreen) {
      takeOverPrinting(
        { print: () => print(), documentAtHand: () => documentAtHand() },
        leaving.signal,
      );
    }
    return () => leaving.abort();
  }, [inView, printsScreen]);

  const label = t('common:actions.print');
  return <Button label={label} icon="printer" variant="secondary" {...button} {...task} />;
}
