import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { GENERAL_TOTAL } from '../../../rules/checklists/templates.js';
import ActionBar from '../../components/ActionBar';
import Button from '../../components/Button';
import Chip from '../../components/Chip';
import Row from '../../components/Row';
import { usePublishChecklist } from '../../hooks/admin';
import { confirm } from '../../stores/confirm';
import { errorText } from '../../utils/i18n/errorText';
import { showToast } from '../../stores/toast';
import Obstacles from './Obstacles';

export default function PublishBar({
  current,
  edits,
  unsaved,
  verdict,
  onTry,
  onShow,
  onFinished,
}) {
  const { t } = useTranslation('admin');
  const publish = usePublishChecklist();
  const [refused, setRefused] = useState(false);
  const { items, problems, generalSum, sumIsWrong } = verdict;

  async function tryToPublish() {
    onTry();
    if (sumIsWrong || problems.size > 0) return setRefused(true);
    const overtaken = edits.basedOnVersion !== current.version;
    const agreed = await confirm({
      title: t('checklist.publishTitle', { version: current.version + 1 }),
      message: t(overtaken ? 'checklist.overtaken' : 'checklist.publishMessage', {
        version: current.version,
      }),
      confirmLabel: t('checklist.publish'),
      danger: overtaken,
    });
    if (!agreed) return;
    try {
      const { version } = await publish.mutateAsync({ items, basedOnVersion: current.version });
      onFinished();
      showToast(t('checklist.published', { version }));
    } catch (error) {
      showToast(errorText(error, 'admin'), 'fail');
    }
  }

  async function discard() {
    const agreed = await confirm({
      title: t('checklist.discardTitle'),
      message: t('checklist.discardMessage'),
      confirmLabel: t('common:actions.discard'),
      danger: true,
    });
    if (agreed) onFinished();
  }

  const status = (
    <Row aria-live="polite">
      <Chip
        label={t('checklist.sum', { sum: generalSum, total: GENERAL_TOTAL })}
        tone={sumIsWrong ? 'fail' : 'good'}
      />
      {edits && (
        <Chip
          label={t(unsaved ? 'checklist.notKept' : 'checklist.kept')}
          tone={unsaved ? 'fail' : 'neutral'}
          icon={unsaved ? undefined : 'save'}
          outlined={!unsaved}
        />
      )}
    </Row>
  );

  return (
    <>
      <ActionBar status={status}>
        <Button
          label={t('checklist.discard')}
          variant="secondary"
          disabled={!edits}
          onPress={discard}
        />
        <Button
          label={t('checklist.publish')}
          disabled={!edits}
          busy={publish.isPending}
          onPress={tryToPublish}
        />
      </ActionBar>
      {refused && edits && (
        <Obstacles
          entries={edits.entries}
          verdict={verdict}
          onClose={() => setRefused(false)}
          onShow={(entry) => {
            setRefused(false);
            onShow(entry);
          }}
        />
      )}
    </>
  );
}
