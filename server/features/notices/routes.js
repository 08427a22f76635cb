import {MINUTE_MS} from '@punchwell/rules/calendar';
import {MAIL_TOPICS} from '@punchwell/rules/mail';
import {media} from '../../http/responses.js';
import {id, object, oneOf, text} from '../../http/schemas.js';
import {compilePages, languageOf} from '../../pages/compile.js';
import {translator} from '../../translations/index.js';
import {mailNotices} from './sending.js';
import {STOP_PATH, addresseeOf, stopMail} from './stopping.js';
import {mailWaiting} from './waitingMail.js';

const sendPage = compilePages('notices.stop', {
  stop: `
{{#> layout}}
  <h1>{{heading}}</h1>
  {{#if topic}}<p class="card">{{t topic}}</p>{{/if}}
  {{#if asks}}<form method="post"><button>{{t 'link'}}</button></form>{{/if}}
  <p class="quiet small">{{t 'settings'}}</p>
{{/layout}}`,
});

function show(reply, step, topic) {
  const heading = translator(languageOf(reply.request))(`notices.stop.${step}`);
  return sendPage(reply, {page: 'stop', heading, topic, asks: step === 'ask'});
}

const route = summary => ({
  config: {access: 'public'},
  schema: {
    summary,
    tags: ['Web pages'],
    querystring: object(
      {person: id, topic: oneOf(MAIL_TOPICS), key: text({max: 100})},
      {lang: text({max: 10})},
    ),
    response: {200: media('text/html')},
  },
  errorHandler(error, request, reply) {
    const status = error.status ?? error.statusCode;
    if (![400, 404].includes(status)) throw error;
    return show(reply.code(status), 'expired');
  },
});

export default async function noticeRoutes(app, {ctx}) {
  ctx.jobs.every('mail notices', MINUTE_MS, () => mailNotices(ctx));
  ctx.jobs.every('mail what waits', 10 * MINUTE_MS, () => mailWaiting(ctx));

  // Mail scanners open links, so opening this one changes nothing.
  app.get(
    STOP_PATH,
    route('Asks whether to stop the kind of mail that this link came in'),
    async ({query}, reply) => {
      const person = await addresseeOf(ctx, query);
      return show(reply, person[query.topic] ? 'ask' : 'done', query.topic);
    },
  );

  app.post(
    STOP_PATH,
    route('Stops that kind of mail. It is also the one-click unsubscribe'),
    async ({query}, reply) => {
      await stopMail(ctx, query);
      return show(reply, 'done', query.topic);
    },
  );
}
