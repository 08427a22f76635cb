import {HOUR_MS, MINUTE_MS, addMs} from '@punchwell/rules/calendar';
import {
  fileAccessChanges,
  forgetAccessChanges,
} from '../../accounts/accessChanges.js';
import {SESSION_LIFE_MS} from '../../accounts/sessions.js';
import {nothing, string} from '../../http/responses.js';
import {list, object} from '../../http/schemas.js';
import {holderOf} from '../../record/receipts.js';
import {fileClosings} from '../../record/filedClosings.js';
import {beat, noticeRestore} from './heartbeat.js';
import kioskRoutes from './kioskRoutes.js';
import {missingPunches, recoverPunches} from './recoverPunches.js';
import {redoAccessChanges} from './redoAccess.js';
import {redoClosings} from './redoClosings.js';
import {missingBody, recoverBody} from './schemas.js';

const tags = ['Clock'];
const config = {allowDeactivated: true};

// In any backup, these sessions have expired by now.
const forgetOldSignOuts = ctx =>
  forgetAccessChanges(ctx, {
    kind: 'sessions',
    at: {lt: addMs(ctx.clock.now(), -SESSION_LIFE_MS)},
  });

export default async function restoreRoutes(app, {ctx}) {
  app.register(kioskRoutes, {ctx});
  const {jobs} = ctx;
  jobs.atStart('notice a restore', () => noticeRestore(ctx));
  jobs.atStart('redo access changes', () => redoAccessChanges(ctx));
  jobs.atStart('redo closings', () => redoClosings(ctx));
  jobs.every('heartbeat', MINUTE_MS, () => beat(ctx));
  jobs.every('file access changes', MINUTE_MS, () => fileAccessChanges(ctx));
  jobs.every('file closings', MINUTE_MS, () => fileClosings(ctx));
  jobs.every('forget old sign-outs', HOUR_MS, () => forgetOldSignOuts(ctx));

  app.post(
    '/punches/missing',
    {
      config,
      schema: {
        summary: 'Says which of your punches a restore has lost',
        description:
          'A receipt that has your `holder` but was given to another account is yours too: the restore lost that account.',
        tags,
        body: missingBody,
        response: {200: object({missing: list(string), holder: string})},
      },
    },
    async ({user, body}) => ({
      missing: await missingPunches(ctx.store, user, body.clientIds),
      holder: holderOf(ctx, user),
    }),
  );

  app.post(
    '/punches/recover',
    {
      config,
      schema: {
        summary: 'Puts back lost punches from a receipt',
        description:
          'A punch that says `withReceipt` is answered with one. An entry’s last receipt brings back all of it; send the oldest entry’s first. A punch that isn’t lost is left alone.',
        tags,
        body: recoverBody,
        response: {204: nothing},
      },
    },
    async ({user, body}, reply) => {
      await recoverPunches(ctx, user, body.sealed);
      return reply.code(204).send();
    },
  );
}
