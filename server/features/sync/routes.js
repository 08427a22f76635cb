export default async function syncRoutes() {}
