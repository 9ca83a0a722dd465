import { dayInZone } from '../../rules/calendar.js';
import { hasCertificate } from '../../rules/designation/decisions.js';
import { conflict } from '../http/errors.js';

/** What a certificate says. A date that nobody has vouched for is left out. */
export function certificateOf(user, premises) {
  const issuedOn = dayInZone(Date.now(), user.government.timeZone);
  if (!hasCertificate(premises, issuedOn)) {
    throw conflict('noCertificate', 'This premises has no designation in force.');
  }
  const { name, address, designationNo, termAssumed } = premises;
  return {
    ...{ name, address, designationNo, issuedOn },
    designatedFrom: termAssumed ? null : premises.designatedFrom,
    validUntil: termAssumed ? null : premises.validUntil,
  };
}
