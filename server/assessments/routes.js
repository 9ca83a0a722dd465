export default async function assessmentsRoutes() {}
