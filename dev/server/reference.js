import {REFUSALS} from '@punchwell/rules/refusal';
import {format} from 'prettier';
import {listRoutes} from './routeList.js';

export const REFERENCE_FILE = new URL('../../docs/api.md', import.meta.url);

const INTRODUCTION = `# API

Generated from the route schemas and the refusal table by \`npm run docs:api\`.

- Bodies are JSON, or multipart where there is a file. Unknown fields are ignored, and text is trimmed.
- An optional field may be left out, null or, in an address, empty. In a PATCH, null clears a note, and is refused where a value is needed.
- A time is ISO 8601 with an offset, and comes back in UTC. A date is \`YYYY-MM-DD\`.
- Send the token from signing in as \`Authorization: Bearer TOKEN\`.
- A route that creates or changes a record answers with that record.
- A refusal is \`{code, message, details}\`. The message follows \`Accept-Language\` (English or Spanish), and \`details.field\` names the input at fault.
- [Deploying](deploying.md#limits) lists the limits on sizes and rates.

## Live events

Connect with socket.io, with \`transports: ['websocket']\` and \`auth: {token}\`. An event about a person goes to them and to their organisation's managers. Missed events aren't replayed, so call \`GET /sync\` on every connect.

| Event | Carries |
|---|---|
| \`entry:changed\` | the entry |
| \`position:changed\` | \`{userId, position}\`, with null once the position is gone |
| \`records:changed\` | nothing: call \`GET /sync\`. It also stands for a change to many entries at once |
| \`session:ended\` | \`{code}\`, one of the 401 refusals, just before the server closes the socket |`;

const WHO = {
  public: 'Needs no token.',
  user: 'For anyone signed in.',
  manager: 'For managers.',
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
  [`${schema.summary}.`, schema.description, WHO[access]].join(' '),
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
