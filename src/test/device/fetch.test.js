import {emitter, startPhone} from './support/startPhone';

// Timers stand still, as Android's do in the background.
beforeEach(() =>
  jest.useFakeTimers({doNotFake: ['nextTick', 'queueMicrotask']}),
);
afterEach(() => jest.useRealTimers());

const USUAL_HEADERS = {
  'Content-Type': 'application/json',
  'Server-Time': '2027-06-09T14:00:00.000Z',
};

function setUp() {
  const native = {
    ...emitter,
    sendRequest: jest.fn((query, started) => started(1)),
    abortRequest: jest.fn(),
  };
  const {DeviceEventEmitter: events} = startPhone('ios', {Networking: native});
  global.XMLHttpRequest =
    require('react-native/Libraries/Network/XMLHttpRequest').default;
  const {request} = require('../../api/client').createApi({
    baseUrl: 'https://clock.example.com',
    fetch: require('../../device/fetch').fetch,
    getToken: () => 'secret',
    getLanguage: () => 'es',
    measureTime: () => () => {},
    onReachable() {},
  });
  const end = error => events.emit('didCompleteNetworkResponse', [1, error]);
  function answer(status, text, headers = {}) {
    events.emit('didReceiveNetworkResponse', [
      1,
      status,
      {...USUAL_HEADERS, ...headers},
    ]);
    if (text) events.emit('didReceiveNetworkData', [1, text]);
    end(null);
  }
  return {native, request, answer, end};
}

test('an answer arrives although no timer runs', async () => {
  const {native, request, answer} = setUp();
  const sent = request({method: 'POST', path: '/entries', body: {lat: 1}});
  answer(201, '{"site":"Peñón"}');
  expect(await sent).toEqual({site: 'Peñón'});
  expect(native.sendRequest.mock.calls[0][0]).toMatchObject({
    method: 'POST',
    url: 'https://clock.example.com/entries',
    data: {string: '{"lat":1}'},
    headers: {
      authorization: 'Bearer secret',
      'content-type': 'application/json',
    },
  });
});

test('an answer may be empty', async () => {
  const {request, answer} = setUp();
  const sent = request({method: 'DELETE', path: '/live-position'});
  answer(204);
  expect(await sent).toBeNull();
});

test('a header is read whatever its letter case', async () => {
  const {request, answer} = setUp();
  const read = (text, headers) => [text, headers.get('punchwell-revision')];
  const sent = request({path: '/timesheets.csv', read});
  answer(200, 'Name', {'Punchwell-Revision': '42'});
  expect(await sent).toEqual(['Name', '42']);
});

test('a refusal keeps its status and code', async () => {
  const {request, answer} = setUp();
  const sent = request({path: '/entries/1'});
  answer(404, '{"code":"not_found","details":{}}');
  await expect(sent).rejects.toMatchObject({status: 404, code: 'not_found'});
});

describe('a file', () => {
  const call = {
    path: '/pay-periods/2027-05-24/file',
    fileTypes: ['text/plain'],
  };

  test('arrives as bytes, under the server’s name', async () => {
    const {native, request, answer} = setUp();
    const bytes = Buffer.from('José Núñez', 'latin1');
    const sent = request(call);
    answer(200, bytes.toString('base64'), {
      'Content-Type': 'text/plain; charset=windows-1252',
      'Content-Disposition': 'attachment; filename="time.iif"',
    });
    const {content, ...file} = await sent;
    expect(native.sendRequest.mock.calls[0][0].responseType).toBe('base64');
    expect(file).toEqual({name: 'time.iif', type: 'text/plain'});
    expect([...new Uint8Array(content)]).toEqual([...bytes]);
  });

  test('may be refused in words', async () => {
    const {request, answer} = setUp();
    const refusal = {code: 'file_incomplete', message: 'Código', details: {}};
    const sent = request(call);
    answer(422, Buffer.from(JSON.stringify(refusal)).toString('base64'));
    await expect(sent).rejects.toMatchObject(refusal);
  });
});

test('a broken connection is "offline"', async () => {
  const {request, end} = setUp();
  const sent = request({path: '/sync'});
  end('The network connection was lost.');
  await expect(sent).rejects.toMatchObject({code: 'offline'});
});

test.each([
  [
    'java.security.cert.CertPathValidatorException: Trust anchor for certification path not found.',
    'bad_certificate',
  ],
  ['Hostname ssl.example.com not verified:', 'bad_certificate'],
  ['The certificate for this server is invalid.', 'bad_certificate'],
  ['El certificado de este servidor no es válido.', 'bad_certificate'],
  [
    'Unable to resolve host "ssl.example.com": No address associated with hostname',
    undefined,
  ],
  ['A server with the specified hostname could not be found.', undefined],
])('the failure %j has the code %s', async (words, code) => {
  const {end} = setUp();
  const {signal} = new AbortController();
  const sent = require('../../device/fetch').fetch(
    'https://ssl.example.com/a',
    {
      method: 'GET',
      headers: {},
      signal,
    },
  );
  end(words);
  await expect(sent).rejects.toHaveProperty('code', code);
});

test('ten seconds of silence cancel the request', async () => {
  const {native, request} = setUp();
  const sent = request({path: '/sync'});
  jest.advanceTimersByTime(10_000);
  await expect(sent).rejects.toMatchObject({code: 'timeout'});
  expect(native.abortRequest).toHaveBeenCalledWith(1);
});
