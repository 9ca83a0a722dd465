export const VERDICT_TONES = {
  eligible: 'good',
  eligibleAfterCorrection: 'attention',
  ineligible: 'fail',
};

export const BASIC_TONES = { compliant: 'good', correction: 'attention', noncompliant: 'fail' };
