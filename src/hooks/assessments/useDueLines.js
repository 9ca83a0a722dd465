import { useMemo } from 'react';
import { startOfDay } from '../../../rules/calendar.js';
import { dueLines } from '../../../rules/premises/views.js';
import useFormat from '../useFormat';

/** Today's lines for `dueReasons`; the same object all day. */
export default function useDueLines() {
  const { today, timeZone } = useFormat();
  const day = today();
  return useMemo(() => dueLines(startOfDay(day, timeZone), timeZone), [day, timeZone]);
}
