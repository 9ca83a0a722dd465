const DAY_MS = 86_400_000;

export const inDays = (count) => new Date(Date.now() + count * DAY_MS).toISOString();

export const appointmentBody = (g, details) => ({
  premisesId: g.premises.id,
  programme: 'cleaning',
  startsAt: inDays(3),
  note: 'Please have the cleaning log ready.',
  ...details,
});

const WAY_TO = { proposed: [], done: ['confirmed', 'done'] };

/** An appointment at the government's first premises, brought to `status` through the API. */
export async function makeAppointment(g, { status = 'proposed', ...details } = {}) {
  let reply = await g.officer.post('/api/appointments', appointmentBody(g, details));
  for (const step of WAY_TO[status] ?? [status]) {
    reply = await g.officer.post(`/api/appointments/${reply.body.id}/status`, { status: step });
  }
  if (reply.body.status !== status) throw new Error(`No appointment: ${reply.body.message}`);
  return reply.body;
}
