import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Button from '../components/Button';
import Dialog from '../components/Dialog';
import useSecondStep from '../components/useSecondStep';

function JustAfter({ children }) {
  return useSecondStep() && children;
}

/** A button that counts the filters `inUse`, and opens their fields, in two steps if `long`. */
export default function FilterDialog({ inUse, long, children }) {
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
        style={long && styles.long}
        actions={<Button label={t('filters.show')} onPress={close} />}
      >
        {long ? <JustAfter>{children}</JustAfter> : children}
      </Dialog>
    </>
  );
}

// Its height is set, so that it stays in place when the fields arrive.
const styles = StyleSheet.create({ long: { flexGrow: 1, maxHeight: 800 } });
