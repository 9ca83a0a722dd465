import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import AppText from './AppText';
import Button from './Button';
import ChoiceGroup from './ChoiceGroup';
import Dialog from './Dialog';
import FieldFrame, { fieldStyles } from './FieldFrame';
import Icon from './Icon';
import Touchable from './Touchable';

function Options({ label, options, value, onChoose, onClose }) {
  const { t } = useTranslation();
  // The arrow keys move the choice, so it counts only once it is agreed to.
  const [marked, setMarked] = useState(value);
  const agree = <Button label={t('actions.done')} onPress={() => onChoose(marked)} />;
  return (
    <Dialog visible title={label} onClose={onClose} actions={agree}>
      <ChoiceGroup stacked hideLabel {...{ label, options }} value={marked} onChange={setMarked} />
    </Dialog>
  );
}

/** One of more options than fit in view. Each is `{value, label, description?}`. */
export default function SelectField({ options, value, onChange, label, hint, error, style }) {
  const [open, setOpen] = useState(false);
  const shown = options.find((option) => option.value === value)?.label ?? '…';

  function choose(chosen) {
    setOpen(false);
    if (chosen !== value) onChange(chosen);
  }

  return (
    <FieldFrame {...{ label, hint, error, style }}>
      {(ties) => (
        <>
          <Touchable
            aria-label={`${label}: ${shown}`}
            aria-describedby={ties['aria-describedby']}
            onPress={() => setOpen(true)}
            style={[fieldStyles.box, styles.box, error && fieldStyles.invalid]}
          >
            <AppText style={styles.shown}>{shown}</AppText>
            <Icon name="chevron-down" tone="action" />
          </Touchable>
          {open && (
            <Options
              {...{ label, options, value }}
              onChoose={choose}
              onClose={() => setOpen(false)}
            />
          )}
        </>
      )}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  box: { flexDirection: 'row', alignItems: 'center' },
  shown: { flex: 1 },
});
