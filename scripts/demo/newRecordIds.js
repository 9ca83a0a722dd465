/** Where the events of one premises note what they have made. */
export const newRecordIds = () => ({
  reportIds: [],
  draftIds: [],
  sessionIds: [],
  appointmentIds: [],
  enrolmentIds: [],
});
