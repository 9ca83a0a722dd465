import { useEffect, useReducer } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import Icon from '../../components/Icon';
import Row from '../../components/Row';
import useClock from '../../hooks/useClock';
import useFormat from '../../hooks/useFormat';
import {
  isBehindList,
  isBehindPlans,
  useOfflineCopy,
  useOfflineCopyRefresh,
} from '../../hooks/offlineCopy';

const MINUTE_MS = 60_000;

const LOOKS = {
  ready: { icon: 'check-circle', tone: 'good' },
  preparing: { icon: 'download-cloud', tone: 'neutral' },
  inUse: { icon: 'wifi-off', tone: 'attention' },
  kept: { icon: 'hard-drive', tone: 'neutral' },
  missing: { icon: 'alert-triangle', tone: 'attention' },
  notSaved: { icon: 'alert-triangle', tone: 'fail' },
};

function stateOf({ error, isSuccess }, copy, { isOffline, isBehind }) {
  // Only a failed call has a kind.
  if (error && !error.kind) return 'notSaved';
  if (isOffline) return 'inUse';
  if (isSuccess && !isBehind) return 'ready';
  if (!error) return 'preparing';
  return copy ? 'kept' : 'missing';
}

function useRedrawEachMinute() {
  const [, redraw] = useReducer((count) => count + 1, 0);
  useEffect(() => {
    const timer = setInterval(redraw, MINUTE_MS);
    return () => clearInterval(timer);
  }, []);
}

/** Whether the device is ready for a day with no signal, and how old its copy is. */
export default function OfflineCopyStatus({ list, plans, style }) {
  const { t } = useTranslation('premises');
  const format = useFormat();
  const refresh = useOfflineCopyRefresh();
  const copy = useOfflineCopy();
  useRedrawEachMinute();
  const isBehind = isBehindList(copy, list) || isBehindPlans(refresh, plans);
  const { refetch } = refresh;
  // A live signal would have done this, had it arrived.
  useEffect(() => {
    if (isBehind) refetch();
  }, [isBehind, refetch]);
  const state = stateOf(refresh, copy, {
    isOffline: list.isOffline,
    isBehind: isBehind || refresh.isFetching,
  });
  const age = useClock(() => copy && format.age(copy.savedAt));
  const kept = copy?.premises.length;
  const words = [
    t(`offline.${state}`, { age }),
    kept < copy?.total && t('offline.partial', { kept, total: copy.total }),
  ];

  return (
    <Row wrap={false} style={style}>
      <Icon name={LOOKS[state].icon} tone={LOOKS[state].tone} size={16} />
      <AppText variant="secondary" tone={LOOKS[state].tone} style={styles.words}>
        {words.filter(Boolean).join('\n')}
      </AppText>
      <Button
        variant="quiet"
        iconOnly
        icon="refresh-cw"
        label={t('offline.update')}
        busy={refresh.isFetching}
        onPress={() => Promise.all([refresh.refetch(), list.refetch()])}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ words: { flex: 1 } });
