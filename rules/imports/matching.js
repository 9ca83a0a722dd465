// Finds the premises that a row is about, among those stored and those that earlier rows add.
import { foldKey, foldUnhyphenated } from '../text.js';

export const licenceKey = (licenceNo) => (licenceNo ? foldUnhyphenated(licenceNo) : null);

export const hasOtherNumber = (premises, { bizRegNo }) =>
  Boolean(bizRegNo && premises.bizRegNo) && bizRegNo !== premises.bizRegNo;

const placeKey = (name, address) => `${foldKey(name)} ${foldKey(address ?? '').replace(/,/g, '')}`;

// At one place, premises are filed apart by what else they are known by, so that finding those
// that a row could be takes no search through the others.
const shelfKey = (place, { closedOn, licenceNo, bizRegNo }) =>
  `${Number(!closedOn)}${Number(!licenceNo)}${Number(!bizRegNo)} ${place}`;

const outranks = (one, other) =>
  Boolean(one.closedOn) === Boolean(other.closedOn)
    ? one.createdAt > other.createdAt
    : !one.closedOn;

/** The open one, or else the newest. */
const current = (candidates) =>
  candidates.reduce((best, each) => (outranks(each, best) ? each : best), candidates[0]);

const NONE = new Set();

const keysOf = (premises) =>
  [
    shelfKey(placeKey(premises.name, premises.address), premises),
    premises.licenceNo && `licence ${licenceKey(premises.licenceNo)}`,
    premises.bizRegNo && `number ${premises.bizRegNo}`,
  ].filter(Boolean);

/** An index of premises. One that is filed may be altered only through `change`. */
export function createMatcher() {
  // Most keys have one premises, which is kept bare: a set for each would triple the memory.
  const shelves = new Map();
  function on(key) {
    const held = shelves.get(key);
    if (!held) return NONE;
    return held instanceof Set ? held : new Set().add(held);
  }

  function file(premises) {
    for (const key of keysOf(premises)) {
      shelves.set(key, shelves.has(key) ? on(key).add(premises) : premises);
    }
  }

  function change(premises, changes) {
    for (const key of keysOf(premises)) {
      if (shelves.get(key) === premises) shelves.delete(key);
      else shelves.get(key).delete(premises);
    }
    file(Object.assign(premises, changes));
  }

  const withLicence = (licenceNo) => (licenceNo ? [...on(`licence ${licenceKey(licenceNo)}`)] : []);
  const withNumber = (bizRegNo) => [...on(`number ${bizRegNo}`)];

  /** Two licences are two premises, whatever else they share. */
  const byKey = ({ licenceNo, bizRegNo }) =>
    current(withLicence(licenceNo)) ??
    current(withNumber(bizRegNo).filter((premises) => !licenceNo || !premises.licenceNo));

  function shelvesAt({ name, address, lotAddress }, kinds) {
    if (!name) return [];
    const addresses = new Set([address ?? lotAddress, lotAddress ?? address]);
    const places = [...addresses].map((each) => placeKey(name, each));
    return kinds.flatMap((kind) => places.map((place) => on(shelfKey(place, kind))));
  }

  /** The sets of premises of the row's name and address whose numbers do not contradict it. */
  function byPlace(values) {
    const licences = values.licenceNo ? [false] : [false, true];
    const numbers = values.bizRegNo ? [false] : [false, true];
    const kinds = licences.flatMap((licenceNo) =>
      numbers.map((bizRegNo) => ({ licenceNo, bizRegNo })),
    );
    const closed = kinds.map((kind) => ({ ...kind, closedOn: true }));
    // A row without numbers is first of all the premises without them.
    for (const tier of [kinds.slice(0, 1), kinds.slice(1), closed]) {
      const found = shelvesAt(values, tier).filter((shelf) => shelf.size > 0);
      if (found.length > 0) return found;
    }
    return [];
  }

  /** The only open premises at the row's name and address, if it has another registration number. */
  function otherOwnerAt(values) {
    if (!values.bizRegNo) return undefined;
    const licences = values.licenceNo ? [false] : [false, true];
    const kinds = licences.map((licenceNo) => ({ licenceNo, bizRegNo: true }));
    return onlyOne(shelvesAt(values, kinds));
  }

  return { file, change, withLicence, withNumber, byKey, byPlace, otherOwnerAt };
}

/** The premises in these sets, if there is exactly one. */
export function onlyOne(sets) {
  const found = sets.filter((set) => set.size > 0);
  return found.length === 1 && found[0].size === 1 ? [...found[0]][0] : undefined;
}
