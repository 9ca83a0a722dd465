import Button from '../../../components/Button';
import { confirm } from '../../../utils/confirm';
import useTranslation from '../../../utils/useTranslation';

export default function DiscardButton({ label, onDiscard }) {
  const { t } = useTranslation('sync');

  async function ask() {
    const confirmLabel = t('common:actions.discard');
    const question = { title: t('discard.title'), message: t('discard.message'), confirmLabel };
    if (await confirm({ ...question, danger: true })) onDiscard();
  }

  return <Button compact variant="quiet" label={label ?? t('discard.action')} onPress={ask} />;
}
