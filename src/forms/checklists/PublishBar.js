import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { GENERAL_TOTAL } from '../../../rules/checklists/templates.js';
import ActionBar from '../../components/ActionBar';
import Button from '../../components/Button';
import Chip from '../../components/Chip';
import Row from '../../components/Row';
import { usePublishChecklist } from '../../hooks/checklists';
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
  const { t } = useTranslation('checklists');
  const publish = usePublishChecklist();
  const [refused, setRefused] = useState(false);
  const { items, problems, generalSum, sumIsWrong } = verdict;

  async function tryToPublish() {
    onTry();
    if (sumIsWrong || problems.size > 0) return setRefused(true);
    const hasBasic = items.some(({ area }) => area === 'basic');
    const noBasic = { title: t('noBasicTitle'), message: t('noBasicMessage'), danger: true };
    if (!hasBasic && !(await confirm({ ...noBasic, confirmLabel: t('publish') }))) return;
    const overtaken = edits.basedOnVersion !== current.version;
    const agreed = await confirm({
      title: t('publishTitle', { version: current.version + 1 }),
      message: t(overtaken ? 'overtaken' : 'publishMessage', {
        version: current.version,
      }),
      confirmLabel: t('publish'),
      danger: overtaken,
    });
    if (!agreed) return;
    try {
      const { version } = await publish.mutateAsync({ items, basedOnVersion: current.version });
      onFinished();
      showToast(t('published', { version }));
    } catch (error) {
      showToast(errorText(error, 'checklists'), 'fail');
    }
  }

  async function discard() {
    const agreed = await confirm({
      title: t('discardTitle'),
      message: t('discardMessage'),
      confirmLabel: t('common:actions.discard'),
      danger: true,
    });
    if (agreed) onFinished();
  }

  const status = (
    <Row aria-live="polite">
      <Chip
        label={t('sum', { sum: generalSum, total: GENERAL_TOTAL })}
        tone={sumIsWrong ? 'fail' : 'good'}
      />
      {edits && (
        <Chip
          label={t(unsaved ? 'notKept' : 'kept')}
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
        <Button label={t('discard')} variant="secondary" disabled={!edits} onPress={discard} />
        <Button
          label={t('publish')}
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
