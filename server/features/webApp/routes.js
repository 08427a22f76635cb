import {access} from 'node:fs/promises';
import {join, resolve} from 'node:path';
import serveFiles from '@fastify/static';
import {Refusal} from '@punchwell/rules/refusal';
import {media} from '../../http/responses.js';
import {compilePages} from '../../pages/compile.js';

// react-native-web adds an empty style element, and fills it through the CSS object model.
const EMPTY_TEXT = "'sha256-47DEQpj8HBSa+/TImW+5JCeuQeRkm5NMpJWZG3hSuFU='";

const CONTENT_POLICY = [
  "default-src 'none'",
  "script-src 'self'",
  `style-src 'self' ${EMPTY_TEXT}`,
  "img-src 'self' data:",
  "font-src 'self'",
  "connect-src 'self'",
  "manifest-src 'self'",
  "base-uri 'none'",
  "form-action 'none'",
  "frame-ancestors 'none'",
].join('; ');

const HEADERS = {
  'content-security-policy': CONTENT_POLICY,
  'permissions-policy': 'camera=(self), geolocation=(self), microphone=()',
  vary: 'accept-encoding',
  // The worker lies in /app/, and must also answer for /app itself.
  'service-worker-allowed': '/app',
};

const FOR_GOOD = 'public, max-age=31536000, immutable';
// A screen's address has no dot.
const FILE = /^(assets\/)?[\w-]+\.\w+$/;

const sendPage = compilePages('auth.notBuilt', {
  notBuilt: `
{{#> layout heading=(t 'title') path='/app'}}
  <h1>{{t 'title'}}</h1>
  <p>{{t 'text'}}</p>
  <section class="card"><p>{{t 'operator'}}</p><p><code>npm run build:web</code></p></section>
{{/layout}}`,
});

const route = summary => ({
  config: {access: 'public', unlimited: true},
  schema: {
    summary,
    tags: ['Web pages'],
    response: {200: media('text/html'), 503: media('text/html')},
  },
});

/** The app for browsers, as `npm run build:web` left it in WEB_APP_DIR. */
export default async function webAppRoutes(app, {ctx}) {
  const root = resolve(ctx.settings.WEB_APP_DIR);
  await app.register(serveFiles, {
    root,
    serve: false,
    preCompressed: true,
    cacheControl: false,
    suppressWarning: true,
  });

  const has = name =>
    access(join(root, name)).then(
      () => true,
      () => false,
    );

  async function send(request, reply) {
    const path = request.params['*'] ?? '';
    const name = FILE.test(path) ? path : 'index.html';
    if (await has(name)) {
      const life = name.startsWith('assets/') ? FOR_GOOD : 'no-cache';
      return reply.headers({...HEADERS, 'cache-control': life}).sendFile(name);
    }
    if (name !== 'index.html') throw new Refusal('route_unknown');
    return sendPage(reply.code(503), {page: 'notBuilt'});
  }

  app.get('/app', route('The app, for a browser'), send);
  app.get('/app/*', route('One of its screens or files'), send);
}
