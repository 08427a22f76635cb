export default async function clockRoutes() {}
