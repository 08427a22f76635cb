import entryRoutes from './entryRoutes.js';
import exportRoutes from './exportRoutes.js';
import requestRoutes from './requestRoutes.js';

export default async function timesheetsRoutes(app, {ctx}) {
  app.register(entryRoutes, {ctx});
  app.register(requestRoutes, {ctx});
  app.register(exportRoutes, {ctx});
}
