import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import useWideScreen from '../../hooks/useWideScreen';
import { useUser } from '../../stores/session';
import ExportDialog from './ExportDialog';

/** For a list's title bar. `names` are the exports to choose from, and `filters` the list's. */
export default function ExportButton({ names, filters }) {
  const { t } = useTranslation('exports');
  const wide = useWideScreen();
  const { isConsultant } = useUser();
  const [open, setOpen] = useState(false);
  if (isConsultant) return null;
  return (
    <>
      <Button
        compact
        icon="download"
        iconOnly={!wide}
        variant={wide ? 'secondary' : 'quiet'}
        label={t('download')}
        onPress={() => setOpen(true)}
      />
      {open && <ExportDialog {...{ names, filters }} onClose={() => setOpen(false)} />}
    </>
  );
}
