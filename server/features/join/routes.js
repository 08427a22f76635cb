import {media} from '../../http/responses.js';
import {sendJoinPage} from './page.js';
import {makePoster} from './poster.js';

export default async function joinRoutes(app, {ctx}) {
  // Each language's poster is the same for everyone, so it is made once.
  const posters = {};

  app.get(
    '/join',
    {
      config: {access: 'public'},
      schema: {
        summary: 'Where invitations lead: to the phone app or the browser',
        tags: ['Web pages'],
        response: {200: media('text/html')},
      },
    },
    (request, reply) => sendJoinPage(ctx, request, reply),
  );

  app.get(
    '/join/poster',
    {
      config: {access: 'managePeople'},
      schema: {
        summary: 'Gives a page to print, with the QR code of /join',
        tags: ['People and sites'],
        response: {200: media('application/pdf')},
      },
    },
    async ({language}, reply) => {
      posters[language] ??= await makePoster(ctx, language);
      return reply
        .type('application/pdf')
        .header('content-disposition', 'attachment; filename="punchwell.pdf"')
        .send(posters[language]);
    },
  );
}
