export default async function premisesRoutes() {}
