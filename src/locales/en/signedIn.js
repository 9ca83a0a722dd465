import outbox from './outbox.json';
import assessments from './assessments.json';
import home from './home.json';
import reports from './reports.json';
import dashboard from './dashboard.json';
import premises from './premises.json';
import corrections from './corrections.json';
import consulting from './consulting.json';
import appointments from './appointments.json';
import admin from './admin.json';
import photos from './photos.json';

export default {
  outbox,
  assessments,
  home,
  reports,
  dashboard,
  premises,
  corrections,
  consulting,
  appointments,
  admin,
  photos,
};
