import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import { confirm } from '../../stores/confirm';

export default function DiscardButton({ label, onDiscard }) {
  const { t } = useTranslation('outbox');

  async function ask() {
    const confirmLabel = t('common:actions.discard');
    const question = { title: t('discard.title'), message: t('discard.message'), confirmLabel };
    if (await confirm({ ...question, danger: true })) onDiscard();
  }

  return <Button compact variant="quiet" label={label ?? t('discard.action')} onPress={ask} />;
}
