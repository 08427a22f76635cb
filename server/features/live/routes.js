export default async function liveRoutes() {}
