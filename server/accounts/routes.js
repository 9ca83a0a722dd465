export default async function accountsRoutes() {}
