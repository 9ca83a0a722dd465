import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import Notice from '../../components/Notice';
import { useHelpOffer } from '../../hooks/checklists';
import { withHelpFrom } from './entries';

/** Offers the starter's help as edits, which the lead reads and publishes like any others. */
export default function HelpOffer({ entries, changeEntries }) {
  const { t } = useTranslation('checklists');
  const offered = useHelpOffer();
  const count = entries.filter((entry) => withHelpFrom(offered, entry) !== entry).length;
  if (count === 0) return null;
  const take = () => changeEntries((all) => all.map((entry) => withHelpFrom(offered, entry)));
  return (
    <Notice
      tone="attention"
      title={t('helpOffer.title')}
      actions={<Button label={t('helpOffer.take')} variant="secondary" compact onPress={take} />}
    >
      {t('helpOffer.message', { count })}
    </Notice>
  );
}
