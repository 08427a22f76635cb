import {LIMITS} from '@punchwell/rules/limits';
import {HOLDERS_BODY_BYTES} from '../../http/bodies.js';
import {
  boolean,
  clientId,
  holderChanges,
  idParams,
  line,
  list,
  object,
} from '../../http/schemas.js';
import {SHAPES} from '../../http/shapes.js';
import {addJob, changeJob, listJobs} from './jobs.js';

const tags = ['Jobs'];
const config = {access: 'managePeople'};
const name = line(LIMITS.name);

export default async function jobRoutes(app, {ctx}) {
  app.get(
    '/jobs',
    {
      schema: {
        summary: 'Lists the jobs, retired ones included',
        tags,
        response: {200: object({jobs: list(SHAPES.jobs)})},
      },
    },
    async ({user}) => ({jobs: await listJobs(ctx, user)}),
  );

  app.post(
    '/jobs',
    {
      config,
      bodyLimit: HOLDERS_BODY_BYTES,
      schema: {
        summary: 'Names a job, and gives it to the people in `giveTo`',
        tags,
        body: object({name}, {...holderChanges, clientId}),
        response: {201: SHAPES.jobs},
      },
    },
    async ({user, body}, reply) =>
      reply.code(201).send(await addJob(ctx, user, body)),
  );

  app.patch(
    '/jobs/:id',
    {
      config,
      bodyLimit: HOLDERS_BODY_BYTES,
      schema: {
        summary: 'Renames, retires or restores a job, or changes who has it',
        description:
          'No new entry or shift takes a retired job. Its hours stay, and so do its people, for when it is restored.',
        tags,
        params: idParams,
        body: object({}, {name, retired: boolean, ...holderChanges}),
        response: {200: SHAPES.jobs},
      },
    },
    ({user, params, body}) => changeJob(ctx, user, params.id, body),
  );
}
