import { submissionSchema } from '../../rules/assessments/schemas.js';
import { REPORT_FILTERS } from '../../rules/reports/schemas.js';
import { onlyIfTrue } from '../../rules/voids/schemas.js';
import { ASSESSMENT_BODY_LIMIT } from '../assessments/accept.js';
import { assessmentReply } from '../assessments/replies.js';
import { pageQuery } from '../http/paging.js';
import { okReply, pageOf } from '../http/replies.js';
import { idParams } from '../http/validation.js';
import { listReports } from './list.js';
import { markReportRead, readReport } from './read.js';
import { reportReply, reportSummaryReply } from './replies.js';
import { submitAssessment } from './submit.js';

const submitting = {
  params: idParams,
  body: submissionSchema,
  reply: reportSummaryReply,
  current: assessmentReply,
};
export const listQuery = pageQuery.extend({ ...REPORT_FILTERS, voidRequested: onlyIfTrue });
const list = { querystring: listQuery, reply: pageOf(reportSummaryReply) };
const detail = { params: idParams, reply: reportReply };

export default async function reportsRoutes(app) {
  app.post(
    '/api/assessments/:id/submit',
    { bodyLimit: ASSESSMENT_BODY_LIMIT, schema: submitting },
    async ({ user, params: { id }, body }) => {
      const { report, changed } = await app.db
        .transaction()
        .execute((trx) => submitAssessment(trx, { user, id, input: body }));
      const where = { localGovId: user.localGovId, premisesId: report.premisesId };
      for (const subject of changed) app.announce(subject, where);
      return report;
    },
  );

  app.get('/api/reports', { schema: list }, ({ user, query }) => listReports(app.db, user, query));

  app.get('/api/reports/:id', { schema: detail }, ({ user, params }) =>
    readReport(app.db, user, params.id),
  );

  app.post(
    '/api/reports/:id/read',
    { config: { role: 'operator' }, schema: { params: idParams, reply: okReply } },
    ({ user, params }) =>
      app.db.transaction().execute((trx) => markReportRead(trx, user, params.id)),
  );
}
