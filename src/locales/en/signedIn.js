import sync from './sync.json';
import wizard from './wizard.json';
import home from './home.json';
import report from './report.json';
import dashboard from './dashboard.json';
import premises from './premises.json';
import corrections from './corrections.json';
import consulting from './consulting.json';
import schedule from './schedule.json';
import admin from './admin.json';
import photos from './photos.json';

export default {
  sync,
  wizard,
  home,
  report,
  dashboard,
  premises,
  corrections,
  consulting,
  schedule,
  admin,
  photos,
};
