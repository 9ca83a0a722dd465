import { upcomingReply } from '../appointments/replies.js';
import { answerReply } from '../assessments/replies.js';
import { decisionReply, requestReply, termFields } from '../designation/replies.js';
import {
  boolean,
  each,
  extend,
  listOf,
  nullable,
  number,
  object,
  revisionFields,
  text,
} from '../http/replies.js';

const result = (of) => ({
  ...each(nullable(text), `${of}ReportId`, `${of}Verdict`, `${of}Type`, `${of}SubmittedAt`),
  [`${of}Total`]: nullable(number),
  [`${of}Eligible`]: nullable(boolean),
});

export const premisesReply = object({
  ...each(text, 'id', 'localGovId', 'name', 'address', 'phone'),
  ...each(nullable(text), 'bizRegNo', 'category', 'licenceNo', 'neighbourhood', 'officerId'),
  ...each(nullable(text), 'closedOn', 'predecessorId', 'handedOverOn', 'claimedBizRegNo'),
  bizRegNoAsked: boolean,
  ...each(text, 'designation', 'consultingStatus', 'createdAt', 'changedAt'),
  ...termFields,
  ...revisionFields,
  ...each(nullable(text), 'designationDecidedAt', 'designationEndedAt', 'revocationReason'),
  designationExpired: boolean,
  ...each(number, 'reportCount', 'openCorrections', 'correctionsToVerify'),
  ...each(nullable(text), 'earliestCorrectionDue', 'lastFollowUpAt', 'failedFollowUpAt'),
  ...result('last'),
  ...result('officer'),
  selfReportId: nullable(text),
  decisionAwaited: boolean,
  nextAppointment: nullable(upcomingReply),
});

const link = object({ ...each(text, 'id', 'name'), closedOn: nullable(text) });

export const premisesDetailReply = extend(premisesReply, {
  officerName: nullable(text),
  ...each(nullable(link), 'predecessor', 'successor', 'numberHolder'),
  designationHistory: listOf(decisionReply),
  designationCursor: nullable(text),
  designationRequest: nullable(requestReply),
  // For an offline copy that is too small to hold every premises.
  searchKey: text,
});

/** A device searches its cache by the same key as the server does. */
export const OFFLINE_COLUMNS = [...Object.keys(premisesReply.properties), 'searchKey'];

export const offlinePageReply = object({
  columns: listOf(text),
  rows: listOf({ description: 'A list of values, in the order of `columns`' }),
  nextCursor: nullable(text),
  nextSince: text,
  total: number,
});

const assessed = object({
  ...each(text, 'reportId', 'type', 'submittedAt'),
  templateVersion: number,
  answers: listOf(answerReply),
});

export const findingsReply = object({
  verified: listOf(object(each(text, 'itemCode', 'verifiedAt'))),
  premisesId: text,
  ...each(nullable(assessed), 'officer', 'self'),
});
