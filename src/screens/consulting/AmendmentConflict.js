import { useTranslation } from 'react-i18next';
import { differences } from '../../../rules/revisions.js';
import ConflictNotice from '../../forms/ConflictNotice';
import { useResumeAmendment } from '../../hooks/consulting';
import { useDraft } from '../../hooks/outbox';
import useFormat from '../../hooks/useFormat';
import { sessionFacts } from '../../utils/i18n/consulting';

/** An amendment that the server refused, since the record had been amended elsewhere. */
export default function AmendmentConflict({ entry: { id, refusal } }) {
  const { t } = useTranslation('consulting');
  const format = useFormat();
  const resume = useResumeAmendment();
  const seen = useDraft(id, (entry) => entry?.content.local?.seen?.[0] ?? entry?.content);
  const { current } = refusal;
  if (!seen) return null;
  const changes = differences(sessionFacts(seen, t, format), sessionFacts(current, t, format));
  const conflict = {
    changes,
    by: current.revisedBy,
    at: current.revisedAt,
    accept: () => resume(id),
  };
  return <ConflictNotice conflict={conflict} />;
}
