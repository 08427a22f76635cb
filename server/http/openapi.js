import {STATUS_CODES} from 'node:http';
import swagger from '@fastify/swagger';
import {PERMISSIONS, ROLES, rolesThatCan} from '@punchwell/rules/access';
import {anyObject} from './responses.js';
import {takesUpload} from './validation.js';

const FORMATS = {
  id: 'uuid',
  instant: 'date-time',
  date: 'date',
  email: 'idn-email',
  timeOfDay: 'time-of-day',
  zone: 'time-zone',
  code: 'six-digits',
};

const FILE = {type: 'string', format: 'binary'};

const mapValues = (object, change) =>
  Object.fromEntries(
    Object.entries(object).map(([key, value]) => [key, change(value, key)]),
  );

/** One of our schemas in standard JSON Schema, which has no `kind`, `upload` or `nullable`. */
function standard({kind, upload, nullable, properties, items, ...part}) {
  if (upload) return FILE;
  // Unknown fields in a request are ignored, and a later release may add fields to an answer.
  if (part.additionalProperties === false) delete part.additionalProperties;
  return {
    ...part,
    ...(nullable && {type: [part.type, 'null']}),
    ...(FORMATS[kind] && {format: FORMATS[kind]}),
    ...(properties && {properties: mapValues(properties, standard)}),
    ...(items && {items: standard(items)}),
  };
}

function whoMayCall({access = 'user'} = {}) {
  if (access === 'public') return {security: []};
  if (access === 'kiosk') return {'x-roles': ['kiosk']};
  return {'x-roles': access in PERMISSIONS ? rolesThatCan(access) : ROLES};
}

function describeRoute({schema, route}) {
  const {params, querystring, body, response} = schema;
  return {
    schema: {
      ...schema,
      ...whoMayCall(route.config),
      ...(body && takesUpload(body) && {consumes: ['multipart/form-data']}),
      ...mapValues({params, querystring, body}, part => part && standard(part)),
      response: mapValues(response, (part, status) => ({
        ...standard(part),
        'x-response-description': STATUS_CODES[status] ?? 'Refused',
      })),
    },
  };
}

/** Moves each schema that has a title into `components`, and refers to it there. */
function shareNamedSchemas({openapiObject: {paths, components, ...rest}}) {
  const schemas = {};
  function share(key, part) {
    if (typeof part?.title !== 'string') return part;
    schemas[part.title] = {...part, type: 'object'};
    const shared = {$ref: `#/components/schemas/${part.title}`};
    return part.type === 'object' ? shared : {anyOf: [shared, {type: 'null'}]};
  }
  return {
    ...rest,
    paths: JSON.parse(JSON.stringify(paths), share),
    components: {...components, schemas},
  };
}

/** Notes every route that is added after it, for the API's description. */
export const collectRoutes = app =>
  app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: {title: 'Punchwell', version: '1'},
      components: {securitySchemes: {token: {type: 'http', scheme: 'bearer'}}},
      security: [{token: []}],
    },
    transform: describeRoute,
    transformObject: shareNamedSchemas,
  });

export async function openApiRoutes(app) {
  app.get(
    '/openapi.json',
    {
      config: {access: 'public'},
      schema: {
        summary: 'Describes this API in OpenAPI 3.1',
        tags: ['Operations'],
        response: {200: anyObject},
      },
    },
    async () => app.swagger(),
  );
}
