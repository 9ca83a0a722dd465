import { addDays, dayInZone, startOfDay } from '../calendar.js';
import { foldKey } from '../text.js';

export const TEMPORARY_PASSWORD_DAYS = 30;

/** The last day on which a temporary password works, in its government's zone. */
export const lastDayOf = (issuedAt, timeZone) =>
  addDays(dayInZone(issuedAt, timeZone), TEMPORARY_PASSWORD_DAYS);

/** A temporary password works now if it was issued at this instant or later. */
export const workingSince = (now, timeZone) =>
  startOfDay(addDays(dayInZone(now, timeZone), -TEMPORARY_PASSWORD_DAYS), timeZone);

export const hasLapsed = ({ passwordIssuedAt }, now, timeZone) =>
  Boolean(passwordIssuedAt) && passwordIssuedAt < workingSince(now, timeZone);

/** A temporary password as it was issued, whatever case, spaces or marks came with the copy. */
export function asIssued(typed) {
  const characters = foldKey(typed).replace(/[^\p{L}\p{N}]/gu, '');
  return /^(.{4})(.{4})(.{4})$/.exec(characters)?.slice(1).join('-') ?? typed;
}
