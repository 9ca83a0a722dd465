// What a request does to a premises' designation. Each function gives the whole state after it,
// `{act, designation, ...term}`, or else `{conflict}` or `{problems}`.
import { addDays } from '../calendar.js';
import {
  defaultValidUntil,
  hasExpired,
  isDesignated,
  lastDayOfTerm,
  NO_TERM,
} from './decisions.js';

/** A last day already past is accepted, since an office enters what it has on paper. */
function granted(act, term, today) {
  const { designatedFrom, validUntil } = term;
  if (designatedFrom > today) return { problems: { designatedFrom: 'startInFuture' } };
  if (designatedFrom > validUntil) return { problems: { validUntil: 'endBeforeStart' } };
  return { act, designation: 'designated', ...NO_TERM, ...term };
}

/** A designation that was made before the app knew of it has only the dates that are given. */
export function registeredDecision(entry, today) {
  const { designation, designatedFrom, validUntil, designationNo } = entry;
  if (!isDesignated(entry)) return { act: 'register', designation, ...NO_TERM };
  const term = {
    designatedFrom: designatedFrom ?? null,
    validUntil: validUntil ?? null,
    designationNo: designationNo ?? null,
  };
  return granted('register', term, today);
}

// A first day that is left out is the likely one, unless the term was over by then.
function firstDay({ designatedFrom }, likely, validUntil) {
  if (designatedFrom !== undefined) return designatedFrom;
  return likely > validUntil ? null : likely;
}

function newTerm(premises, request, today) {
  const validUntil = request.validUntil ?? lastDayOfTerm(request.designatedFrom ?? today);
  return { designatedFrom: firstDay(request, today, validUntil), validUntil };
}

/** A renewal in good time lengthens the term. One after a lapse begins a new term. */
function renewedTerm(premises, request, today) {
  if (hasExpired(premises, today)) return newTerm(premises, request, today);
  const validUntil = request.validUntil ?? defaultValidUntil(premises, today);
  const knownStart = premises.termAssumed ? null : premises.designatedFrom;
  return { designatedFrom: firstDay(request, knownStart, validUntil), validUntil };
}

/** Naming a date corrects the term, and so vouches for one that was assumed. */
function keptTerm(premises, request) {
  const { designatedFrom, validUntil, termAssumed } = premises;
  if (request.designatedFrom === undefined && request.validUntil === undefined) {
    return { designatedFrom, validUntil, termAssumed };
  }
  const lastDay = request.validUntil === undefined ? validUntil : request.validUntil;
  return { designatedFrom: firstDay(request, designatedFrom, lastDay), validUntil: lastDay };
}

const TERMS = { designate: newTerm, renew: renewedTerm, keep: keptTerm };

/** What the officer's form offers for an act. The last day of a new term follows its first. */
export function suggestedTerm(premises, act, designatedFrom, today) {
  // A year that is still being typed reads as 0002, then 0020.
  const request = act !== 'keep' && designatedFrom > '1970' ? { designatedFrom } : {};
  return { ...TERMS[act]?.(premises, request, today), designationNo: premises.designationNo };
}

// For a request that names no act: a later last day renews.
function impliedAct(premises, { validUntil }, today) {
  if (!isDesignated(premises)) return 'designate';
  const isLater = (validUntil ?? defaultValidUntil(premises, today)) > premises.validUntil;
  return premises.validUntil && isLater ? 'renew' : 'keep';
}

function withImpliedAct(premises, request, today) {
  const given = Object.fromEntries(Object.entries(request).filter(([, value]) => value !== null));
  return { ...given, act: impliedAct(premises, given, today) };
}

function endingDecision(premises, designation) {
  const act = designation === 'revoked' ? 'revoke' : 'clear';
  const allowed = act === 'revoke' ? isDesignated(premises) : premises.designation !== 'none';
  return allowed ? { act, designation, ...NO_TERM } : { conflict: 'notDesignated' };
}

/** An officer's decision. A date that is left out takes its default. With an `act`, null is unknown. */
export function designationDecision(premises, asked, today) {
  if (!isDesignated(asked)) return endingDecision(premises, asked.designation);
  const request = asked.act ? asked : withImpliedAct(premises, asked, today);
  const { act } = request;
  if (isDesignated(premises) === (act === 'designate')) {
    return { conflict: act === 'designate' ? 'alreadyDesignated' : 'notDesignated' };
  }
  const term = TERMS[act](premises, request, today);
  if (act === 'renew' && !premises.termAssumed && term.validUntil <= premises.validUntil) {
    return { problems: { validUntil: 'notAfterCurrentEnd' } };
  }
  const { designationNo = premises.designationNo ?? null } = request;
  return granted(act, { ...term, designationNo }, today);
}

/** The days `{from, until}` that no term covered before this renewal, or null. */
export function lapseBefore({ act, designatedFrom }, previous) {
  if (act !== 'renew' || !designatedFrom || !previous?.validUntil || previous.termAssumed) {
    return null;
  }
  const lapse = { from: addDays(previous.validUntil, 1), until: addDays(designatedFrom, -1) };
  return lapse.from <= lapse.until ? lapse : null;
}
