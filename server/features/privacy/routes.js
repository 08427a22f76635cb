export default async function privacyRoutes() {}
