import { z } from 'zod';
import * as schemas from '../../rules/enrolments/schemas.js';
import { ENROLMENT_STATUSES, STEP_FILTERS } from '../../rules/enrolments/standing.js';
import * as field from '../../rules/fields.js';
import { findPremises } from '../access.js';
import { pageQuery } from '../http/paging.js';
import { pageOf } from '../http/replies.js';
import { idParams } from '../http/validation.js';
import { editEnrolment, moveEnrolment } from './change.js';
import { closingReport } from './closingReport.js';
import { applyForProgramme, enrolPremises } from './enrol.js';
import { yearFigures } from './figures.js';
import { enrolmentPage, enrolmentTasks, wholeEnrolment } from './read.js';
import {
  closingReportReply,
  enrolledReply,
  enrolmentReply,
  tasksReply,
  wholeEnrolmentReply as reply,
  yearReply,
} from './replies.js';
import { todayOf, yearOf } from './rows.js';

const yearQuery = z.object({
  year: z.coerce.number('invalidChoice').pipe(schemas.year).optional(),
});

export const listQuery = pageQuery.extend({
  ...yearQuery.shape,
  // One or more, with commas between.
  status: z
    .string('invalidChoice')
    .transform((statuses) => statuses.split(','))
    .pipe(z.array(field.choice(ENROLMENT_STATUSES)).max(ENROLMENT_STATUSES.length))
    .optional(),
  premisesId: field.recordId.optional(),
  officerId: field.recordId.optional(),
  programme: schemas.programme.optional(),
  step: field.choice(STEP_FILTERS).optional(),
  stalled: z.stringbool('invalidChoice').optional(),
});

const OFFICIALS = { role: 'officer' };

const listing = { schema: { querystring: listQuery, reply: pageOf(enrolmentReply) } };
const reading = { schema: { params: idParams, reply } };
const closing = { schema: { params: idParams, reply: closingReportReply } };
const writing = (config, body) => ({ config, schema: { ...reading.schema, body } });
const applying = writing({ role: 'operator' }, schemas.applicationSchema);
const editing = writing(OFFICIALS, schemas.enrolmentEditSchema);
const moving = writing({ consultants: false }, schemas.enrolmentMoveSchema);
const enrolling = {
  config: OFFICIALS,
  schema: { body: schemas.enrolSchema, reply: enrolledReply },
};
const tasks = { config: { ...OFFICIALS, consultants: true }, schema: { reply: tasksReply } };
const figures = { config: OFFICIALS, schema: { querystring: yearQuery, reply: yearReply } };

export default async function enrolmentRoutes(app) {
  const { db } = app;
  const inTransaction = (write, ...input) =>
    db.transaction().execute((trx) => write(trx, ...input));

  /** A consultant among these officers has gained or lost a premises. */
  function announce({ localGovId }, premisesId, officerIds = []) {
    for (const id of new Set(officerIds.filter(Boolean))) app.recheckSockets(id);
    app.announce('enrolments', { localGovId, premisesId });
  }

  async function change(write, { user, params: { id }, body }) {
    const before = await inTransaction(write, user, id, body);
    const after = await wholeEnrolment(db, user, id);
    announce(user, after.premisesId, [before.officerId, after.officerId]);
    return after;
  }

  app.get('/api/enrolments', listing, async ({ user, query }) => {
    if (query.premisesId) await findPremises(db, user, query.premisesId);
    return enrolmentPage(db, user, query);
  });

  app.get('/api/enrolments/:id', reading, ({ user, params }) =>
    wholeEnrolment(db, user, params.id),
  );

  app.get('/api/enrolments/:id/closing-report', closing, ({ user, params }) =>
    closingReport(db, user, params.id),
  );

  app.post('/api/enrolments', enrolling, async ({ user, body }) => {
    const outcome = await inTransaction(enrolPremises, user, body);
    if (body.officerId) app.recheckSockets(body.officerId);
    for (const premisesId of outcome.enrolledIds) announce(user, premisesId);
    return outcome;
  });

  app.post('/api/premises/:id/applications', applying, async ({ user, params, body }) => {
    const id = await inTransaction(applyForProgramme, user, { ...body, premisesId: params.id });
    announce(user, params.id);
    return wholeEnrolment(db, user, id);
  });

  app.patch('/api/enrolments/:id', editing, (request) => change(editEnrolment, request));

  app.post('/api/enrolments/:id/status', moving, (request) => change(moveEnrolment, request));

  app.get('/api/enrolment-tasks', tasks, ({ user }) => enrolmentTasks(db, user));

  app.get('/api/enrolment-figures', figures, ({ user, query }) =>
    yearFigures(db, user, query.year ?? yearOf(todayOf(user))),
  );
}
