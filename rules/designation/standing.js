import { isDesignated, NO_TERM } from './decisions.js';

/** A premises' designation, from its decisions, oldest first. Each holds the whole state. */
export function designationAfter(decisions) {
  const last = decisions.at(-1) ?? { designation: 'none', ...NO_TERM };
  // Filling in blanks from a file answers no failed follow-up.
  const decided = decisions.filter(({ act }, index) => index === 0 || act !== 'register');
  const endings = decisions.filter(
    (decision, index) => index > 0 && isDesignated(decisions[index - 1]) && !isDesignated(decision),
  );
  return {
    designation: last.designation,
    ...Object.fromEntries(Object.keys(NO_TERM).map((name) => [name, last[name]])),
    designationDecidedAt: decided.at(-1)?.decidedAt ?? null,
    designationEndedAt: endings.at(-1)?.decidedAt ?? null,
  };
}
