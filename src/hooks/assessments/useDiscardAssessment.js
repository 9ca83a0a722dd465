import { useTranslation } from 'react-i18next';
import { confirm } from '../../stores/confirm';
import { useDraftActions } from '../outbox/useDrafts';

/** Returns `discard(id)`, which asks first and resolves to whether the draft was discarded. */
export default function useDiscardAssessment() {
  const { t } = useTranslation('assessments');
  const drafts = useDraftActions();

  return async function discard(id) {
    const sure = await confirm({
      title: t('discard.title'),
      message: t('discard.message'),
      confirmLabel: t('common:actions.discard'),
      cancelLabel: t('discard.keep'),
      danger: true,
    });
    if (sure) await drafts.discard(id);
    return sure;
  };
}
