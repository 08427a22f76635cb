export default async function scheduleRoutes() {}
