import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import useClock from '../hooks/useClock';
import { ageText } from '../utils/i18n/dateTexts';
import { errorText } from '../utils/i18n/errorText';
import Busy from './Busy';
import Button from './Button';
import Notice from './Notice';

// A quick refresh shows nothing, so that polling never makes the page jump.
const SLOW_MS = 1500;

const useAge = (updatedAt) => useClock(() => ageText(Date.now() - updatedAt));

function SlowRefresh({ updatedAt, style }) {
  const { t } = useTranslation();
  const age = useAge(updatedAt);
  const [slow, setSlow] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setSlow(true), SLOW_MS);
    return () => clearTimeout(timer);
  }, []);
  return slow && <Busy label={t('query.refreshing', { age })} style={style} />;
}

/** Says how old the data on screen is, while the server is slow or cannot be reached. */
export default function StaleDataNotice({ query, style }) {
  const { t } = useTranslation();
  const { error, isFetching, isFetchingNextPage, dataUpdatedAt, refetch } = query;
  const age = useAge(dataUpdatedAt);
  if (error) {
    const retry = (
      <Button
        compact
        variant="secondary"
        label={t('actions.retry')}
        busy={isFetching}
        onPress={refetch}
      />
    );
    const cause = error.kind === 'offline' ? t('query.offline') : errorText(error);
    return (
      <Notice tone="attention" icon="wifi-off" actions={retry} style={style}>
        {`${cause} ${t('query.copy', { age })}`}
      </Notice>
    );
  }
  const refreshing = isFetching && !isFetchingNextPage && dataUpdatedAt > 0;
  return refreshing ? <SlowRefresh updatedAt={dataUpdatedAt} style={style} /> : null;
}
