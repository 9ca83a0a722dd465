import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Button from '../../../components/Button';

const FIRST_FEW = 6;

/** The first few entries, and a button for the rest. */
export default function ShortList({ entries, children: draw }) {
  const { t } = useTranslation('reports');
  const [open, setOpen] = useState(false);
  // A button in place of a single entry would save nothing.
  const whole = open || entries.length <= FIRST_FEW + 1;
  return (
    <>
      {(whole ? entries : entries.slice(0, FIRST_FEW)).map(draw)}
      {!whole && (
        <Button
          label={t('showAll', { number: entries.length })}
          variant="quiet"
          icon="chevron-down"
          compact
          onPress={() => setOpen(true)}
          style={styles.more}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  more: { alignSelf: 'flex-start' },
});
