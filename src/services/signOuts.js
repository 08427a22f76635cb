import {selectForeground, selectOffline} from '@redux/selectors';
import {watch} from '@redux/watch';
import {coalesce} from '@utils/coalesce';
import {createMutex} from '@utils/mutex';

const RETRY_MS = 30000;
const SIGN_OUT = {method: 'POST', path: '/auth/sign-out'};

const selectOnline = ({connection}) => connection.online;

/**
 * Tells the server of each sign-out, however long that takes. Until then the token waits in the
 * keychain, apart from the session, where it is used for nothing else.
 */
export function createSignOuts({store, api, device: {keychain}}) {
  const runExclusive = createMutex();
  let timer = null;
  let isClosed = false;

  const change = update =>
    runExclusive(async () =>
      keychain.writeSignedOut(update(await keychain.readSignedOut())),
    );

  async function send(token) {
    await api.requestWith(token, SIGN_OUT).catch(error => {
      if (error.status !== 401) throw error;
    });
    await change(tokens => tokens.filter(each => each !== token));
  }

  const sendAll = coalesce(async () => {
    clearTimeout(timer);
    try {
      for (const token of await keychain.readSignedOut()) await send(token);
    } catch {
      if (!isClosed) timer = setTimeout(sendAll, RETRY_MS);
    }
  }).run;

  const cleanups = [
    watch(store, selectOnline, online => online && sendAll()),
    watch(store, selectOffline, offline => offline || sendAll()),
    watch(store, selectForeground, foreground => foreground && sendAll()),
  ];
  sendAll();

  return {
    /** Resolves once the token is stored, without waiting for the server. */
    async add(token) {
      try {
        await change(tokens => [...tokens, token]);
        sendAll();
      } catch {
        // A keychain that can't be written to leaves this one try.
        send(token).catch(() => {});
      }
    },

    /** One last try, for a device that is to keep no token. */
    async finish() {
      await sendAll();
      await change(() => []);
    },

    close() {
      isClosed = true;
      clearTimeout(timer);
      cleanups.forEach(cleanup => cleanup());
    },
  };
}
