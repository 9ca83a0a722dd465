// These texts load with the screens that use them, so that Sign-in does not wait for them.
import i18n from '../utils/i18n/index';

const NAMESPACES = {
  admin: { en: require('./en/admin.json'), ko: require('./ko/admin.json') },
  appointments: { en: require('./en/appointments.json'), ko: require('./ko/appointments.json') },
  assessments: { en: require('./en/assessments.json'), ko: require('./ko/assessments.json') },
  chasing: { en: require('./en/chasing.json'), ko: require('./ko/chasing.json') },
  checklists: { en: require('./en/checklists.json'), ko: require('./ko/checklists.json') },
  consulting: { en: require('./en/consulting.json'), ko: require('./ko/consulting.json') },
  corrections: { en: require('./en/corrections.json'), ko: require('./ko/corrections.json') },
  dashboard: { en: require('./en/dashboard.json'), ko: require('./ko/dashboard.json') },
  designation: { en: require('./en/designation.json'), ko: require('./ko/designation.json') },
  documents: { en: require('./en/documents.json'), ko: require('./ko/documents.json') },
  enrolments: { en: require('./en/enrolments.json'), ko: require('./ko/enrolments.json') },
  exports: { en: require('./en/exports.json'), ko: require('./ko/exports.json') },
  home: { en: require('./en/home.json'), ko: require('./ko/home.json') },
  imports: { en: require('./en/imports.json'), ko: require('./ko/imports.json') },
  letters: { en: require('./en/letters.json'), ko: require('./ko/letters.json') },
  outbox: { en: require('./en/outbox.json'), ko: require('./ko/outbox.json') },
  photos: { en: require('./en/photos.json'), ko: require('./ko/photos.json') },
  premises: { en: require('./en/premises.json'), ko: require('./ko/premises.json') },
  reports: { en: require('./en/reports.json'), ko: require('./ko/reports.json') },
  toDo: { en: require('./en/toDo.json'), ko: require('./ko/toDo.json') },
  visits: { en: require('./en/visits.json'), ko: require('./ko/visits.json') },
  signatures: { en: require('./en/signatures.json'), ko: require('./ko/signatures.json') },
  summary: { en: require('./en/summary.json'), ko: require('./ko/summary.json') },
  voids: { en: require('./en/voids.json'), ko: require('./ko/voids.json') },
};

for (const [namespace, languages] of Object.entries(NAMESPACES)) {
  for (const [language, texts] of Object.entries(languages)) {
    i18n.addResourceBundle(language, namespace, texts, false, false, { skipCopy: true });
  }
}
