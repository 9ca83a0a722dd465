import path from './path.js';

export const appointmentList = { queryKey: ['appointments', 'list'], path: '/api/appointments' };

export const appointmentById = (id) => ({
  queryKey: ['appointments', 'one', id],
  path: path`/api/appointments/${id}`,
});

export const calendarPath = (id) => path`/api/appointments/${id}/calendar.ics`;

export const statusPath = (id) => path`/api/appointments/${id}/status`;
