import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { useDebounce } from 'use-debounce';
import AppText from '../../components/AppText';
import Icon from '../../components/Icon';
import Row from '../../components/Row';
import { useDraft, useSaveState } from '../../hooks/outbox';
import { colors } from '../../theme';

const ICON_SIZE = 16;
// A spinner for every quick save would only flicker.
const SLOW_MS = 500;

const LOOKS = {
  everywhere: { icon: 'cloud', tone: 'good' },
  device: { icon: 'smartphone' },
  deviceOnly: { icon: 'cloud-off', tone: 'attention' },
  serverOnly: { icon: 'alert-triangle', tone: 'fail' },
  nowhere: { icon: 'alert-triangle', tone: 'fail' },
};

function placeOf({ onDevice, onServer, delay }, kind) {
  if (!onDevice) return onServer ? 'serverOnly' : 'nowhere';
  if (onServer) return 'everywhere';
  return delay && kind === 'assessment' ? 'deviceOnly' : 'device';
}

/** Says where a draft's last change is safe. */
export default function SaveStatus({ id }) {
  const { t } = useTranslation('outbox');
  const kind = useDraft(id, (entry) => (entry?.state === 'draft' ? entry.kind : null));
  const isOvertaken = useDraft(id, (entry) => entry?.copies[0]?.reason === 'overtaken');
  const save = useSaveState(id);
  const isBusy = kind === 'assessment' && (save.sending || save.checking);
  const [wasBusy] = useDebounce(isBusy, SLOW_MS);
  if (!kind) return null;

  const place = placeOf(save, kind);
  const { icon, tone } = LOOKS[place];
  return (
    <Row wrap={false} gap="xs">
      {isBusy && wasBusy ? (
        <ActivityIndicator aria-label={t('saved.busy')} color={colors.blue} style={styles.busy} />
      ) : (
        <Icon name={icon} tone={tone} size={ICON_SIZE} />
      )}
      <AppText variant="secondary" tone={tone} style={styles.words}>
        {t(`saved.${place}`, { context: kind })}
        {isOvertaken && `\n${t('saved.overtaken')}`}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  busy: { width: ICON_SIZE, height: ICON_SIZE, transform: [{ scale: 0.8 }] },
  words: { flexShrink: 1 },
});
