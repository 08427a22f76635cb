import helmet from '@fastify/helmet';
import {Refusal} from '@punchwell/rules/refusal';
import Fastify from 'fastify';
import {BODY_LIMIT_KB, readBodies} from './bodies.js';
import {proxyTest} from './https.js';
import {languageOf} from './language.js';
import {sendRefusal, toRefusal} from './refusals.js';
import {requireResponseSchemas} from './responses.js';
import {compileValidator} from './validation.js';

const refuseAs = code => (request, reply) =>
  sendRefusal(
    reply,
    new Refusal(code),
    languageOf(request.headers['accept-language']),
  );

/** Fastify with everything that all routes share, and no routes. */
export function createHttp({settings, tls, log, clock, isSecure}) {
  const app = Fastify({
    https: tls,
    trustProxy: settings.TRUST_PROXY ? proxyTest(settings) : false,
    routerOptions: {ignoreTrailingSlash: true},
    loggerInstance: log,
    bodyLimit: BODY_LIMIT_KB * 1024,
    requestTimeout: 120_000,
    // Jobs at start take as long as the data needs.
    pluginTimeout: 0,
    return503OnClosing: false,
    frameworkErrors: (error, request, reply) =>
      refuseAs('not_found')(request, reply),
  });

  app.decorateRequest('arrivedAt', null);
  app.decorateRequest('language', {
    getter() {
      return languageOf(this.headers['accept-language']);
    },
  });
  app.setValidatorCompiler(compileValidator);
  requireResponseSchemas(app);
  app.setNotFoundHandler(refuseAs('route_unknown'));
  app.setErrorHandler((error, request, reply) =>
    sendRefusal(reply, toRefusal(error, request.log), request.language),
  );

  app.register(helmet);
  app.addHook('onRequest', async (request, reply) => {
    // Before anything that may have to wait for the database.
    request.arrivedAt = clock.now();
    reply.header('cache-control', 'no-store');
    reply.header('server-time', request.arrivedAt);
    if (!isSecure(request.raw) && !request.routeOptions.config.allowPlainHttp) {
      throw new Refusal('https_required');
    }
  });
  readBodies(app);

  // A connection that was busy when closing began would otherwise idle on, and hold the server open.
  let isClosing = false;
  app.addHook('preClose', async () => void (isClosing = true));
  app.addHook('onResponse', async request => {
    if (isClosing) request.raw.socket.end?.();
  });
  return app;
}
