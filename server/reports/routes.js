export default async function reportsRoutes() {}
