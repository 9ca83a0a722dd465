import { useTranslation } from 'react-i18next';
import AppText from '../components/AppText';
import Button from '../components/Button';
import Column from '../components/Column';
import Notice from '../components/Notice';
import wholeDates from '../components/wholeDates';
import useFormat from '../hooks/useFormat';

function Change({ label, before, after }) {
  const { t } = useTranslation();
  const line = (when, text) => `${t(`conflict.${when}`)}: ${text || t('conflict.blank')}`;
  return (
    <Column gap="xs">
      <AppText variant="label">{label}</AppText>
      <AppText variant="secondary" numberOfLines={2}>
        {line('before', before)}
      </AppText>
      <AppText selectable>{line('after', after)}</AppText>
    </Column>
  );
}

/** What someone else changed meanwhile. The user goes on only after saying that they saw it. */
export default function ConflictNotice({ conflict }) {
  const { t } = useTranslation();
  const format = useFormat();
  if (!conflict) return null;
  const { changes, by, at, accept } = conflict;
  return (
    <Notice
      tone="attention"
      title={t('conflict.title')}
      actions={<Button compact variant="secondary" label={t('conflict.accept')} onPress={accept} />}
    >
      {Boolean(by) && (
        <AppText variant="secondary">
          {wholeDates(`${t('conflict.by')}: ${by} · ${format.dateTime(at)}`)}
        </AppText>
      )}
      {changes.map((change) => (
        <Change key={change.label} {...change} />
      ))}
      <AppText variant="secondary">{t('conflict.kept')}</AppText>
    </Notice>
  );
}
