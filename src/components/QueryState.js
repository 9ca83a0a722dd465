import { useTranslation } from 'react-i18next';
import { errorText } from '../utils/i18n/errorText';
import AppText from './AppText';
import Busy from './Busy';
import Button from './Button';
import StaleDataNotice from './StaleDataNotice';
import EmptyState from './EmptyState';
import Row from './Row';

const isDenied = (error) => error?.kind === 'refused' && [403, 404].includes(error.status);

/** Whether there is anything to show. A copy of what the server now denies is not shown. */
export const hasData = (query) => query.data !== undefined && !isDenied(query.error);

function Failure({ query, quiet }) {
  const { t } = useTranslation();
  const { error, isFetching, refetch } = query;
  const retry = !isDenied(error) && (
    <Button
      variant={quiet ? 'quiet' : 'secondary'}
      compact={quiet}
      label={t('actions.retry')}
      busy={isFetching}
      onPress={refetch}
    />
  );
  if (quiet) {
    return (
      <Row justify="space-between">
        <AppText variant="secondary">{errorText(error)}</AppText>
        {retry}
      </Row>
    );
  }
  return isDenied(error) ? (
    <EmptyState icon="search" title={t('query.notFound')} message={t('query.notFoundHelp')} />
  ) : (
    <EmptyState
      icon="cloud-off"
      title={t('query.failed')}
      message={errorText(error)}
      action={retry}
    />
  );
}

/** A query's loading, failed, empty and out-of-date states. `children` draws its data. */
export default function QueryState({ query, isEmpty, empty = null, quiet, children }) {
  if (!hasData(query)) return query.error ? <Failure query={query} quiet={quiet} /> : <Busy />;
  return (
    <>
      {!quiet && <StaleDataNotice query={query} />}
      {isEmpty?.(query.data) ? empty : children(query.data)}
    </>
  );
}
