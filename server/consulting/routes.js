export default async function consultingRoutes() {}
