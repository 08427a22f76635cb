import {selectWaitingPunches} from '@redux/punchSelectors';
import {selectSession, selectUserId} from '@redux/selectors';
import {serverApi} from '@redux/serverApi';
import {sessionEnded, signedIn, signedOut} from '@redux/slices/session';
import {watch} from '@redux/watch';
import {createMutex} from '@utils/mutex';

// These people can't sign in again, so the phone stays in their session until
// its unsent punches have been delivered or shown to them.
const FINAL_ENDINGS = ['account_deactivated', 'account_deleted'];

// Which of them it was, so that a restart with no signal doesn't bring the clock back.
const ENDED_KEY = 'sessionEnded';

const selectMayLeave = state =>
  state.session.ended !== null && selectWaitingPunches(state).length === 0;

/**
 * Who is signed in. Each other service may have any of four hooks, called in order:
 * `start(userId)`, `stop()`, then `signOut(userId, {byChoice})` to drop what it cached, and
 * `forget(userId)` to drop everything else once the account is deleted.
 */
export function createSession({store, device, services, beforeSignIn}) {
  let token = null;

  const runExclusive = createMutex();
  const others = () => Object.values(services).filter(each => each !== session);

  async function begin(credentials, fresh) {
    token = credentials.token;
    store.dispatch(signedIn({userId: credentials.userId, fresh}));
    for (const service of others()) {
      await service.start?.(credentials.userId);
    }
  }

  const forgetEnding = () =>
    device.storage.removeItem(ENDED_KEY).catch(() => {});

  // One service's failure must not keep the others from cleaning up.
  const tellAll = (hook, ...input) =>
    Promise.allSettled(others().map(async each => each[hook]?.(...input)));

  async function finish({notice, deleted, revoke}) {
    const userId = selectUserId(store.getState());
    if (!userId) {
      return;
    }
    await tellAll('stop');
    if (revoke) {
      await services.signOuts.add(token);
    }
    token = null;
    await tellAll('signOut', userId, {byChoice: Boolean(revoke)});
    if (deleted) {
      await tellAll('forget', userId);
    }
    await Promise.allSettled([
      device.keychain.clear(),
      device.photos.clearCache(),
      device.share.clear(),
      device.push.unregister(),
    ]);
    await forgetEnding();
    store.dispatch(signedOut(notice));
    store.dispatch(serverApi.util.resetApiState());
  }

  const finishFor = code =>
    finish({notice: code, deleted: code === 'account_deleted'});

  const session = {
    token: () => token,

    /** Carries on the session in the keychain. One that can't be read asks for a new sign-in. */
    resume: () =>
      runExclusive(async () => {
        const credentials = await device.keychain.read().catch(() => null);
        if (credentials) {
          const ended = await device.storage
            .getItem(ENDED_KEY)
            .catch(() => null);
          await begin(credentials, false);
          if (ended) store.dispatch(sessionEnded(ended));
        }
      }),

    signIn: answer =>
      runExclusive(async () => {
        await finish({revoke: true});
        const credentials = {
          userId: answer.user.id,
          token: answer.token,
          storageKey: answer.storageKey,
        };
        await beforeSignIn?.(credentials.userId);
        await forgetEnding();
        await device.keychain.write(credentials);
        services.language.greet(answer);
        await begin(credentials, true);
      }),

    /** Waiting punches stay on the phone for this person's next sign-in. */
    signOut: () => runExclusive(() => finish({revoke: true})),

    /**
     * Leaves nothing of a deleted account on the phone. The request that deletes it runs in
     * here, because the socket announces the session's end before the answer arrives.
     */
    forgetAccount: erase =>
      runExclusive(async () => {
        await erase();
        await finishFor('account_deleted');
      }),

    /** The server has refused the token, for the reason in `code`. */
    refused(code) {
      const refusedToken = token;
      return runExclusive(async () => {
        if (!token || token !== refusedToken) {
          return;
        }
        if (FINAL_ENDINGS.includes(code)) {
          await device.storage.setItem(ENDED_KEY, code).catch(() => {});
          store.dispatch(sessionEnded(code));
        } else {
          await finishFor(code);
        }
      });
    },

    /** Leaves a session that the server has ended. */
    leave: () =>
      runExclusive(() => {
        const {ended} = selectSession(store.getState());
        return ended && finishFor(ended);
      }),

    /** Stops all work and keeps what is stored, as when the app closes. */
    suspend: () =>
      runExclusive(async () => {
        if (token) {
          await tellAll('stop');
          token = null;
        }
      }),
  };

  watch(store, selectMayLeave, mayLeave => mayLeave && session.leave());
  return session;
}
