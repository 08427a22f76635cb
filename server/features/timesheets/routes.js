export default async function timesheetsRoutes() {}
