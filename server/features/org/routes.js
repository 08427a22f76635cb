export default async function orgRoutes() {}
