import assert from 'node:assert/strict';
import {test} from 'node:test';
import {listRoutes} from '../../../dev/server/routeList.js';
import {KINDS} from '../../http/kinds.js';
import {languageOf} from '../../http/language.js';
import {object} from '../../http/schemas.js';
import {compileValidator} from '../../http/validation.js';
import {ok, refused, useTestServer} from '../support/index.js';

const server = useTestServer();

// Normalising has to sort these, which takes time that grows with the square of their number.
const marks = count => '\u0301'.repeat(count / 2) + '\u0316'.repeat(count / 2);

/** Every field of a schema, at any depth, as `[name, part]`. */
const fieldsIn = (name, part) => [
  [name, part],
  ...(part.items ? fieldsIn(name, part.items) : []),
  ...Object.entries(part.properties ?? {}).flatMap(([inner, each]) =>
    fieldsIn(`${name} ${inner}`, each),
  ),
];

const FIELDS = (await listRoutes()).flatMap(({name, schema}) =>
  [schema.params, schema.querystring, schema.body]
    .filter(Boolean)
    .flatMap(part => fieldsIn(name, part)),
);

test('every list that a route takes has a largest size', () => {
  const isEndless = ([, part]) => part.items && !part.maxItems;
  assert.deepEqual(FIELDS.filter(isEndless), []);
});

test('every text field of every route refuses an overlong value without cleaning it', t => {
  const cleaners = Object.keys(KINDS).map(kind => t.mock.method(KINDS, kind));
  const texts = FIELDS.filter(([, part]) => part.type === 'string');
  assert.ok(texts.length > 100);
  for (const [name, part] of texts) {
    const validate = compileValidator({
      schema: object({part}),
      httpPart: 'body',
    });
    const overlong = 'a'.repeat(5 * (part.maxLength ?? 1000));
    assert.ok(validate({part: overlong}).error, name);
  }
  assert.deepEqual(
    cleaners.flatMap(({mock}) => mock.calls),
    [],
  );
});

test('a heap of accents is refused without being normalised, whether or not it is too long', async t => {
  const {employee} = await server.createTeam();
  const {mock} = t.mock.method(String.prototype, 'normalize');
  const askForCode = email =>
    server.anonymous.post('/auth/code/request', {email});
  await refused(askForCode(`a${marks(32_000)}@example.com`), 'field_too_long');
  await refused(askForCode(`a${marks(200)}@example.com`), 'email_invalid');
  const sickDay = {date: '2027-03-01', note: `a${marks(3000)}`};
  await refused(employee.post('/sick-days', sickDay), 'field_not_text');
  assert.equal(mock.callCount(), 0);
});

test('a name that fits once it is cleaned is still taken', async () => {
  const {manager, site} = await server.createTeam();
  for (const letter of ['ệ', '한', 'ᾂ', '🍞']) {
    const name = letter.repeat(100);
    const typed = `${' '.repeat(1000)}${name.normalize('NFD')}\n`;
    const saved = await ok(manager.patch(`/sites/${site.id}`, {name: typed}));
    assert.equal(saved.name, name);
  }
});

test('only the start of an endless list of languages is read', () => {
  assert.equal(languageOf(`${'fr,'.repeat(20)}es`), 'es');
  assert.equal(languageOf(`${'fr,'.repeat(5000)}es`), 'en');
});
