export default async function correctionsRoutes() {}
