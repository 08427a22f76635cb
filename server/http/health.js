import {Refusal} from '@punchwell/rules/refusal';
import {object, oneOf} from './schemas.js';

export default async function healthRoutes(app, {ctx}) {
  app.get(
    '/health',
    {
      // A load balancer asks directly, and the answer holds nothing private.
      config: {access: 'public', unlimited: true, allowPlainHttp: true},
      logLevel: ctx.log.level === 'info' ? 'warn' : undefined,
      schema: {
        summary: 'Answers 200 once the database and the face matcher are ready',
        tags: ['Operations'],
        response: {200: object({status: oneOf(['ok'])})},
      },
    },
    async () => {
      const database = await ctx.store.ping().then(
        () => true,
        () => false,
      );
      const parts = {database, faceMatcher: ctx.faceMatcher.isReady()};
      if (!parts.database || !parts.faceMatcher) {
        throw new Refusal('not_ready', parts);
      }
      return {status: 'ok'};
    },
  );
}
