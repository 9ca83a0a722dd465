import { addDays } from '../calendar.js';

const USUAL_GAP_DAYS = 14;
// Between the lunch and dinner services.
const QUIET_TIME = '15:00';
const DAYS_TO_MONDAY = { 6: 2, 0: 1 };

/**
 * The weekday and time to offer for the visit after `record`: once its last open thing is due, or
 * else in two weeks, and at the time of its own appointment if it had one.
 */
export function suggestedVisit({ date, thingsToDo }, { today, time = QUIET_TIME }) {
  const dueDays = thingsToDo.flatMap(({ state, dueOn }) => (state === 'open' && dueOn) || []);
  const days = [dueDays.sort().pop(), addDays(date, USUAL_GAP_DAYS), addDays(today, 7)];
  const day = days.find((one) => one > today);
  return { day: addDays(day, DAYS_TO_MONDAY[new Date(day).getUTCDay()] ?? 0), time };
}
