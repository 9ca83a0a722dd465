import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import ButtonRow from '../../components/ButtonRow';
import Card from '../../components/Card';
import Icon from '../../components/Icon';
import Touchable from '../../components/Touchable';
import { colors, radius, spacing, tones } from '../../theme';
import { describeSignature, signatureText } from '../../utils/i18n/reports/signatures';
import SignatureMark, { MARK_HEIGHT } from '../components/reports/SignatureMark';
import SigningDialog from './SigningDialog';

/** A box that opens the pad. `reasons` are what may be recorded instead of a signature. */
export default function SigningBox({
  field,
  signature,
  digest,
  reasons = [],
  defaultName,
  onChange,
}) {
  const { t } = useTranslation('signatures');
  // What was on show when the pad opened is what gets signed, whatever arrives behind it.
  const [signing, setSigning] = useState(null);
  const words = describeSignature(field, signature, t);

  function sign(mark) {
    onChange({ ...mark, digest: signing });
    setSigning(null);
  }

  return (
    <Card role="group" aria-label={words.label} style={styles.card}>
      <AppText bold>{words.label}</AppText>
      <Touchable
        aria-label={`${words.label}: ${signature ? signatureText(words) : t('open')}`}
        onPress={() => setSigning(digest)}
        style={[styles.box, !signature && styles.empty]}
      >
        {signature ? (
          <SignatureMark {...words} />
        ) : (
          <>
            <Icon name="edit-3" tone="action" />
            <AppText bold tone="action">
              {t('open')}
            </AppText>
          </>
        )}
      </Touchable>
      {signature && (
        <Button compact variant="quiet" label={t('remove')} onPress={() => onChange(null)} />
      )}
      {!signature && reasons.length > 0 && (
        <ButtonRow>
          {reasons.map((kind) => (
            <Button
              key={kind}
              compact
              variant="secondary"
              label={t(`kinds.${kind}`)}
              onPress={() => onChange({ kind, digest })}
            />
          ))}
        </ButtonRow>
      )}
      {signing && (
        <SigningDialog
          title={words.label}
          statement={t(`statements.${field}`)}
          defaultName={defaultName}
          onSign={sign}
          onClose={() => setSigning(null)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, flexShrink: 1, flexBasis: 280 },
  box: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    minHeight: MARK_HEIGHT + 2 * spacing.sm,
    padding: spacing.xs,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radius.chip,
  },
  empty: { borderStyle: 'dashed', borderColor: colors.blue, backgroundColor: tones.action.wash },
});
