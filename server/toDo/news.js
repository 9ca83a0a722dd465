import { isOver } from '../../rules/appointments/transitions.js';
import { reopeningOf } from '../../rules/corrections/moves.js';
import { upcomingAt } from '../appointments/next.js';
import { recentHistories } from '../corrections/history.js';
import { unclosedCorrections } from '../corrections/rows.js';
import { unreadAt } from '../history/unread.js';

async function fixesSentBack(db, premises) {
  const corrections = await unclosedCorrections(db, premises);
  const histories = await recentHistories(
    db,
    corrections.map(({ id }) => id),
  );
  return corrections.filter((one) => reopeningOf({ ...one, ...histories.get(one.id) })).length;
}

/** What is new to a premises' operator, or awaits them: how many of each, and the first to open. */
export async function readNews(db, premises) {
  const [unread, upcoming, sentBack] = await Promise.all([
    unreadAt(db, premises.id),
    upcomingAt(db, [premises.id]),
    fixesSentBack(db, premises),
  ]);
  const visits = upcoming.filter((one) => one.status === 'proposed' && !isOver(one, Date.now()));
  return {
    ...unread,
    visits: { count: visits.length, id: visits[0]?.id ?? null },
    sentBack: { count: sentBack },
  };
}
