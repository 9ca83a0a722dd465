// What earlier reports and open corrections say of the items that are being assessed now.
import { answersByCode, fallsShort, isAnswered } from './answers.js';

// An earlier answer is read against its own version, whose maximum may differ from today's.
function answersOf(report) {
  if (!report?.items) return new Map();
  const byCode = answersByCode(report.answers);
  return new Map(
    report.items
      .map((item) => ({ item, answer: byCode.get(item.code), at: report.submittedAt }))
      .filter(({ item, answer }) => isAnswered(item, answer))
      .map((given) => [given.item.code, given]),
  );
}

const ifShort = (given) => (given && fallsShort(given.item, given.answer) ? given : undefined);

/**
 * A Map from an item's code to `{officer, self, correction, finding}`, each there only if known.
 * The two reports come with their `items`. `finding` is what needs another look: an open
 * correction, what the last officer found, or, for the operator, what they found themselves since.
 */
export function earlierByCode({ officer, self, corrections = [], forOfficer }) {
  const [byOfficer, bySelf] = [answersOf(officer), answersOf(self)];
  const open = new Map(corrections.map((correction) => [correction.itemCode, correction]));
  const isSelfNewer = !officer || self?.submittedAt > officer.submittedAt;

  function findingOf(code) {
    if (ifShort(byOfficer.get(code))) return { ...byOfficer.get(code), source: 'officer' };
    if (open.has(code)) {
      const { item, answer, foundAt: at, byOfficer: isOfficers } = open.get(code);
      return { item, answer, at, source: isOfficers ? 'officer' : 'self' };
    }
    const own = !forOfficer && isSelfNewer && ifShort(bySelf.get(code));
    return own ? { ...own, source: 'self' } : undefined;
  }

  const codes = new Set([...byOfficer.keys(), ...bySelf.keys(), ...open.keys()]);
  return new Map(
    [...codes].map((code) => [
      code,
      {
        officer: byOfficer.get(code),
        self: bySelf.get(code),
        correction: open.get(code),
        finding: findingOf(code),
      },
    ]),
  );
}
