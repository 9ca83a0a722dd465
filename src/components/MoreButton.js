import { useTranslation } from 'react-i18next';
import Button from './Button';

/** Fetches a paged query's next page, while it has one. */
export default function MoreButton({ query, ...button }) {
  const { t } = useTranslation();
  if (!query.hasNextPage) return null;
  return (
    <Button
      variant="secondary"
      label={t('actions.more')}
      busy={query.isFetchingNextPage}
      onPress={query.fetchNextPage}
      {...button}
    />
  );
}
