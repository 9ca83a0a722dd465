export default async function historyRoutes() {}
