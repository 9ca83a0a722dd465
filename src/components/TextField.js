import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import { countCharacters } from '../../rules/text.js';
import { colors, layout, spacing, type } from '../theme';
import AppText from './AppText';
import Button from './Button';
import FieldFrame, { fieldStyles } from './FieldFrame';
import Icon from './Icon';
import TextInput from './TextInput';

function RoomLeft({ room }) {
  const { t } = useTranslation();
  return (
    <AppText variant="secondary" tone={room < 0 ? 'fail' : undefined}>
      {room < 0 ? t('field.over', { count: -room }) : t('field.left', { count: room })}
    </AppText>
  );
}

/**
 * Text is never cut or rewritten as it is typed, which would break a Korean syllable in the making.
 * For the same reason `onChange` must set `value` at once, not after a save.
 */
export default function TextField({
  label,
  hideLabel,
  value,
  onChange,
  error,
  hint,
  limit,
  secret,
  icon,
  style,
  inputStyle,
  ...props
}) {
  const { t } = useTranslation();
  const [revealed, setRevealed] = useState(false);
  const text = value ?? '';
  const aside = limit ? <RoomLeft room={limit - countCharacters(text)} /> : null;
  return (
    <FieldFrame {...{ label, hideLabel, error, hint, aside, style }}>
      {(ties) => (
        <View style={icon || secret ? styles.line : styles.block}>
          <TextInput
            {...ties}
            {...(secret && { autoCapitalize: 'none', autoCorrect: false })}
            secureTextEntry={secret && !revealed}
            placeholderTextColor={colors.muted}
            value={text}
            // An iPhone's number pads have no key that ends the typing.
            inputAccessoryViewButtonLabel={Platform.OS === 'ios' ? t('actions.done') : undefined}
            onChangeText={onChange}
            {...props}
            style={[
              fieldStyles.box,
              styles.contained,
              props.multiline && styles.multiline,
              icon && styles.afterIcon,
              secret && styles.beforeButton,
              error && fieldStyles.invalid,
              inputStyle,
            ]}
          />
          {icon && <Icon name={icon} tone="neutral" style={styles.icon} />}
          {secret && (
            <Button
              variant="quiet"
              iconOnly
              icon={revealed ? 'eye-off' : 'eye'}
              label={t(revealed ? 'field.hide' : 'field.show')}
              onPress={() => setRevealed(!revealed)}
              style={styles.reveal}
            />
          )}
        </View>
      )}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  line: { position: 'relative', justifyContent: 'center' },
  // Contained and outside a flex box, a field is all that a browser lays out as it is typed in.
  block: Platform.select({ web: { display: 'block' } }),
  contained: Platform.select({
    web: { height: 'calc(1.25em + 18px)', contain: 'strict' },
  }),
  multiline: {
    minHeight: 96,
    lineHeight: type.body.lineHeight,
    textAlignVertical: 'top',
  },
  afterIcon: { paddingLeft: layout.target - spacing.xs },
  beforeButton: { paddingRight: layout.target + spacing.xs },
  icon: { position: 'absolute', left: spacing.md, pointerEvents: 'none' },
  reveal: { position: 'absolute', right: 2 },
});
