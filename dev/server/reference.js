import {rolesThatCan} from '@punchwell/rules/access';
import {REFUSALS} from '@punchwell/rules/refusal';
import {format} from 'prettier';
import {listRoutes} from './routeList.js';

export const REFERENCE_FILE = new URL('../../docs/api.md', import.meta.url);

const INTRODUCTION = `# API reference

Start with [Using the API](api-guide.md), which has a worked example, the conventions and the live events. This page is generated from the route schemas and the refusal table by \`npm run docs:api\`.

Send the token from signing in as \`Authorization: Bearer TOKEN\`.`;

const WHO = {
  public: 'Needs no token.',
  user: 'For anyone signed in.',
};

const KIND_NAMES = {
  instant: 'time',
  zone: 'time zone',
  code: 'six digits',
  line: 'text',
  string: 'text',
};

const quoted = text => `\`${text}\``;

const table = (head, rows) =>
  [head, head.map(() => '---'), ...rows]
    .map(cells => `| ${cells.join(' | ')} |`)
    .join('\n');

function describe(part) {
  if (part.upload) return 'file';
  if (part.enum) return part.enum.map(quoted).join(', ');
  const kind = part.kind ?? part.type;
  const fields = part.properties && Object.keys(part.properties).join(', ');
  return [
    part.items ? `list of ${describe(part.items)}` : (KIND_NAMES[kind] ?? kind),
    fields && quoted(`{${fields}}`),
    part.minimum !== undefined && `from ${part.minimum}`,
    part.maximum !== undefined && `up to ${part.maximum}`,
    part.maxLength && `up to ${part.maxLength} characters`,
    part.maxItems && `(${part.maxItems} at most)`,
    part.nullable && 'or null',
  ]
    .filter(Boolean)
    .join(' ');
}

function fieldTable(title, {properties = {}, required = []} = {}) {
  const rows = Object.entries(properties).map(([name, part]) => [
    quoted(name),
    describe(part),
    required.includes(name) ? 'yes' : '',
  ]);
  return rows.length > 0 ? [table([title, 'Type', 'Required'], rows)] : [];
}

const routeSection = ({name, access, schema}) => [
  `### ${quoted(name)}`,
  [
    `${schema.summary}.`,
    schema.description,
    WHO[access] ??
      `For ${rolesThatCan(access)
        .map(role => `${role}s`)
        .join(', ')}.`,
  ].join(' '),
  ...fieldTable('Query', schema.querystring),
  ...fieldTable('Body', schema.body),
];

const refusalRows = () =>
  Object.entries(REFUSALS)
    .filter(([, {status}]) => status > 0)
    .sort(([, a], [, b]) => a.status - b.status)
    .map(([code, {status, en}]) => [
      status,
      quoted(code),
      en.replace(/\{\{(\w+).*?\}\}/g, '`$1`'),
    ]);

/** The whole reference, in Markdown. */
export async function apiReference() {
  const routes = await listRoutes();
  const tagOf = route => route.schema.tags[0];
  const blocks = [
    INTRODUCTION,
    ...[...new Set(routes.map(tagOf))].flatMap(tag => [
      `## ${tag}`,
      ...routes.filter(route => tagOf(route) === tag).flatMap(routeSection),
    ]),
    '## Refusals',
    table(['Status', 'Code', 'Message'], refusalRows()),
  ];
  return format(blocks.join('\n\n'), {parser: 'markdown'});
}
