// What a row changes in the premises that it was matched with.
import { isRoadAddress, neighbourhoodOf } from '../premises/neighbourhood.js';
import { foldUnhyphenated } from '../text.js';
import { tidyCell } from './cells.js';

export const PROFILE_FIELDS = [
  'name',
  'licenceNo',
  'bizRegNo',
  'category',
  'address',
  'phone',
  'neighbourhood',
];

const NUMBERS = ['licenceNo', 'bizRegNo', 'phone'];

/** A file's spacing, guards and hyphens are no reason to change what is stored. */
export function saysTheSame(field, one, other) {
  if (one === other) return true;
  const fold = (text) => (NUMBERS.includes(field) ? foldUnhyphenated(text) : text);
  return fold(tidyCell(one ?? '')) === fold(tidyCell(other ?? ''));
}

function addressAfter(premises, { address, lotAddress }) {
  return address ?? (isRoadAddress(premises.address) ? undefined : lotAddress);
}

// One that was chosen, by hand or from a column, stands until the premises moves out of its area.
function neighbourhoodAfter(premises, { neighbourhood, lotAddress = '' }, address = '') {
  if (neighbourhood) return neighbourhood;
  const derived = neighbourhoodOf(address) ?? neighbourhoodOf(lotAddress);
  if (!premises.neighbourhood) return derived;
  const stays = !address || !premises.address || saysTheSame('address', address, premises.address);
  return stays || derived === neighbourhoodOf(premises.address) ? undefined : derived;
}

/** The profile's fields that the row gives a value. With `blanksOnly`, none is replaced. */
export function profileChanges(premises, values, { blanksOnly }) {
  const address = blanksOnly && premises.address ? undefined : addressAfter(premises, values);
  const neighbourhood = neighbourhoodAfter(premises, values, address);
  const given = { ...values, address, neighbourhood };
  const fields = PROFILE_FIELDS.filter((field) => given[field] && !(blanksOnly && premises[field]));
  return Object.fromEntries(fields.map((field) => [field, given[field]]));
}

/**
 * The term to record for a premises that a list designates, or null if there is nothing to add.
 * What an officer decided in the app stands. A designation from paper or an earlier list gives way
 * to a later date, and has its blanks filled.
 */
export function termToRecord(premises, term) {
  if (premises.decidedInApp) return null;
  if (premises.designation !== 'designated') return term;
  const { designatedFrom = null, validUntil = null, designationNo = null } = premises;
  if (designatedFrom && term.designatedFrom && term.designatedFrom !== designatedFrom) {
    if (term.designatedFrom < designatedFrom) return null;
    return { ...term, designationNo: term.designationNo ?? designationNo };
  }
  const filled = {
    designatedFrom: designatedFrom ?? term.designatedFrom,
    validUntil: validUntil ?? term.validUntil,
    designationNo: designationNo ?? term.designationNo,
  };
  const adds = Object.entries(filled).some(([field, value]) => value !== (premises[field] ?? null));
  const endsTooSoon = filled.validUntil && filled.validUntil < (filled.designatedFrom ?? '');
  return adds && !endsTooSoon ? filled : null;
}
