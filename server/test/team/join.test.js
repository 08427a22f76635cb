import assert from 'node:assert/strict';
import {test} from 'node:test';
import {useTestServer} from '../support/index.js';

const IOS_APP_URL = 'https://apps.example.com/punchwell';
const server = useTestServer({
  settings: {PUBLIC_URL: 'https://clock.example.com:8443', IOS_APP_URL},
});

/** The page's language, and where its buttons lead, the main ones marked. */
async function open(path, headers) {
  const html = await (await fetch(server.url + path, {headers})).text();
  const buttons = html.matchAll(/class="button ?(outline)?" href="(.+?)"/g);
  return [
    html.match(/<html lang="(\w+)"/)[1],
    ...[...buttons].map(([, isLesser, to]) => (isLesser ? to : `main ${to}`)),
  ];
}

const APP = 'punchwell://join/clock.example.com:8443';

test('/join offers the phone app first only where there is one to get', async () => {
  const withApp = [`main ${IOS_APP_URL}`, `main ${APP}`, '/app'];
  const iPhone = {'user-agent': 'Mozilla/5.0 (iPhone; CPU iPhone OS 18_0)'};
  const android = {
    'user-agent': 'Mozilla/5.0 (Linux; Android 16)',
    'accept-language': 'es-MX',
  };
  assert.deepEqual(await open('/join?lang=es', iPhone), ['es', ...withApp]);
  assert.deepEqual(await open('/join/?lang=xx&utm=1'), ['en', ...withApp]);
  assert.deepEqual(await open('/join', android), ['es', 'main /app', APP]);
});

test('the poster is one page', async () => {
  const {manager} = await server.createTeam();
  for (const language of ['en', 'es']) {
    const response = await fetch(`${server.url}/join/poster`, {
      headers: {
        authorization: `Bearer ${manager.token}`,
        'accept-language': language,
      },
    });
    assert.equal(response.headers.get('content-type'), 'application/pdf');
    assert.match(await response.text(), /^%PDF[^]*\/Count 1\n/);
  }
});
