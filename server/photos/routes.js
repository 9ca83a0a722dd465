export default async function photosRoutes() {}
