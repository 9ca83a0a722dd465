/** What a user decides on when they change or answer an appointment, for a conflict's notice. */
export const appointmentFacts = (t, format) => (appointment) => ({
  [t('appointments:form.premises')]: appointment.premisesName,
  [t('appointments:when')]: format.dateTime(appointment.startsAt),
  [t('appointments:form.programme')]: t(`common:programme.${appointment.programme}`),
  [t('appointments:officer')]: appointment.officerName,
  [t('appointments:status')]: t(`common:appointmentStatus.${appointment.status}`),
  [t('appointments:officerNote')]: appointment.note,
  [t('appointments:operatorNote')]: appointment.operatorNote,
});
