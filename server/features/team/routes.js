export default async function teamRoutes() {}
