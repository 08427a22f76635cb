import {io} from 'socket.io-client';
import {eventually} from '../../../dev/world/eventually.js';

/** A multipart body. A Buffer becomes a JPEG file. */
export function form(fields) {
  const data = new FormData();
  for (const [name, value] of Object.entries(fields)) {
    if (Buffer.isBuffer(value)) {
      data.set(name, new Blob([value], {type: 'image/jpeg'}), 'photo.jpg');
    } else if (value !== undefined) {
      data.set(name, value);
    }
  }
  return data;
}

const isJson = body => Array.isArray(body) || body?.constructor === Object;

/** An open socket that keeps what it hears in `events`. Rejects with the server's refusal. */
async function connect(url, token, extraHeaders) {
  const socket = io(url, {
    transports: ['websocket'],
    forceNew: true,
    reconnection: false,
    auth: {token},
    extraHeaders,
  });
  const events = [];
  socket.onAny((name, payload) => events.push({name, payload}));
  await new Promise((resolve, reject) => {
    socket.once('connect', resolve).once('connect_error', reject);
  });

  const received = name =>
    events.filter(event => event.name === name).map(({payload}) => payload);
  const waitFor = (name, isWanted = () => true) =>
    eventually(() => {
      const found = received(name).filter(isWanted);
      if (found.length === 0) throw new Error(`No ${name} event arrived`);
      return found[0];
    });
  return {socket, events, received, waitFor, close: () => void socket.close()};
}

/** Calls the API over HTTP. Every call gives `{status, body, headers}`, a refusal too. */
export function createClient(url, token, sharedHeaders) {
  const caller = method => async (path, body, extraHeaders) => {
    const response = await fetch(url + path, {
      method,
      redirect: 'manual',
      headers: {
        ...(token && {authorization: `Bearer ${token}`}),
        ...(isJson(body) && {'content-type': 'application/json'}),
        ...sharedHeaders,
        ...extraHeaders,
      },
      body: isJson(body) ? JSON.stringify(body) : body,
    });
    const {status, headers} = response;
    const type = headers.get('content-type') ?? 'text/plain';
    const bytes = Buffer.from(await response.arrayBuffer());
    const content = type.startsWith('text/') ? bytes.toString() : bytes;
    const answer = type.includes('json') ? JSON.parse(content) : content;
    return {status, headers, body: answer};
  };

  return {
    token,
    get: (path, query, headers) =>
      caller('GET')(
        query ? `${path}?${new URLSearchParams(query)}` : path,
        undefined,
        headers,
      ),
    post: caller('POST'),
    put: caller('PUT'),
    patch: caller('PATCH'),
    delete: caller('DELETE'),
    connect: () => connect(url, token, sharedHeaders),
  };
}
