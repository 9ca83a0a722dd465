import Column from '../../components/Column';
import { useDraft, useIsUnstored, useSecondDraft } from '../../hooks/outbox';
import AmendmentConflict from '../consulting/AmendmentConflict';
import EndedNotice from './EndedNotice';
import LostEditNotice from './LostEditNotice';
import NotStoredNotice from './NotStoredNotice';
import RefusalNotice from './RefusalNotice';
import SecondDraftNotice from './SecondDraftNotice';
import useEntryRoutes from './useEntryRoutes';
import WaitingNotice from './WaitingNotice';

// Answers are left out, so that typing never draws this again.
const outline = (entry) =>
  entry && {
    id: entry.id,
    kind: entry.kind,
    state: entry.state,
    refusal: entry.refusal,
    ending: entry.ending,
    copy: entry.copies[0],
    isAmending: entry.earlier?.state === 'queued',
  };

function noticesFor({ state, refusal, copy, isAmending, secondId }, { isForm }) {
  const isStale = refusal?.error === 'staleRecord';
  if (state === 'draft') {
    return [
      isForm && copy && LostEditNotice,
      refusal && !isStale && RefusalNotice,
      isForm && secondId && SecondDraftNotice,
      !isForm && isAmending && WaitingNotice,
    ];
  }
  if (state === 'queued') return [WaitingNotice];
  if (state === 'refused') return [isStale ? AmendmentConflict : RefusalNotice];
  return [(state === 'closed' || isForm) && EndedNotice];
}

/** Whatever the user must know or decide about a draft or a submission. Mostly that is nothing. */
export default function DraftNotice({ id }) {
  const draft = useDraft(id, outline);
  const secondId = useSecondDraft(id);
  const isUnstored = useIsUnstored(id);
  const routes = useEntryRoutes(draft?.kind);
  if (!draft) return null;

  const entry = { ...draft, secondId };
  const warns = isUnstored && entry.state !== 'done' && !routes.isOutbox;
  const notices = [warns && NotStoredNotice, ...noticesFor(entry, routes)];
  if (!notices.some(Boolean)) return null;
  return (
    <Column>
      {notices.map((Shown, slot) => Shown && <Shown key={slot} entry={entry} routes={routes} />)}
    </Column>
  );
}
