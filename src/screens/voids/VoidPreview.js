import QueryState from '../../components/QueryState';
import StandingChanges from '../../forms/components/voids/StandingChanges';
import { useVoidPreview } from '../../hooks/voids';

/** What voiding the record would change or, if it is voided, what restoring it would. */
export default function VoidPreview({ subject, id }) {
  const query = useVoidPreview(subject, id);
  return (
    <QueryState quiet query={query}>
      {(preview) => <StandingChanges {...preview} />}
    </QueryState>
  );
}
