import { submissionSchema } from '../../rules/assessments/schemas.js';
import { REPORT_FILTERS } from '../../rules/reports/schemas.js';
import { pageQuery } from '../http/paging.js';
import { idParams } from '../http/validation.js';
import { listReports } from './list.js';
import { readReport } from './read.js';
import { submitAssessment } from './submit.js';

const listQuery = pageQuery.extend(REPORT_FILTERS);

export default async function reportsRoutes(app) {
  app.post(
    '/api/assessments/:id/submit',
    { schema: { params: idParams, body: submissionSchema } },
    async ({ user, params: { id }, body }) => {
      const { report, changed } = await app.db
        .transaction()
        .execute((trx) => submitAssessment(trx, { user, id, input: body }));
      const where = { localGovId: user.localGovId, premisesId: report.premisesId };
      for (const subject of changed) app.announce(subject, where);
      return report;
    },
  );

  app.get('/api/reports', { schema: { querystring: listQuery } }, async (request, reply) => {
    const json = await listReports(app.db, request.user, request.query);
    return reply.type('application/json').send(json);
  });

  app.get('/api/reports/:id', { schema: { params: idParams } }, ({ user, params }) =>
    readReport(app.db, user, params.id),
  );
}
