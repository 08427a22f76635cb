export default async function authRoutes() {}
