import {fileURLToPath} from 'node:url';
import proxy from '@fastify/http-proxy';
import serveFiles from '@fastify/static';
import Fastify from 'fastify';
import {makeDemoKiosk} from '../demo/kiosk.js';
import {sitesOf} from '../device/sites.js';
import {codeIn} from '../world/mailbox.js';
import faceRoutes from './faces.js';
import fontRoutes from './fonts.js';

const PAGE = fileURLToPath(new URL('page', import.meta.url));
const WEB = fileURLToPath(new URL('../../web', import.meta.url));
const LOOPBACK = ['localhost', '127.0.0.1'];

const showBuildError = ({message}) =>
  `Object.assign(document.getElementById('root'), ${JSON.stringify({
    className: 'build-error',
    textContent: message,
  })});`;

/**
 * Serves the preview at `/`, the app alone at `/app`, and the API at every
 * other path, so that the browser sees one origin.
 *
 * @param {object} parts
 * @param {() => Promise<string>} parts.bundle the app's code
 * @param {string} [parts.bundleCaching] its Cache-Control, if it never changes
 * @param {() => number} [parts.version] changes when that code does
 * @param {() => {url, ctx, mail}} parts.api asked anew each time: the API
 *   needs this server's address to start, and a reset replaces it
 * @param {object} [parts.apiHeaders] added to all that is passed on to the API
 * @param {() => Promise<Array<{name, email, label}>>} parts.logins
 * @param {() => Promise<void>} parts.reset
 */
export async function startPreview({
  port = 0,
  bundle,
  bundleCaching = 'no-store',
  version,
  api,
  apiHeaders = {},
  logins,
  reset,
}) {
  const app = Fastify({forceCloseConnections: true});

  // Sign-in codes are served here, so another site mustn't reach in by pointing its name at loopback.
  app.addHook('onRequest', async (request, reply) => {
    if (!LOOPBACK.includes(request.hostname)) {
      return reply.code(403).send('Open the preview at localhost.');
    }
  });

  app.register(serveFiles, {root: PAGE, prefix: '/preview/'});
  app.register(faceRoutes, {prefix: '/preview/faces'});
  app.register(fontRoutes, {prefix: '/preview/fonts'});
  app.get('/', (request, reply) => reply.sendFile('index.html'));
  app.get('/preview/web.css', (request, reply) =>
    reply.sendFile('app.css', WEB),
  );
  app.get('/app/icon.svg', (request, reply) =>
    reply.sendFile('public/icon.svg', WEB),
  );
  app.get('/app', (request, reply) => reply.sendFile('app.html'));

  app.get('/preview/bundle.js', async (request, reply) => {
    reply.type('text/javascript').header('cache-control', bundleCaching);
    return bundle().catch(showBuildError);
  });
  app.get('/preview/sites', ({query}) =>
    sitesOf(api().ctx.store, query.userId),
  );
  app.get('/preview/state', async () => {
    const sent = api().mail;
    const {to, subject, text} = sent.at(-1) ?? {};
    return {
      version: version?.(),
      logins: await logins(),
      mail: to && {id: sent.length, to, subject, text, code: codeIn({subject})},
    };
  });
  app.put('/preview/kiosk', () => makeDemoKiosk(api().ctx));
  app.delete('/preview/data', async (request, reply) => {
    await reset();
    return reply.code(204).send();
  });

  app.register(proxy, {
    upstream: '',
    routes: ['/*'],
    websocket: true,
    // A retry would hide a failure from the app.
    retryMethods: [],
    replyOptions: {
      getUpstream: () => api().url,
      // The preview's phone counts as a phone, and a phone sends no `Origin`.
      rewriteRequestHeaders: (request, {origin, ...headers}) => ({
        ...headers,
        ...apiHeaders,
      }),
    },
    wsClientOptions: {rewriteRequestHeaders: () => apiHeaders},
  });

  await app.listen({host: '127.0.0.1', port});
  // Passkeys need a host name, and take no IP address.
  const url = `http://localhost:${app.server.address().port}`;
  return {url, close: () => app.close()};
}
