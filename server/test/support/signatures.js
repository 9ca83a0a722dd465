import { digestOf } from '../../../rules/assessments/signatures.js';

export const DRAWN = { kind: 'drawn', drawing: 'M40 180 120 40 200 200M260 120 560 110' };

/** Both signatures of the assessment with this id and these answers. */
export function signaturesFor(assessment, items) {
  const digest = digestOf(assessment, items);
  return {
    operatorSignature: { digest, ...DRAWN },
    officerSignature: { digest, name: '김위생', kind: 'typed' },
  };
}
