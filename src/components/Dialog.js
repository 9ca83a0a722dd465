import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { colors, layout, radius, shadow, spacing } from '../theme';
import AppText from './AppText';
import Button from './Button';
import ButtonRow from './ButtonRow';
import Modal from './Modal';
import Row from './Row';

function OpenDialog({ title, onClose, actions, scroll = true, style, children }) {
  const { t } = useTranslation();
  return (
    <Modal label={title} onClose={onClose} style={styles.centre}>
      <View style={[styles.sheet, !scroll && styles.fill, style]}>
        <Row wrap={false} justify="space-between" style={styles.head}>
          <AppText variant="cardTitle" level={2}>
            {title}
          </AppText>
          <Button variant="quiet" iconOnly icon="x" label={t('actions.close')} onPress={onClose} />
        </Row>
        {scroll ? (
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.body}>
            {children}
          </ScrollView>
        ) : (
          <View style={[styles.body, styles.fill]}>{children}</View>
        )}
        {actions && <ButtonRow style={styles.actions}>{actions}</ButtonRow>}
      </View>
    </Modal>
  );
}

/** With `scroll` off it takes the full height, for a child that scrolls by itself. */
export default function Dialog({ visible, ...props }) {
  return visible ? <OpenDialog {...props} /> : null;
}

const styles = StyleSheet.create({
  centre: { flex: 1, alignItems: 'center', justifyContent: 'center', padding: spacing.lg },
  sheet: {
    ...shadow.raised,
    flexShrink: 1,
    width: '100%',
    maxWidth: layout.dialogWidth,
    borderRadius: radius.card,
    backgroundColor: colors.surface,
  },
  fill: { flex: 1 },
  head: { paddingLeft: spacing.lg, padding: spacing.sm, paddingBottom: 0 },
  body: { gap: spacing.md, padding: spacing.lg, paddingTop: spacing.sm },
  actions: {
    padding: spacing.lg,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderColor: colors.border,
  },
});
