import { z } from 'zod';
import {
  appointmentEditSchema,
  newAppointmentSchema,
  statusChangeSchema,
} from '../../rules/appointments/schemas.js';
import * as field from '../../rules/fields.js';
import { NAME_LIMIT } from '../../rules/limits.js';
import { findPremises } from '../access.js';
import { pageQuery } from '../http/paging.js';
import { bytes, pageOf } from '../http/replies.js';
import { idParams } from '../http/validation.js';
import { calendarFile } from './calendar.js';
import { findAppointment, listAppointments } from './read.js';
import { appointmentReply as reply } from './replies.js';
import { createAppointment, editAppointment, moveAppointment } from './write.js';

export const listQuery = pageQuery.extend({
  premisesId: field.recordId.optional(),
  month: field.month.optional(),
  day: field.day.optional(),
  officerId: field.recordId.optional(),
  upcoming: z.stringbool('invalidChoice').optional(),
  past: z.stringbool('invalidChoice').optional(),
});

const list = { querystring: listQuery, reply: pageOf(reply) };
const calendarEntry = {
  params: idParams,
  querystring: z.object({ purpose: field.freeText(NAME_LIMIT).optional() }),
  reply: bytes,
};
const officers = { role: 'officer', consultants: true };

export default async function appointmentRoutes(app) {
  async function write(change) {
    const { appointment, premisesIds } = await app.db.transaction().execute(change);
    const { localGovId } = appointment;
    for (const premisesId of premisesIds) app.announce('appointments', { localGovId, premisesId });
    return appointment;
  }

  app.get('/api/appointments', { schema: list }, async ({ user, query }) => {
    if (query.premisesId) await findPremises(app.db, user, query.premisesId);
    return listAppointments(app.db, user, query);
  });

  app.get('/api/appointments/:id', { schema: { params: idParams, reply } }, ({ user, params }) =>
    findAppointment(app.db, user, params.id),
  );

  app.get('/api/appointments/:id/calendar.ics', { schema: calendarEntry }, async (request, out) => {
    const { user, params, query } = request;
    const appointment = await findAppointment(app.db, user, params.id);
    out.type('text/calendar; charset=utf-8');
    return calendarFile(user, appointment, query.purpose);
  });

  app.post(
    '/api/appointments',
    { config: officers, schema: { body: newAppointmentSchema, reply } },
    ({ user, body }) => write((trx) => createAppointment(trx, user, body)),
  );

  app.patch(
    '/api/appointments/:id',
    { config: officers, schema: { params: idParams, body: appointmentEditSchema, reply } },
    ({ user, params, body }) => write((trx) => editAppointment(trx, user, params.id, body)),
  );

  app.post(
    '/api/appointments/:id/status',
    { schema: { params: idParams, body: statusChangeSchema, reply } },
    ({ user, params, body }) => write((trx) => moveAppointment(trx, user, params.id, body)),
  );
}
