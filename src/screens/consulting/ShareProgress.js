import { useTranslation } from 'react-i18next';
import { ShareButton } from '../../components/DocumentButtons';
import { loadWholeOverview } from '../../hooks/consulting';
import useFormat from '../../hooks/useFormat';
import useGovernmentName from '../../hooks/useGovernmentName';
import { overviewText } from '../../exporters/consulting/consultingText';

/** Shares the progress and schedule of every premises that the user may see. */
export default function ShareProgress(button) {
  const { t } = useTranslation('consulting');
  const format = useFormat();
  const owner = useGovernmentName();
  return (
    <ShareButton
      label={t('share.button')}
      title={t('share.title')}
      text={async () => overviewText(await loadWholeOverview(), { owner, t, format })}
      {...button}
    />
  );
}
