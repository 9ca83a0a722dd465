import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import AppText from '../../components/AppText';
import Dialog from '../../components/Dialog';
import { SaveButton, ShareButton } from '../../components/DocumentButtons';
import { overviewSummary, overviewText } from '../../exporters/consulting/consultingText';
import fileNameFor from '../../exporters/fileNameFor';
import { loadWholeOverview, useProgressToShare } from '../../hooks/consulting';
import useFormat from '../../hooks/useFormat';
import useGovernmentName from '../../hooks/useGovernmentName';

// Under the 4,096 characters at which some messengers cut a text.
const MESSAGE_LIMIT = 4000;

/** Shares the progress and schedule of every premises that the user may see. */
export default function ShareProgress(button) {
  const { t } = useTranslation('consulting');
  const format = useFormat();
  const loadProgress = useProgressToShare();
  const [summary, setSummary] = useState(null);
  const wording = { owner: useGovernmentName(), t, format };
  const title = t('share.title');

  async function textIfShort() {
    const { items, nextCursor, figures, loadedAt } = await loadProgress();
    const dated = { ...wording, day: format.dayOf(loadedAt) };
    const text = overviewText(items, dated);
    if (!figures || (!nextCursor && text.length <= MESSAGE_LIMIT)) return text;
    setSummary(overviewSummary(figures, dated));
    return null;
  }

  const wholeList = async () => ({
    name: fileNameFor(title, 'txt'),
    type: 'text/plain',
    bytes: overviewText(await loadWholeOverview(), wording),
  });

  return (
    <>
      <ShareButton label={t('share.button')} title={title} text={textIfShort} {...button} />
      <Dialog
        visible={Boolean(summary)}
        title={t('share.button')}
        onClose={() => setSummary(null)}
        actions={
          <>
            <SaveButton variant="secondary" label={t('share.wholeList')} file={wholeList} />
            <ShareButton label={t('share.summary')} title={title} text={() => summary} />
          </>
        }
      >
        <AppText variant="secondary">{t('share.tooLong')}</AppText>
        <AppText selectable>{summary}</AppText>
      </Dialog>
    </>
  );
}
