import uuid from 'react-native-uuid';
import {selectOrg, selectSession, selectUserId} from '@redux/selectors';
import {languageChosen, languageFollowed} from '@redux/slices/preferences';
import {watch} from '@redux/watch';
import {createHolder} from '@utils/holder';
import {createMutex} from '@utils/mutex';
import {hostOf, readAddress} from '@utils/serverAddress';
import {createRuntime} from '../runtime';
import {employerOfReminder, joinReminders} from './allReminders';
import {holdsThingsOf, leftOn, moveThingsOf} from './belongings';
import {problemWith} from './checkServer';
import {FIRST, LIST_KEY, ownDevice} from './ownDevice';

const FORMAT_VERSION = 1;
// Stands in for an unknown server's address. Nothing is sent to it: see `ownDevice`.
const NOWHERE = 'https://unknown.invalid';

const stateOf = ({runtime}) => runtime.store.getState();
const userOf = employer => selectUserId(stateOf(employer));

/**
 * Every employer on this phone, each `{id, url, runtime}`, and which of them is showing. `preset`
 * is the server that the build names, if any. docs/architecture.md describes what they share.
 */
export function createEmployers({device, preset = null, after}) {
  const listeners = new Set();
  const runExclusive = createMutex();
  let all = [];
  let showingId = FIRST;
  let offered = null;
  // Counts the choices of a server. Each starts Sign In afresh, even for the one that is showing.
  let visit = 0;
  let snapshot = null;
  let stored = null;
  let stopSyncing = null;

  const find = id => all.find(each => each.id === id);
  const signedIn = () => all.filter(userOf);

  const reminders = joinReminders(device.reminders, {
    loaded: () => ready,
    labelOf: id => signedIn().length > 1 && selectOrg(stateOf(find(id)))?.name,
  });

  function publish() {
    const isListed = each =>
      userOf(each) || each.unsent > 0 || selectSession(stateOf(each)).notice;
    snapshot = {
      showing: find(showingId),
      listed: all.filter(isListed),
      offered,
      visit,
    };
    listeners.forEach(listener => listener());
  }

  /** A browser's storage already belongs to one server, so with one employer it needs no list. */
  async function save() {
    const list = all.map(({id, url}) => ({id, url}));
    const text = JSON.stringify({
      version: FORMAT_VERSION,
      preset,
      showingId,
      list,
    });
    if (text === stored) return;
    if (all.length === 1 && !device.links) {
      await device.storage.removeItem(LIST_KEY);
    } else {
      await device.storage.setItem(LIST_KEY, text);
    }
    stored = text;
  }

  function start({id, url}) {
    const employer = {id, url, unsent: 0};
    employer.runtime = createRuntime({
      apiUrl: url ?? NOWHERE,
      showing: id === showingId,
      beforeSignIn: userId => gather(employer, userId),
      device: ownDevice(device, {
        id,
        url,
        isPreset: url === preset,
        isShowing: () => id === showingId,
        reminders: reminders.of(id),
      }),
    });
    watch(employer.runtime.store, selectUserId, () => snapshot && publish());
    return employer;
  }

  /** Starts an employer afresh, on the server that has proved to be its own. */
  async function bind(old, url) {
    await old.runtime.close();
    const bound = start({id: old.id, url});
    all = all.map(each => (each === old ? bound : each));
    await Promise.all([bound.runtime.ready, save()]);
    return bound;
  }

  /**
   * Brings what a person has elsewhere on the phone to where they are signing in. Their id is
   * random and never sent, so a server that answers with it is the one that their things came
   * from. Even so, only the preset may take over from another known server.
   */
  async function gather(to, userId) {
    const mayGive = each =>
      each !== to && (to.url === preset || [null, to.url].includes(each.url));
    for (const other of all.filter(mayGive)) {
      const isSignedIn = userOf(other) === userId;
      if (isSignedIn || (await holdsThingsOf(other.runtime.device, userId))) {
        const from = other.url === to.url ? other : await bind(other, to.url);
        if (isSignedIn) await from.runtime.services.session.signOut();
        await moveThingsOf(userId, from.runtime.device, to.runtime.device);
        from.unsent = (await leftOn(from.runtime.device)).unsent;
      }
    }
  }

  /** Counts what waits with each employer that is signed out, and drops those with nothing. */
  async function tidy() {
    for (const employer of all.filter(each => !userOf(each))) {
      const {id, runtime} = employer;
      const {unsent, isEmpty} = await leftOn(runtime.device);
      employer.unsent = unsent;
      const hasNews =
        id !== showingId && selectSession(stateOf(employer)).notice;
      if (isEmpty && !hasNews && ![FIRST, showingId].includes(id)) {
        all = all.filter(each => each !== employer);
        await runtime.close();
        const {storage} = runtime.device;
        await storage.removeMany(await storage.getAllKeys());
      }
    }
  }

  async function switchTo(id) {
    if (!find(id)) return;
    showingId = id;
    all.forEach(({id: each, runtime}) => runtime.setShowing(each === id));
    await tidy();
    publish();
    await save();
  }

  async function add(url) {
    const {language, languageUnsaved} = stateOf(find(showingId)).preferences;
    const employer = start({id: uuid.v4(), url});
    await employer.runtime.ready;
    const spoken = languageUnsaved ? languageChosen : languageFollowed;
    employer.runtime.store.dispatch(spoken(language));
    all = [...all, employer];
    // Before anything can be stored under it.
    await save();
    return employer;
  }

  async function switchToSignIn(url) {
    const free = [find(showingId), ...all].find(
      each => each.url === url && !userOf(each),
    );
    const {id} = free ?? (await add(url));
    offered = null;
    visit += 1;
    await switchTo(id);
  }

  /** With no socket, this is how they hear of a new shift, and find that the server is back. */
  const syncHidden = () =>
    signedIn()
      .filter(({id, url}) => url && id !== showingId)
      .forEach(({runtime}) => runtime.services.sync.now());

  async function load() {
    await after;
    stored = await device.storage.getItem(LIST_KEY);
    const saved = JSON.parse(stored ?? '{}');
    showingId = saved.showingId ?? FIRST;
    all = (saved.list ?? [{id: FIRST}]).map(({id, url}) =>
      start({id, url: (device.links && url) || preset}),
    );
    await Promise.all(all.map(({runtime}) => runtime.ready));
    const hasNewPreset = preset && saved.list && saved.preset !== preset;
    const [working] = signedIn();
    const isIdle = !userOf(find(showingId));
    // A full disk mustn't keep the app from opening.
    await (
      hasNewPreset && !working
        ? switchToSignIn(preset)
        : switchTo(working && isIdle ? working.id : showingId)
    ).catch(publish);
    stopSyncing = device.appState.subscribe(isOpen => isOpen && syncHidden());
  }

  const ready = runExclusive(load);
  const show = id => runExclusive(() => switchTo(id));
  const signInAt = url => runExclusive(() => switchToSignIn(url));

  function offer(url) {
    // A preset's address may have a path, which no link or person would give.
    const isPreset = url && preset && hostOf(url) === hostOf(preset);
    offered = isPreset ? preset : url;
    publish();
  }

  function followLink(link) {
    const {url} = readAddress(link);
    const showing = find(showingId);
    const isThere = showing.url && url && hostOf(showing.url) === hostOf(url);
    if (url && (userOf(showing) || !isThere)) offer(url);
  }

  return {
    ready,
    preset,
    show,

    /** `{showing, listed, offered}`. Those listed are signed in, or have something to tell. */
    get: () => snapshot,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },

    /** The runtimes that someone is signed in to, showing or not. */
    runtimes: () => signedIn().map(({runtime}) => runtime),

    /** Leaves no token on the device, not even one that waits to be revoked. */
    signOutAll: () =>
      Promise.all(
        all.map(async ({runtime: {services}}) => {
          await services.session.signOut();
          await services.signOuts.finish();
        }),
      ),

    /** Shows Sign In for a server that the person has agreed to before. */
    signInAt,

    /** Signs out of each without waiting for a server. Nothing stays but unsent punches, not even the list. */
    async leaveBrowser() {
      const others = signedIn().filter(({id}) => id !== showingId);
      for (const {runtime} of [...others, find(showingId)]) {
        await runtime.services.session.signOut();
      }
      await show(FIRST);
    },

    /** Has the screens ask about the server at `url`. It is sent nothing until `connect`. */
    offer,
    decline: () => offer(null),

    /** Shows Sign In for the server that was offered, or gives what is wrong with it. */
    async connect(url) {
      const problem = await problemWith(url, device);
      if (!problem) await signInAt(url);
      return problem;
    },

    /** Follows the links and reminders that open the app. Returns the function that stops it. */
    followTaps() {
      const cleanups = [
        device.links?.subscribe(followLink),
        device.reminders.onOpen?.(id =>
          show(employerOfReminder(id)).catch(() => {}),
        ),
      ];
      return () => cleanups.forEach(cleanup => cleanup?.());
    },

    /** Ends all timers and connections, and keeps what is stored. */
    close: () =>
      runExclusive(() => {
        stopSyncing?.();
        return Promise.all(all.map(({runtime}) => runtime.close()));
      }),
  };
}

const hold = createHolder(({device, apiUrl}, after) =>
  createEmployers({device, preset: apiUrl, after}),
);

/**
 * Gives `{employers, release}`. The screens and a background task share one set for as long as
 * either holds it, since two would each send the same queue.
 */
export function holdEmployers(parts) {
  const {held, release} = hold(parts);
  return {employers: held, release};
}
