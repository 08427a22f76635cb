import {ROLES} from '@punchwell/rules/access';
import {LANGUAGES, LIMITS} from '@punchwell/rules/limits';
import {HOLDERS_BODY_BYTES} from '../../http/bodies.js';
import {
  boolean,
  clientId,
  code,
  email,
  holderChanges,
  id,
  idParams,
  integer,
  line,
  list,
  nullable,
  number,
  object,
  oneOf,
} from '../../http/schemas.js';
import {SHAPES} from '../../http/shapes.js';
import {OWN_RULES} from '../../http/shapes/team.js';
import {confirmOwnAddress} from './addresses.js';
import importRoutes from './import/routes.js';
import {addPerson, changePerson, listPeople} from './people.js';
import {addSite, changeSite, listSites} from './sites.js';

const tags = ['People and sites'];

const optionalLine = limits => nullable(line({min: 0, ...limits}));

const PERSON_OPTIONS = {
  email: nullable(email),
  name: line(LIMITS.name),
  firstName: optionalLine(LIMITS.name),
  lastName: optionalLine(LIMITS.name),
  payrollId: optionalLine(LIMITS.payrollId),
  role: oneOf(ROLES),
  siteIds: list(id, LIMITS.siteIds),
  ...OWN_RULES,
  jobIds: list(id, LIMITS.jobIds),
  faceCheck: boolean,
  headTurn: boolean,
  active: boolean,
};

const SITE = {
  name: line(LIMITS.name),
  lat: number(LIMITS.lat),
  lng: number(LIMITS.lng),
  radiusM: integer(LIMITS.radiusM),
};

export default async function teamRoutes(app, {ctx}) {
  app.register(importRoutes, {ctx});

  app.get(
    '/people',
    {
      config: {access: 'seePeople'},
      schema: {
        summary: 'Lists everyone, deactivated people included',
        tags,
        response: {200: object({users: list(SHAPES.users)})},
      },
    },
    async ({user}) => ({users: await listPeople(ctx, user)}),
  );

  app.post(
    '/people',
    {
      config: {access: 'managePeople'},
      schema: {
        summary: 'Issues an account and mails an invitation',
        description:
          'It needs a `name`, or the `firstName` and `lastName` that payroll knows, or all three. `locale` is the invitation’s language, and by default the caller’s. An employee may have no `email`, and then uses a kiosk.',
        tags,
        body: object(
          {},
          {...PERSON_OPTIONS, locale: oneOf(LANGUAGES), clientId},
        ),
        response: {201: SHAPES.users},
      },
    },
    async (request, reply) =>
      reply.code(201).send(await addPerson(ctx, request, request.body)),
  );

  app.patch(
    '/people/:id',
    {
      config: {access: 'runPayroll'},
      schema: {
        summary: 'Changes, deactivates or reactivates a person',
        description:
          'A bookkeeper may change only `payrollId`. Deactivating clocks them out. That signs them out everywhere. So does giving, changing or clearing their `email`, which also erases their face data. One’s own new address is only mailed a code, for `POST /me/email/verify`. Once they have hours, a change to `hourly` or `ruleSet` applies from next week. `was` holds the values that are being replaced: if someone has changed one since, the answer is `changed_meanwhile`.',
        tags,
        params: idParams,
        body: object({}, {...PERSON_OPTIONS, was: object({}, PERSON_OPTIONS)}),
        response: {200: SHAPES.users},
      },
    },
    request => changePerson(ctx, request, request.params.id, request.body),
  );

  app.post(
    '/me/email/verify',
    {
      schema: {
        summary:
          'Moves one’s own account to a new address, with the code mailed there',
        tags,
        body: object({email, code}),
        response: {200: SHAPES.users},
      },
    },
    request => confirmOwnAddress(ctx, request, request.body),
  );

  app.get(
    '/sites',
    {
      schema: {
        summary: 'Lists the work sites, retired ones included',
        tags,
        response: {200: object({sites: list(SHAPES.sites)})},
      },
    },
    async ({user}) => ({sites: await listSites(ctx, user)}),
  );

  app.post(
    '/sites',
    {
      config: {access: 'manageSites'},
      bodyLimit: HOLDERS_BODY_BYTES,
      schema: {
        summary: 'Adds a work site, and gives it to the people in `giveTo`',
        tags,
        body: object(SITE, {giveTo: holderChanges.giveTo, clientId}),
        response: {201: SHAPES.sites},
      },
    },
    async ({user, body}, reply) =>
      reply.code(201).send(await addSite(ctx, user, body)),
  );

  app.patch(
    '/sites/:id',
    {
      config: {access: 'manageSites'},
      bodyLimit: HOLDERS_BODY_BYTES,
      schema: {
        summary:
          'Changes, retires or restores a work site, or changes who works there',
        description:
          'Nobody can clock in at a retired site. Its hours stay. `was` works as it does for a person.',
        tags,
        params: idParams,
        body: object(
          {},
          {...SITE, retired: boolean, ...holderChanges, was: object({}, SITE)},
        ),
        response: {200: SHAPES.sites},
      },
    },
    ({user, params, body}) => changeSite(ctx, user, params.id, body),
  );
}
