import {io} from 'socket.io-client';
import {eventually} from '../../../dev/world/eventually.js';
import {createHttpClient} from '../../../dev/world/http.js';

export {form} from '../../../dev/world/http.js';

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

/** The API as one person reaches it, by HTTP and by socket. */
export const createClient = (url, token, headers) => ({
  token,
  ...createHttpClient(url, token, headers),
  connect: () => connect(url, token, headers),
});
