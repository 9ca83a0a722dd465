import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../components/Button';
import Dialog from '../components/Dialog';

/** A button that counts the filters `inUse`, and opens their fields. */
export default function FilterDialog({ inUse, children }) {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const close = () => setOpen(false);
  return (
    <>
      <Button
        compact
        variant={inUse ? 'primary' : 'secondary'}
        icon="filter"
        label={inUse ? t('filters.inUse', { number: inUse }) : t('filters.title')}
        onPress={() => setOpen(true)}
      />
      <Dialog
        visible={open}
        title={t('filters.title')}
        onClose={close}
        actions={<Button label={t('filters.show')} onPress={close} />}
      >
        {children}
      </Dialog>
    </>
  );
}
