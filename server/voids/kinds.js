// What differs between the two kinds of record that can be voided.
import { dayInZone } from '../../rules/calendar.js';
import { mayVoidReport, mayVoidSession } from '../../rules/voids/rights.js';
import { wholeSessionReply } from '../consulting/replies.js';
import { findSession, readSession } from '../consulting/sessions.js';
import { findReport, readReport } from '../reports/read.js';
import { reportReply } from '../reports/replies.js';

export const REPORTS = {
  subject: 'reports',
  table: 'reports',
  facts: 'reports',
  find: findReport,
  read: readReport,
  reply: reportReply,
  role: 'admin',
  mayVoid: mayVoidReport,
  // Voiding answers the author's request.
  alsoCleared: { voidRequestedAt: null, voidRequestReason: null },
  actions: { voided: 'reportVoided', restored: 'reportRestored' },
  heading: (row, timeZone) => [dayInZone(row.submittedAt, timeZone), row.authorName],
};

export const SESSIONS = {
  subject: 'consulting-sessions',
  table: 'consultingSessions',
  facts: 'sessions',
  find: findSession,
  read: readSession,
  reply: wholeSessionReply,
  role: 'officer',
  mayVoid: mayVoidSession,
  actions: { voided: 'sessionVoided', restored: 'sessionRestored' },
  heading: (row) => [row.date, row.officerName],
};
