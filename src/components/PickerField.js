import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';
import { spacing } from '../theme';
import { dayText } from '../utils/i18n/dateTexts';
import AppText from './AppText';
import Button from './Button';
import Dialog from './Dialog';
import FieldFrame, { fieldStyles } from './FieldFrame';
import Icon from './Icon';
import Row from './Row';
import Touchable from './Touchable';

const twoDigits = (number) => String(number).padStart(2, '0');

// The pickers speak in Dates of the device's zone. Only the figures on their faces are used.
const MODES = {
  date: {
    icon: 'calendar',
    toDate: (day) => new Date(`${day}T12:00:00`),
    fromDate: (date) =>
      `${date.getFullYear()}-${twoDigits(date.getMonth() + 1)}-${twoDigits(date.getDate())}`,
  },
  time: {
    icon: 'clock',
    toDate: (time) => new Date(`2000-01-15T${time}:00`),
    fromDate: (date) => `${twoDigits(date.getHours())}:${twoDigits(date.getMinutes())}`,
  },
};

/** The platform's own date or time picker. */
export default function PickerField({ mode, value, onChange, min, max, optional, ...frame }) {
  const { t, i18n } = useTranslation();
  const [turnedTo, setTurnedTo] = useState(null);
  const { icon, toDate, fromDate } = MODES[mode];
  const picker = {
    mode,
    minimumDate: min ? new Date(`${min}T00:00:00`) : undefined,
    maximumDate: max ? new Date(`${max}T23:59:59`) : undefined,
  };
  const shown = value && (mode === 'date' ? dayText(value, i18n.language) : value);

  function open() {
    const start = value || min ? toDate(value || min) : new Date();
    if (Platform.OS === 'ios') return setTurnedTo(start);
    const onValueChange = (_event, date) => onChange(fromDate(date));
    DateTimePickerAndroid.open({ ...picker, value: start, is24Hour: true, onValueChange });
  }

  function accept() {
    onChange(fromDate(turnedTo));
    setTurnedTo(null);
  }

  return (
    <FieldFrame {...frame}>
      {(ties) => (
        <Row wrap={false}>
          <Touchable
            {...ties}
            aria-valuetext={shown || t('field.choose')}
            onPress={open}
            style={[fieldStyles.box, styles.opener, frame.error && fieldStyles.invalid]}
          >
            <Icon name={icon} tone="action" />
            <AppText tone={value ? undefined : 'neutral'}>{shown || t('field.choose')}</AppText>
          </Touchable>
          {optional && value ? (
            <Button
              variant="quiet"
              iconOnly
              icon="x"
              label={t('actions.clear')}
              onPress={() => onChange('')}
            />
          ) : null}
          {turnedTo && (
            <Dialog
              visible
              title={frame.label}
              onClose={() => setTurnedTo(null)}
              actions={<Button label={t('actions.done')} onPress={accept} />}
            >
              <DateTimePicker
                {...picker}
                display="spinner"
                themeVariant="light"
                locale={i18n.language}
                value={turnedTo}
                onValueChange={(_event, date) => setTurnedTo(date)}
              />
            </Dialog>
          )}
        </Row>
      )}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  opener: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});
