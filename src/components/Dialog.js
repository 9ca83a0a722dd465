import { useEffect, useEffectEvent, useId } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useQuestion } from '../stores/confirm';
import { listDialog, useDialogs } from '../stores/dialogs';
import { colors, layout, radius, shadow, spacing } from '../theme';
import AppText from './AppText';
import Button from './Button';
import ButtonRow from './ButtonRow';
import FormScroll from './FormScroll';
import Modal from './Modal';
import Row from './Row';
import SubmitOnEnter from './SubmitOnEnter';

function OpenDialog({ title, onClose, actions, scroll = true, isQuestion, style, children }) {
  const { t } = useTranslation();
  const id = useId();
  const onCloseAsked = useEffectEvent(() => onClose());
  useEffect(() => listDialog({ id, isQuestion, close: () => onCloseAsked() }), [id, isQuestion]);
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
          <FormScroll contentContainerStyle={styles.body}>{children}</FormScroll>
        ) : (
          <View style={[styles.body, styles.fill]}>{children}</View>
        )}
        {actions && <ButtonRow style={styles.actions}>{actions}</ButtonRow>}
      </View>
      {!isQuestion && <ConfirmHost dialogId={id} />}
    </Modal>
  );
}

/** With `scroll` off it takes the full height, for a child that scrolls by itself. */
export default function Dialog({ visible, ...props }) {
  return visible ? (
    <SubmitOnEnter value={undefined}>
      <OpenDialog {...props} />
    </SubmitOnEnter>
  ) : null;
}

/**
 * Shows the question that `confirm` asks. The app has one host and each dialog another, and the
 * uppermost shows it, since iOS puts a second dialog only inside the first.
 */
export function ConfirmHost({ dialogId }) {
  const { t } = useTranslation();
  const { question } = useQuestion();
  const uppermostId = useDialogs(({ open }) => open.filter((one) => !one.isQuestion).at(-1)?.id);
  if (!question || uppermostId !== dialogId) return null;
  const { title, message, confirmLabel, cancelLabel, danger, answer } = question;
  const actions = (
    <>
      <Button
        variant="secondary"
        label={cancelLabel ?? t('actions.cancel')}
        onPress={() => answer(false)}
      />
      <Button
        variant={danger ? 'danger' : 'primary'}
        label={confirmLabel ?? t('actions.confirm')}
        onPress={() => answer(true)}
      />
    </>
  );
  return (
    <OpenDialog
      key={title}
      isQuestion
      title={title}
      onClose={() => answer(false)}
      actions={actions}
    >
      {message ? <AppText>{message}</AppText> : null}
    </OpenDialog>
  );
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
