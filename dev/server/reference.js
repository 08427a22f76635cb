import {ROLES} from '@punchwell/rules/access';
import {REFUSALS} from '@punchwell/rules/refusal';
import {groupBy} from '@punchwell/rules/totals';
import {format} from 'prettier';
import {buildWithStandIns} from './standIns.js';

export const REFERENCE_FILE = new URL('../../docs/api.md', import.meta.url);

const INTRODUCTION = `# API reference

Start with [Using the API](api-guide.md), which has a worked example, the conventions and the live events. \`npm run docs:api\` generates this page from the refusal table and the OpenAPI description, which every server gives at \`GET /openapi.json\`.

Send the token from signing in as \`Authorization: Bearer TOKEN\`.`;

const JSON_TYPE = 'application/json';

const TYPE_NAMES = {
  uuid: 'id',
  'date-time': 'time',
  'idn-email': 'email',
  'time-of-day': 'time of day, `HH:MM`',
  'time-zone': 'time zone',
  'six-digits': 'six digits',
  binary: 'file',
  string: 'text',
};

const quoted = text => `\`${text}\``;

const table = (head, rows) =>
  [head, head.map(() => '---'), ...rows]
    .map(cells => `| ${cells.join(' | ')} |`)
    .join('\n');

function linkTo($ref) {
  const name = $ref.split('/').at(-1);
  return `[${name}](#${name.toLowerCase()}-record)`;
}

function describe(part) {
  if (part.$ref) return linkTo(part.$ref);
  if (part.anyOf) return part.anyOf.map(describe).join(' or ');
  if (part.enum) return part.enum.map(quoted).join(', ');
  const [type, orNull] = [part.type].flat();
  const kind = part.format ?? type;
  const fields = part.properties && Object.keys(part.properties).join(', ');
  return [
    part.items ? `list of ${describe(part.items)}` : (TYPE_NAMES[kind] ?? kind),
    fields && quoted(`{${fields}}`),
    part.minimum !== undefined && `from ${part.minimum}`,
    part.maximum !== undefined && `up to ${part.maximum}`,
    part.maxLength && `up to ${part.maxLength} characters`,
    part.maxItems && `(${part.maxItems} at most)`,
    orNull && 'or null',
  ]
    .filter(Boolean)
    .join(' ');
}

/** An object's fields as `{name, schema, required}`, with those of inner objects by their path. */
const fieldsOf = ({properties = {}, required = []} = {}, prefix = '') =>
  Object.entries(properties).flatMap(([name, schema]) =>
    schema.type === 'object' &&
    schema.properties &&
    !schema.additionalProperties
      ? fieldsOf(schema, `${prefix}${name}.`)
      : {name: prefix + name, schema, required: required.includes(name)},
  );

function fieldTable(title, fields, lastColumn = 'Required') {
  const rows = fields.map(({name, schema, required}) => [
    quoted(name),
    describe(schema),
    required ? 'yes' : '',
  ]);
  return rows.length > 0 ? [table([title, 'Type', lastColumn], rows)] : [];
}

const answerTable = (title, schema) =>
  fieldTable(title, fieldsOf(schema), 'Always');

function answerBlocks(statuses, content) {
  const answers = `Answers ${statuses.join(' or ')}`;
  if (!content) return [`${answers}.`];
  const {schema = {}} = content[JSON_TYPE] ?? {};
  if (schema.properties) return answerTable(answers, schema);
  const what =
    schema.type || schema.$ref
      ? describe(schema)
      : Object.keys(content).map(quoted).join(' or ');
  return [`${answers}: ${what}.`];
}

function answersOf({responses}) {
  const statuses = Object.keys(responses).filter(Number);
  const contentOf = status => responses[status].content;
  const alike = groupBy(statuses, status => JSON.stringify(contentOf(status)));
  return [...alike.values()].flatMap(same =>
    answerBlocks(same, contentOf(same[0])),
  );
}

function whoMayCall({'x-roles': roles}) {
  if (!roles) return 'Needs no token.';
  if (roles.length === ROLES.length) return 'For anyone signed in.';
  const plurals = roles.map(role => `${role}s`);
  return `For ${new Intl.ListFormat('en-GB').format(plurals)}.`;
}

function routeSection(route) {
  const {name, summary, description, parameters = [], requestBody} = route;
  const [body] = Object.values(requestBody?.content ?? {});
  const query = parameters.filter(parameter => parameter.in === 'query');
  return [
    `### ${quoted(name)}`,
    [`${summary}.`, description, whoMayCall(route)].join(' '),
    ...fieldTable('Query', query),
    ...fieldTable('Body', fieldsOf(body?.schema)),
    ...answersOf(route),
  ];
}

const routesIn = paths =>
  Object.entries(paths).flatMap(([path, methods]) =>
    Object.entries(methods).map(([method, route]) => ({
      ...route,
      name: `${method.toUpperCase()} ${path.replace(/\{(\w+)\}/g, ':$1')}`,
    })),
  );

const recordSections = schemas =>
  Object.keys(schemas)
    .sort()
    .flatMap(name => [
      `### ${name} record`,
      ...answerTable('Field', schemas[name]),
    ]);

const refusalRows = () =>
  Object.entries(REFUSALS)
    .filter(([, {status}]) => status > 0)
    .sort(([, a], [, b]) => a.status - b.status)
    .map(([code, {status, sentAs, en}]) => [
      status,
      quoted(sentAs ?? code),
      en.replace(/\{\{(\w+).*?\}\}/g, '`$1`'),
    ]);

/** What `GET /openapi.json` answers. */
export async function fetchOpenApi() {
  const app = buildWithStandIns();
  const response = await app.inject('/openapi.json');
  await app.close();
  return response.json();
}

/** The whole reference, in Markdown. */
export async function apiReference() {
  const {paths, components} = await fetchOpenApi();
  const byTag = groupBy(routesIn(paths), route => route.tags[0]);
  const blocks = [
    INTRODUCTION,
    ...[...byTag].flatMap(([tag, routes]) => [
      `## ${tag}`,
      ...routes.flatMap(routeSection),
    ]),
    '## Records',
    ...recordSections(components.schemas),
    '## Refusals',
    table(['Status', 'Code', 'Message'], refusalRows()),
  ];
  return format(blocks.join('\n\n'), {parser: 'markdown'});
}
