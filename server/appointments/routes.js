export default async function appointmentsRoutes() {}
