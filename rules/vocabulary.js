export const LANGUAGES = ['en', 'ko'];
export const GOVERNMENT_LEVELS = ['city', 'district', 'county'];

export const AREAS = ['basic', 'general', 'common'];
export const BASIC_VERDICTS = ['compliant', 'correction', 'noncompliant'];
export const REPORT_VERDICTS = ['eligible', 'eligibleAfterCorrection', 'ineligible'];
export const ASSESSMENT_TYPES = ['self', 'followUp', 'consulting'];

export const DESIGNATIONS = ['none', 'designated', 'revoked'];
export const PROGRAMMES = ['designation', 'cleaning', 'organising', 'foodPoisoning'];
export const CONSULTING_STATUSES = ['notStarted', 'inProgress', 'completed'];
export const SECURITY_EVENTS = ['signIn', 'failure', 'download'];

export const FIRST_GOVERNMENT_NAME = 'My district';
