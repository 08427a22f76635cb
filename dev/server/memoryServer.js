import {buildWithStandIns} from './standIns.js';

/** A listening server that needs nothing outside this process, unless it is handed such a part. */
export async function startMemoryServer({
  host = '127.0.0.1',
  port = 0,
  onError,
  ...parts
} = {}) {
  const app = buildWithStandIns(parts);
  app.addHook('onError', async (request, reply, error) => onError?.(error));
  try {
    await app.listen({host, port});
  } catch (error) {
    await app.close();
    throw error;
  }
  return {
    url: `http://127.0.0.1:${app.server.address().port}`,
    app,
    ctx: app.ctx,
    mail: app.ctx.mailer.sent,
    async close() {
      const closing = app.close();
      app.server.closeAllConnections();
      await closing;
    },
  };
}
