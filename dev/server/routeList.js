import {buildWithStandIns} from './standIns.js';

/** Every route that the server registers, as `{name, method, url, access, schema}`. */
export async function listRoutes() {
  const routes = [];
  const app = buildWithStandIns();
  app.addHook('onRoute', ({method: methods, url, config, schema}) => {
    const access = config?.access ?? 'user';
    for (const method of [methods].flat().filter(each => each !== 'HEAD')) {
      routes.push({name: `${method} ${url}`, method, url, access, schema});
    }
  });
  await app.ready();
  await app.close();
  return routes;
}
